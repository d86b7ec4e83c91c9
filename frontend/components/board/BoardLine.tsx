import type { Line } from '@gyd/domain/board/lines';
import { emptyWording, guessText, headingText } from '@gyd/domain/board/wording';
import type { Translator } from '@gyd/domain/i18n/translator';
import { bakuDate } from '@gyd/domain/time';
import { StyleSheet } from 'react-native';
import type { BoardState } from '../../hooks/useBoard';
import { refreshNow } from '../../services/flows/live';
import { space } from '../../theme/scales';
import { FlightRow } from '../flight/FlightRow';
import { NothingYet } from '../flight/NothingYet';
import { openFlight } from '../navigation/links';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Capitals } from '../ui/Section';
import { Text } from '../ui/Text';
import { followPointer, PointerLine } from './PointerLine';
import { Present } from './Present';

interface Props {
  line: Line;
  board: BoardState;
  words: Translator;
  onToggleEarlier: (present: Line) => void;
}

export function BoardLine({ line, board, words, onToggleEarlier }: Props) {
  switch (line.kind) {
    case 'row': {
      const isFollowed = board.followedIds.includes(line.flight.id);
      return <FlightRow flight={line.flight} words={words} isFollowed={isFollowed} onOpen={openFlight} />;
    }
    case 'pointer':
      return <PointerLine pointer={line.pointer} setting={board} words={words} />;
    case 'heading':
      return (
        <Capitals role="heading" aria-level={2} style={styles.heading}>
          {headingText(words, line, bakuDate(board.now))}
        </Capitals>
      );
    case 'present':
      return <Present {...line} isOpen={board.showsEarlier} onToggle={() => onToggleEarlier(line)} />;
    case 'guess':
      return (
        <Text type="secondary" color="accent" testID="search-guess" aria-live="polite" style={styles.guess}>
          {guessText(words, line.names)}
        </Text>
      );
    case 'empty': {
      const { pointer, reason } = line;
      const { title, hint, action } = emptyWording(words, line, board);
      return (
        <EmptyState icon={reason === 'noFlights' ? 'airplane-outline' : 'search'} title={title} hint={hint}>
          {pointer && action && <Button label={action} onPress={() => followPointer(pointer)} />}
        </EmptyState>
      );
    }
    case 'notHeld':
      return <NothingYet state={board.dataState} retry={refreshNow} />;
  }
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingBottom: space.xs },
  guess: { paddingVertical: space.xs },
});
