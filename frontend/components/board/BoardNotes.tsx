import type { BoardNote } from '@gyd/domain/board/notes';
import type { BoardView } from '@gyd/domain/board/view';
import type { Building } from '@gyd/domain/flights/terminal';
import { buildingName } from '@gyd/domain/i18n/phrases';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { space } from '../../theme/scales';
import { Strip } from '../ui/Strip';
import { Text } from '../ui/Text';
import { Disclosure } from './Disclosure';
import { stripFor } from './noteStrips';

/** With more than this, only the first shows until the rest are asked for. */
const MOST_UNFOLDED = 2;

function Summary({
  chosen,
  summary: { flights, delayed, cancelled },
}: {
  chosen: Building;
  summary: BoardView['summary'];
}) {
  const words = useWords();
  const { t } = words;
  return (
    <Text type="secondary" color="soft" testID="terminal-summary" aria-live="polite">
      {`${buildingName(words, chosen)} · ${t('terminal.flights', { count: flights })}`}
      {delayed > 0 && (
        <>
          {' · '}
          <Text type="secondary" color="amber">
            {t('terminal.delayed', { count: delayed })}
          </Text>
        </>
      )}
      {cancelled > 0 && (
        <>
          {' · '}
          <Text type="secondary" color="red">
            {t('terminal.cancelled', { count: cancelled })}
          </Text>
        </>
      )}
    </Text>
  );
}

interface Props {
  notes: BoardNote[];
  chosen: Building | null;
  /** Null when there is no board to sum up. */
  summary: BoardView['summary'] | null;
}

/** What stands above the rows: the chosen terminal's summary, and the notes. */
export function BoardNotes({ notes, chosen, summary }: Props) {
  const words = useWords();
  const [isOpen, setIsOpen] = useState(false);
  const canFold = notes.length > MOST_UNFOLDED;
  return (
    <View style={styles.notes}>
      {chosen && summary && <Summary chosen={chosen} summary={summary} />}
      {notes.slice(0, canFold && !isOpen ? 1 : undefined).map((note, index) => (
        <Strip key={index} testID="board-note" {...stripFor(note, words, chosen)} />
      ))}
      {canFold && (
        <Disclosure
          isOpen={isOpen}
          opens="down"
          label={isOpen ? words.t('note.fewer') : words.t('note.more', { count: notes.length - 1 })}
          onPress={() => setIsOpen(!isOpen)}
        />
      )}
    </View>
  );
}

// Never flat, so that at the top it is this, not a flight, that the list holds in place.
const styles = StyleSheet.create({ notes: { gap: 6, minHeight: space.xs } });
