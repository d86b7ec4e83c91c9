import { FOLLOW_LIMIT } from '@gyd/domain/api/routes';
import type { Flight } from '@gyd/domain/flights/flight';
import { parseFlightId } from '@gyd/domain/flights/id';
import { byNextRelevant, isOver, remainingKm } from '@gyd/domain/flights/progress';
import { dateText, distanceText } from '@gyd/domain/i18n/phrases';
import { bakuDate, toMs } from '@gyd/domain/time';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { useConnection } from '../../stores/connection';
import { useFlights } from '../../stores/flights';
import { useFollows } from '../../stores/follows';
import { BoardingPass } from '../flight/BoardingPass';
import { FlightRow } from '../flight/FlightRow';
import { FreshnessBanner } from '../flight/FreshnessBanner';
import { openBoard } from '../navigation/links';
import { Screen, ScreenTitle, TabScroll } from '../navigation/Screen';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FollowNotice } from './FollowNotice';
import { Unfollowable } from './Unfollowable';

function Rows({ title, flights, now }: { title: string; flights: Flight[]; now: number }) {
  const words = useWords();
  if (flights.length === 0) return null;
  return (
    <Section title={title}>
      {flights.map((flight) => {
        const km = remainingKm(flight, now);
        const context = {
          date: bakuDate(flight.scheduled) === bakuDate(now) ? null : dateText(words, flight.scheduled),
          distance: km === null ? null : words.t('flight.toGo', { distance: distanceText(words, km) }),
        };
        return (
          <Unfollowable key={flight.id} id={flight.id} isRow>
            {(open) => <FlightRow flight={flight} words={words} context={context} onOpen={open} />}
          </Unfollowable>
        );
      })}
    </Section>
  );
}

export function FollowsScreen() {
  const { t } = useWords();
  const now = useMinute();
  const ids = useFollows(({ follows }) => follows).map(({ flightId }) => flightId);
  const watched = useFlights((state) => state.watched);
  const failure = useConnection(({ failures }) => ids.map((id) => watched[id] && failures[id]).find(Boolean));
  const known = ids.flatMap((id) => watched[id] ?? []);
  const oldest = [...known].sort((a, b) => toMs(a.freshness.fetchedAt) - toMs(b.freshness.fetchedAt))[0];
  const [next, ...rest] = known.map(({ flight }) => flight).sort(byNextRelevant(now));

  return (
    <Screen>
      <FreshnessBanner received={oldest} failure={failure} />
      <TabScroll>
        <ScreenTitle
          title={t('tabs.follows')}
          subline={t('follows.subline', { followed: ids.length, limit: FOLLOW_LIMIT })}
        />
        {ids.length > 0 ? (
          <FollowNotice />
        ) : (
          <Card>
            <EmptyState icon="notifications-outline" title={t('follows.empty')} hint={t('follows.emptyHint')}>
              <Button label={t('app.toBoard')} onPress={openBoard} />
            </EmptyState>
          </Card>
        )}
        {next && (
          <Unfollowable key={next.id} id={next.id}>
            {(open) => (
              <Touchable onPress={open}>
                <BoardingPass flight={next} />
              </Touchable>
            )}
          </Unfollowable>
        )}
        <Rows title={t('follows.later')} flights={rest.filter((flight) => !isOver(flight, now))} now={now} />
        <Rows title={t('follows.earlier')} flights={rest.filter((flight) => isOver(flight, now))} now={now} />
        {ids
          .filter((id) => !watched[id])
          .map((id) => (
            <Unfollowable key={id} id={id}>
              {() => (
                <Card>
                  <Text type="row">{parseFlightId(id)?.number}</Text>
                  <Text type="secondary" color="soft">
                    {t('follows.noData')}
                  </Text>
                </Card>
              )}
            </Unfollowable>
          ))}
      </TabScroll>
    </Screen>
  );
}
