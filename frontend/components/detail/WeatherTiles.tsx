import type { Flight } from '@gyd/domain/flights/flight';
import { cityText, NO_VALUE } from '@gyd/domain/i18n/phrases';
import { HOME } from '@gyd/domain/reference/places';
import { MINUTE } from '@gyd/domain/time';
import { type Condition, isCurrentWeather } from '@gyd/domain/weather';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeepFresh } from '../../hooks/useKeepFresh';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { refreshWeather, useWeather } from '../../stores/weather';
import { space } from '../../theme/scales';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const ICONS: Record<Condition, IconName> = {
  clear: 'sunny-outline',
  partly_cloudy: 'partly-sunny-outline',
  cloudy: 'cloudy-outline',
  fog: 'reorder-three-outline',
  smoke: 'flame-outline',
  dust: 'reorder-four-outline',
  rain: 'rainy-outline',
  snow: 'snow-outline',
  thunderstorm: 'thunderstorm-outline',
  unknown: 'thermometer-outline',
};

function Tile({ code, name }: { code: string; name: string }) {
  const { t } = useWords();
  const now = useMinute();
  useKeepFresh(
    useCallback(async () => !code || refreshWeather(code), [code]),
    10 * MINUTE,
  );
  const held = useWeather((reports) => reports[code]);
  const weather = held?.report && isCurrentWeather(held.report.fetchedAt, now) ? held.report : null;
  const isLoading = code !== '' && (held?.isLoading ?? true);
  return (
    <Card accessible testID="weather-tile" style={styles.tile}>
      <Text type="secondary" color="soft">
        {name}
      </Text>
      <View style={styles.reading}>
        <Icon
          name={weather ? ICONS[weather.condition] : isLoading ? 'thermometer-outline' : 'cloud-offline-outline'}
          size={24}
          color={weather ? 'cyan' : 'faint'}
        />
        <Text type="display">{weather ? `${String(Math.round(weather.tempC)).replace('-', '−')}°C` : NO_VALUE}</Text>
      </View>
      <Text type="secondary" color="soft">
        {t(weather ? `weather.${weather.condition}` : isLoading ? 'detail.loading' : 'weather.unavailable')}
      </Text>
    </Card>
  );
}

export function WeatherTiles({ flight }: { flight: Flight }) {
  const words = useWords();
  const { t, language } = words;
  return (
    <Section title={t('weather.title')}>
      <View style={styles.tiles}>
        <Tile code={flight.cityCode} name={cityText(words, flight)} />
        <Tile code={HOME.code} name={HOME.names[language]} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, padding: space.md },
  reading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
