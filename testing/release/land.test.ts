import { geoArea, geoContains } from 'd3-geo';
import { feature } from 'topojson-client';
import { expect, test } from 'vitest';
import { trimmedLand } from '../../scripts/trim/land';

test('thinned for the web, no coast turns inside out, and land and sea near Baku stay what they are', () => {
  const topology = JSON.parse(trimmedLand());
  const land = feature(topology, topology.objects.land);
  for (const coordinates of land.features[0].geometry.coordinates)
    expect(geoArea({ type: 'Polygon', coordinates })).toBeLessThan(Math.PI);
  const places = {
    absheron: [50.05, 40.47],
    cyprus: [33.2, 35.1],
    moscow: [37.6, 55.8],
    caspian: [51, 40],
    blackSea: [34, 43],
    gulf: [52, 26.5],
  };
  expect(Object.keys(places).filter((name) => geoContains(land, places[name]))).toEqual([
    'absheron',
    'cyprus',
    'moscow',
  ]);
});
