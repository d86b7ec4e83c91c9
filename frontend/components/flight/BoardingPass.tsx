import { lateBy } from '@gyd/domain/flights/advice';
import type { Flight } from '@gyd/domain/flights/flight';
import { alsoText, cityText, dateText, durationText, inBakuTime, NO_VALUE } from '@gyd/domain/i18n/phrases';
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
import { Text } from '../ui/Text';
import { FlightTime } from './FlightTime';
import { Fact } from './PassFact';
import { PassStub } from './PassStub';
import { StatusPill } from './StatusPill';

const NOTCH = 18;
const EDGE = 1.5;

function Route({ flight }: { flight: Flight }) {
  const words = useWords();
  const ends = [
    { code: HOME.code, name: HOME.names[words.language] },
    { code: flight.cityCode || NO_VALUE, name: cityText(words, flight) },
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

/** Dark in both themes. Its edge turns amber or red in trouble. Children go at its foot. */
export function BoardingPass({ flight, children }: { flight: Flight; children?: ReactNode }) {
  const words = useWords();
  const { t } = words;
  const { page } = usePalette();
  const tone = troubleTone(flight);
  const late = lateBy(flight);
  const also = alsoText(words, flight);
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
              <Fact
                label={t(flight.direction === 'dep' ? 'detail.departs' : 'detail.arrives')}
                mark={
                  late !== null && (
                    <Text type="tag" color="amber" testID="late-by">{`+${durationText(words, late)}`}</Text>
                  )
                }
              >
                <FlightTime flight={flight} type="card" />
              </Fact>
              <Fact label={t('detail.flight')} atEnd>
                <Text type="card">{flight.number}</Text>
              </Fact>
            </View>
            {also && (
              <Text type="secondary" color="soft">
                {also}
              </Text>
            )}
          </View>
          <Tear page={page} />
          <View style={styles.part}>
            <PassStub flight={flight} />
            {children}
          </View>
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
  tear: { flexDirection: 'row', alignItems: 'center', gap: space.md, marginHorizontal: -NOTCH / 2 - EDGE },
  notch: { width: NOTCH, height: NOTCH, borderRadius: radius.pill },
  dots: { flex: 1 },
});
