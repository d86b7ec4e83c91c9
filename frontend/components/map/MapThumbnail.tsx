import type { Flight } from '@gyd/domain/flights/flight';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { openRouteMap } from '../navigation/links';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { farEndOf, RouteMap } from './RouteMap';

export function MapThumbnail({ flight }: { flight: Flight }) {
  const { t } = useWords();
  return (
    <Section title={t('map.title')}>
      {farEndOf(flight) ? (
        <Touchable spoken={t('map.open')} onPress={() => openRouteMap(flight.id)}>
          <RouteMap flight={flight} style={styles.map} />
        </Touchable>
      ) : (
        <RouteMap flight={flight} style={styles.placeholder} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ map: { height: 214 }, placeholder: { minHeight: 110 } });
