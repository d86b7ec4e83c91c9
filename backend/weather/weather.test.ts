import { expect, test } from 'vitest';
import { at, ms, row } from '../../testing/flights';
import { loopback } from '../../testing/scratch';
import { startStandIn } from '../../testing/standIn';
import { conditionOf, latestReports } from './metar';

function readMetar(text, now) {
  const report = latestReports(text, now).get('UBBB');
  return report ? { tempC: report.tempC, condition: conditionOf(report), observedAt: report.observedAt } : null;
}

test.each([
  ['CAVOK 24/10', 24, 'clear'],
  ['9999 FEW030 M00/M02', 0, 'partly_cloudy'],
  ['9999 SCT010 OVC020 M07/M09', -7, 'cloudy'],
  ['2000 -SHRA BR BKN010 09/08', 9, 'rain'],
  ['0800 RASN OVC005 01/00', 1, 'snow'],
  ['4000 +TSRA BKN020CB 19/17', 19, 'thunderstorm'],
  ['9999 VCTS FEW030CB 19/17', 19, 'partly_cloudy'],
  ['0200 FG VV001 05/05', 5, 'fog'],
  ['3000 BLDU NSC 33/05', 33, 'dust'],
  ['9999 12/05', 12, 'unknown'],
  ['CAVOK 24/10 Q1015 TEMPO 2000 TSRA', 24, 'clear'],
  ['9999 12/05 Q1015 BECMG NSC', 12, 'unknown'],
  ['3000 FU NSC 18/05', 18, 'smoke'],
  ['CAVOK 27/// Q1015', 27, 'clear'],
  ['CAVOK M03/ A3001', -3, 'clear'],
  ['1 1/2SM R27/0600 -RA OVC010 10/09=', 10, 'rain'],
  ['4000 -SN\r\n      OVC010 M02/M05 Q1015', -2, 'snow'],
  ['4000\n-RA OVC010\n12/11', 12, 'rain'],
])('%j', (middle, tempC, condition) =>
  expect(readMetar(`UBBB 010530Z 36010KT ${middle}`, ms('10:00'))).toEqual({
    tempC,
    condition,
    observedAt: ms('09:30'),
  }),
);

test('a report of the 31st read on the 1st is last month’s', () =>
  expect(readMetar('UBBB 312330Z 36010KT CAVOK 20/10 Q1015', ms('05:00')).observedAt).toBe(ms('03:30')));

test.each([
  'UBBB 010530Z NIL',
  'UBBB 010530Z 36010KT CAVOK ///// Q1015\nLTFM 010530Z 36010KT CAVOK 20/10',
  'UBBB 010530Z 36010KT CAVOK Q1015 RMK 12/05',
  'UBBB 010530Z 36010KT CAVOK Q1015\n\n2025/06/01 05:30',
  'garbage',
  '',
])('%j is no report', (text) => expect(readMetar(text, ms('10:00'))).toBeNull());

test('the route gives a place’s latest report, until it is 3 hours old', async () => {
  let text =
    '2025/06/01 05:30\r\nMETAR UBBB 010530Z 36010KT CAVOK 24/10 Q1015=\r\nUBBB 010500Z 36010KT CAVOK 22/10 Q1015\r\nnonsense\nUTSS 010530Z 09004KT CAVOK 31/08';
  const server = await startStandIn([row('J2 1')], {
    env: { WEATHER_FEED: await loopback((_, response) => response.end(text)) },
  });
  const weather = (place) => server.get(`/weather?place=${place}`);
  expect(await weather('gyd')).toEqual({
    place: 'GYD',
    tempC: 24,
    condition: 'clear',
    fetchedAt: at('09:30'),
    demo: false,
  });
  expect([await weather('IST'), await weather('ZZZ')]).toMatchObject(Array(2).fill({ error: { code: 'no_weather' } }));
  expect(await weather('SKD')).toMatchObject({ place: 'SKD', tempC: 31 });
  text = '<html>down</html>';
  await server.moveTo(ms('12:30'));
  expect((await weather('GYD')).tempC).toBe(24);
  await server.moveTo(ms('12:31'));
  expect((await weather('GYD')).error.code).toBe('no_weather');
});

test('only the demo airport has invented weather', async () => {
  const [demo, real] = [await startStandIn([], { env: { FEED: 'demo' } }), await startStandIn([row('J2 1')])];
  expect([await demo.get('/weather?place=MOW'), await real.get('/weather?place=GYD')]).toMatchObject([
    { demo: true },
    { error: { code: 'no_weather' } },
  ]);
});
