import type { Flight } from '@gyd/domain/flights/flight';
import { phaseOf } from '@gyd/domain/flights/phase';
import { buildingTag, dateText, inBakuTime, NO_VALUE, wasMark } from '@gyd/domain/i18n/phrases';
import { HOME } from '@gyd/domain/reference/places';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { dark } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { troubleTone } from '../../theme/statusLooks';
import { PaletteContext, usePalette } from '../../theme/usePalette';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Capitals } from '../ui/Section';
import { Text } from '../ui/Text';
import { FlightTime } from './FlightTime';
import { StatusPill } from './StatusPill';

const NOTCH = 18;
const EDGE = 1.5;

function Fact({ label, children, atEnd }: { label: string; children: ReactNode; atEnd?: boolean }) {
  return (
    <View style={[styles.shrinks, atEnd && styles.atEnd]}>
      <Capitals>{label}</Capitals>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

function Route({ flight }: { flight: Flight }) {
  const { language } = useWords();
  const ends = [
    { code: HOME.code, name: HOME.names[language] },
    { code: flight.cityCode || NO_VALUE, name: flight.cityNames[language] },
  ];
  const [from, to] = flight.direction === 'dep' ? ends : ends.reverse();
  return (
    <View>
      <View style={styles.across}>
        <Text type="code" maxFontSizeMultiplier={1.3}>
          {from?.code}
        </Text>
        <View style={styles.rule} />
        <Icon name="airplane" color="accent" />
        <View style={styles.rule} />
        <Text type="code" maxFontSizeMultiplier={1.3}>
          {to?.code}
        </Text>
      </View>
      <View style={styles.across}>
        <Text type="secondary" color="soft" style={styles.city}>
          {from?.name}
        </Text>
        <Text type="secondary" color="soft" style={[styles.city, styles.right]}>
          {to?.name}
        </Text>
      </View>
    </View>
  );
}

function Tear({ page }: { page: string }) {
  return (
    <View style={styles.tear} aria-hidden>
      <View style={[styles.notch, { backgroundColor: page }]} />
      <Svg height={2} style={styles.dots}>
        <Line
          x1={1}
          x2="100%"
          y1={1}
          y2={1}
          stroke={dark.faint}
          strokeOpacity={0.5}
          strokeWidth={2}
          strokeDasharray="2 4"
        />
      </Svg>
      <View style={[styles.notch, { backgroundColor: page }]} />
    </View>
  );
}

function Stub({ flight }: { flight: Flight }) {
  const words = useWords();
  const { t } = words;
  const was = wasMark(words, flight);
  const gate = flight.gate ?? NO_VALUE;
  // The sign is the loudest thing on the pass, so it is lit only for a gate that someone should go to.
  const isLit = flight.gate !== null && !['cancelled', 'unconfirmed'].includes(phaseOf(flight));
  return (
    <View style={[styles.part, styles.stub]}>
      <View testID="gate-sign" style={[styles.sign, { backgroundColor: isLit ? dark.text : dark.raised }]}>
        <Capitals color={isLit ? 'page' : 'soft'}>{t('detail.gate')}</Capitals>
        <Text
          type={gate.length > 3 ? 'display' : 'sign'}
          color={isLit ? 'page' : 'soft'}
          maxFontSizeMultiplier={1.2}
          style={styles.gate}
        >
          {gate}
        </Text>
      </View>
      <View style={styles.stand}>
        <Fact label={t('terminal.label')}>
          <Text type="card" style={styles.shrinks}>
            {buildingTag(words, flight)}
          </Text>
          {was && (
            <Text type="secondary" color="accent">
              {was}
            </Text>
          )}
        </Fact>
        {flight.direction === 'dep' && (
          <Fact label={t('detail.desk')}>
            <Text type="card" style={styles.shrinks}>
              {flight.checkInDesk ?? NO_VALUE}
            </Text>
          </Fact>
        )}
      </View>
    </View>
  );
}

/** Dark in both themes. Its edge turns amber or red in trouble. */
export function BoardingPass({ flight }: { flight: Flight }) {
  const words = useWords();
  const { t } = words;
  const { page } = usePalette();
  const tone = troubleTone(flight);
  return (
    <PaletteContext value={dark}>
      <Gradient solid={tone ? dark[tone] : undefined} style={styles.edge}>
        <View style={styles.face} testID="boarding-pass">
          <View style={styles.part}>
            <View style={[styles.across, styles.wraps]}>
              <StatusPill flight={flight} words={words} />
              <Text type="secondary" color="soft">
                {inBakuTime(words, dateText(words, flight.scheduled))}
              </Text>
            </View>
            <Route flight={flight} />
            <View style={[styles.across, styles.wraps]}>
              <Fact label={t(flight.direction === 'dep' ? 'detail.departs' : 'detail.arrives')}>
                <FlightTime flight={flight} type="card" />
              </Fact>
              <Fact label={t('detail.flight')} atEnd>
                <Text type="card">{flight.number}</Text>
              </Fact>
            </View>
            {flight.codeShares.length > 0 && (
              <Text type="secondary" color="soft">
                {t('flight.also', { numbers: flight.codeShares.join(', ') })}
              </Text>
            )}
          </View>
          <Tear page={page} />
          <Stub flight={flight} />
        </View>
      </Gradient>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  edge: { padding: EDGE, borderRadius: radius.pass },
  face: { backgroundColor: dark.chip, borderRadius: radius.pass - EDGE, paddingVertical: space.md },
  part: { paddingHorizontal: 20, paddingVertical: space.sm, gap: space.md },
  across: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: space.xs,
  },
  wraps: { flexWrap: 'wrap' },
  rule: { flex: 1, height: 1, backgroundColor: dark.outline },
  city: { flex: 1 },
  right: { textAlign: 'right' },
  shrinks: { maxWidth: '100%' },
  atEnd: { alignItems: 'flex-end' },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  tear: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginHorizontal: -NOTCH / 2 - EDGE },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill },
  dots: { flex: 1 },
  stub: { flexDirection: 'row', alignItems: 'center', gap: space.gutter },
  sign: {
    width: '42%',
    minHeight: 92,
    padding: space.xs,
    borderRadius: radius.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  gate: { textAlign: 'center', maxWidth: '100%' },
  stand: { flex: 1, gap: space.sm },
});
