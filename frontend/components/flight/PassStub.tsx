import type { Flight } from '@gyd/domain/flights/flight';
import { outcomeOf, phaseOf } from '@gyd/domain/flights/phase';
import { moveText } from '@gyd/domain/i18n/guidance';
import { buildingTag, hallName, NO_VALUE, wasGateMark, wasMark } from '@gyd/domain/i18n/phrases';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { dark, light } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { PaletteContext } from '../../theme/usePalette';
import { Capitals } from '../ui/Section';
import { Strip } from '../ui/Strip';
import { Text } from '../ui/Text';
import { Fact } from './PassFact';

interface SignProps {
  flight: Flight;
  label: string;
  value: string | null;
  hall?: string | null;
  was: string | null;
  testID: string;
  style: ViewStyle;
}

/** The loudest thing on the pass, so it is lit only for a place that someone should go to. */
function Sign({ flight, label, value, hall, was, testID, style }: SignProps) {
  const isLit =
    value !== null && outcomeOf(flight) !== 'calledOff' && !['departed', 'unconfirmed'].includes(phaseOf(flight));
  const color = isLit ? 'text' : 'soft';
  return (
    <PaletteContext value={isLit ? light : dark}>
      <View accessible style={[styles.sign, style, { backgroundColor: isLit ? dark.text : dark.raised }]}>
        <View testID={testID} style={styles.fits}>
          <Capitals color={color} maxFontSizeMultiplier={1.2} style={styles.centred}>
            {label}
          </Capitals>
          <Text
            type={value && value.length > 3 ? 'display' : 'sign'}
            color={color}
            maxFontSizeMultiplier={1.2}
            style={styles.centred}
          >
            {value ?? NO_VALUE}
          </Text>
          {hall ? (
            <Text type="row" color={color} style={styles.centred}>
              {hall}
            </Text>
          ) : null}
        </View>
        {was && (
          <Text type="control" color="accent" style={styles.centred}>
            {was}
          </Text>
        )}
      </View>
    </PaletteContext>
  );
}

/** Where to go: a passenger looks for the gate, and someone meeting a flight for the terminal. */
export function PassStub({ flight }: { flight: Flight }) {
  const words = useWords();
  const { t } = words;
  const was = wasMark(words, flight);
  const move = moveText(words, flight, useMinute());
  const gate = { flight, label: t('detail.gate'), value: flight.gate, was: wasGateMark(words, flight) };
  return (
    <>
      {move && <Strip icon="swap-horizontal" text={move} isLoud testID="move" />}
      {flight.direction === 'arr' ? (
        <View style={styles.signs}>
          <Sign
            flight={flight}
            label={t('terminal.label')}
            value={flight.terminal}
            hall={flight.terminalHall && hallName(words, flight.terminalHall)}
            was={was}
            testID="terminal-sign"
            style={styles.half}
          />
          <Sign {...gate} testID="gate-sign" style={styles.half} />
        </View>
      ) : (
        <View style={styles.stub}>
          <Sign {...gate} testID="gate-sign" style={styles.besideFacts} />
          <View style={styles.facts}>
            <Fact label={t('terminal.label')}>
              <Text type="card" style={styles.fits}>
                {buildingTag(words, flight)}
              </Text>
              {was && (
                <Text type="secondary" color="accent">
                  {was}
                </Text>
              )}
            </Fact>
            <Fact label={t('detail.desk')}>
              <Text type="card" style={styles.fits}>
                {flight.checkInDesk ?? NO_VALUE}
              </Text>
            </Fact>
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stub: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  signs: { flexDirection: 'row', gap: space.md },
  sign: {
    minHeight: 92,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  half: { flex: 1 },
  besideFacts: { width: '42%', justifyContent: 'center' },
  facts: { flex: 1, gap: space.sm },
  fits: { maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
