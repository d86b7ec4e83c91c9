import { FOLLOW_LIMIT } from '@gyd/domain/api/routes';
import type { Flight } from '@gyd/domain/flights/flight';
import { parseFlightId } from '@gyd/domain/flights/id';
import { arrangeFollowed } from '@gyd/domain/flights/followed';
import { dateText, toGoText } from '@gyd/domain/i18n/phrases';
import { bakuDate } from '@gyd/domain/time';
import { useFollowed } from '../../hooks/useFollowed';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { BriefAdvice } from '../detail/Advice';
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
import { SwipeToUnfollow } from './SwipeToUnfollow';

function Rows({ title, flights, now }: { title: string; flights: Flight[]; now: number }) {
  const words = useWords();
  if (flights.length === 0) return null;
  return (
    <Section title={title}>
      {flights.map((flight) => {
        const context = {
          date: bakuDate(flight.scheduled) === bakuDate(now) ? null : dateText(words, flight.scheduled),
          distance: toGoText(words, flight, now),
        };
        return (
          <SwipeToUnfollow key={flight.id} id={flight.id} isRow>
            {(open) => <FlightRow flight={flight} words={words} context={context} onOpen={open} />}
          </SwipeToUnfollow>
        );
      })}
    </Section>
  );
}

export function FollowsScreen() {
  const { t } = useWords();
  const now = useMinute();
  const { flights, unknownIds, dataState } = useFollowed();
  const count = flights.length + unknownIds.length;
  const { next, calledOff, later, earlier } = arrangeFollowed(flights, now);

  return (
    <Screen>
      <FreshnessBanner state={dataState} />
      <TabScroll>
        <ScreenTitle
          title={t('tabs.follows')}
          subline={t('follows.subline', { followed: count, limit: FOLLOW_LIMIT })}
        />
        {count > 0 ? (
          <FollowNotice />
        ) : (
          <Card>
            <EmptyState icon="notifications-outline" title={t('follows.empty')} hint={t('follows.emptyHint')}>
              <Button label={t('app.toBoard')} onPress={openBoard} />
            </EmptyState>
          </Card>
        )}
        {next && (
          <SwipeToUnfollow key={next.id} id={next.id}>
            {(open) => (
              <Touchable onPress={open}>
                <BoardingPass flight={next}>
                  <BriefAdvice flight={next} />
                </BoardingPass>
              </Touchable>
            )}
          </SwipeToUnfollow>
        )}
        <Rows title={t('follows.calledOff')} flights={calledOff} now={now} />
        <Rows title={t('follows.later')} flights={later} now={now} />
        <Rows title={t('follows.earlier')} flights={earlier} now={now} />
        {unknownIds.map((id) => (
          <SwipeToUnfollow key={id} id={id}>
            {() => (
              <Card>
                <Text type="row">{parseFlightId(id)?.number}</Text>
                <Text type="secondary" color="soft">
                  {t('follows.noData')}
                </Text>
              </Card>
            )}
          </SwipeToUnfollow>
        ))}
      </TabScroll>
    </Screen>
  );
}
