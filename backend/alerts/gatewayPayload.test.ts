import { glanceAt } from '@gyd/domain/glance/card';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { expect, test } from 'vitest';
import { at, flight, idOf, ms } from '../../testing/flights';
import { activityNotification, alertNotification } from './gatewayPayload';

const ID = idOf('J2 075');
const facts = (kind, quiet = false) => ({ id: '1', at: at('10:00'), kind, flightId: ID, quiet });
const android = (kind, quiet) =>
  alertNotification(
    'android',
    ['t'],
    { message: { ...facts(kind, quiet), title: 'Title', body: 'Body' }, expiresAt: ms('11:00') },
    'app',
    ms('10:00'),
  );
const activity = (fields, more = {}, language = 'en') =>
  activityNotification(
    ['t'],
    { ...glanceAt(flight('J2 075', fields), at('14:04'), translatorFor(language), ms('14:05')), ...more },
    'org.app',
    ms('14:05'),
  );

test('Android’s priority is in the part that every gorush passes on', () =>
  expect([android('gate').android, android('time', true).android]).toEqual([
    { priority: 'high', ttl: '3600s' },
    { priority: 'normal', ttl: '3600s' },
  ]));

test.each(['cancelled', 'diverted', 'terminal', 'reinstated', 'destination', 'unlisted', 'relisted'])(
  'Android draws a %s alert without JavaScript',
  (kind) =>
    expect(android(kind)).toEqual({
      tokens: ['t'],
      platform: 2,
      android: expect.anything(),
      data: {
        title: 'Title',
        message: 'Body',
        tag: `${ID}:${kind}`,
        channelId: 'alerts',
        body: JSON.stringify(facts(kind)),
      },
    }),
);

test.each(['gate', 'checkin', 'boarding', 'time', 'landed'])('Android leaves a %s alert to the switches', (kind) =>
  expect(Object.keys(android(kind).data)).toEqual(['body']),
);

test('an activity is updated, renewed without urgency, and ended', () => {
  const update = activity({ gate: 'B2' });
  expect(update).toEqual({
    tokens: ['t'],
    platform: 1,
    topic: 'org.app.push-type.liveactivity',
    push_type: 'liveactivity',
    priority: 'high',
    event: 'update',
    timestamp: ms('14:05') / 1000,
    'stale-date': ms('14:34') / 1000,
    expiration: expect.any(Number),
    'content-state': { name: 'FlightActivity', props: expect.any(String) },
  });
  expect(JSON.parse(update['content-state'].props).flight.brief).toBe('Gate B2');
  expect(activity({ gate: 'B2' }, { isRenewal: true })).toEqual({ ...update, priority: 'normal' });
  expect(activity({ actual: at('14:03') }, { isRenewal: true })).toMatchObject({
    event: 'end',
    priority: 'high',
    'dismissal-date': ms('14:34') / 1000,
  });
});

test('the longest texts that a feed may hold still fit in an activity’s update', () => {
  const long = '界'.repeat(100);
  const update = activity({ cityCode: 'ZZZ', cityName: long, terminal: long, gate: long }, {}, 'ru');
  expect(Buffer.byteLength(JSON.stringify(update))).toBeLessThan(4096);
});
