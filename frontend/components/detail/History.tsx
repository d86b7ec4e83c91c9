import { type Flight, type HistoryEntry, STATUSES } from '@gyd/domain/flights/flight';
import { foldTerminal } from '@gyd/domain/flights/terminal';
import { buildingTag, inBakuTime, dayTimeText, NO_VALUE } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { shiftedClock } from '@gyd/domain/time';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const ICONS = {
  gate: 'exit-outline',
  time: 'time-outline',
  status: 'flag-outline',
  terminal: 'business-outline',
  desk: 'briefcase-outline',
} as const;

function valueText(words: Translator, field: HistoryEntry['field'], value: string | null, flight: Flight): string {
  if (value === null) return NO_VALUE;
  if (field === 'time') return shiftedClock(value, flight.scheduled);
  if (field === 'status') return words.t(`status.${STATUSES.find((status) => status === value) ?? 'unknown'}`);
  const building = field === 'terminal' && foldTerminal(value);
  return building ? buildingTag(words, building) : value;
}

interface Props {
  flight: Flight;
  /** Null while none has been loaded. */
  entries: HistoryEntry[] | null;
  hasFailed: boolean;
}

export function History({ flight, entries, hasFailed }: Props) {
  const palette = usePalette();
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  return (
    <Section title={inBakuTime(words, t('history.title'))} testID="history">
      {!entries?.length && (
        <Text type="small" color="soft">
          {t(entries ? 'history.empty' : hasFailed ? 'history.unavailable' : 'detail.loading')}
        </Text>
      )}
      {entries?.map(({ at, field, from, to }, index) => (
        <View key={entries.length - index} accessible testID="history-entry" style={styles.entry}>
          <View style={[styles.square, { backgroundColor: palette.raised }]}>
            <Icon name={ICONS[field]} size={18} color="soft" />
          </View>
          <View style={styles.words}>
            <Text type="control">
              {(from === null ? [to] : [from, to]).map((value) => valueText(words, field, value, flight)).join(' → ')}
            </Text>
            <Text type="secondary" color="soft">
              {t(`history.${field}`)}
            </Text>
          </View>
          <Text type="secondary" color="soft" tabular style={styles.when}>
            {dayTimeText(words, at, now)}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 2 },
  square: { width: 38, height: 38, borderRadius: radius.input, alignItems: 'center', justifyContent: 'center' },
  words: { flex: 1 },
  when: { maxWidth: '30%', textAlign: 'right' },
});
