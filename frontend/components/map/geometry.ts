import type { Point } from '@gyd/domain/reference/places';
import { geoInterpolate, geoMercator, geoPath, type GeoPermissibleObjects, type GeoProjection } from 'd3-geo';
import { feature } from 'topojson-client';
import coarse from 'world-atlas/land-110m.json';
import fine from 'world-atlas/land-50m.json';

type Topology = Parameters<typeof feature>[0];

const MARGIN = 48;
/** The land shapes have no more detail than this scale shows. */
const LARGEST_SCALE = 1800;
/** Past this scale the coarse shapes look angular. */
const COARSE_UP_TO = 700;

type Polygon = Position[][];
type Position = number[];

interface Landmass {
  polygon: Polygon;
  /** West, south, east and north. */
  bounds: [number, number, number, number];
}

function decode(topology: Topology): Landmass[] {
  const { features } = feature(topology, topology.objects.land as never) as unknown as {
    features: { geometry: { coordinates: Polygon[] } }[];
  };
  return features
    .flatMap(({ geometry }) => geometry.coordinates)
    .map((polygon) => {
      const [lons = [], lats = []] = [0, 1].map((axis) => (polygon[0] ?? []).map((position) => position[axis] ?? 0));
      return { polygon, bounds: [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)] };
    });
}

let coarseLand: Landmass[] | undefined;
let fineLand: Landmass[] | undefined;

/** A close view is near Baku and far from the 180th meridian, so the land outside its corners can be left out. */
function landIn(projection: GeoProjection, width: number, height: number): Landmass[] {
  if (projection.scale() <= COARSE_UP_TO) return (coarseLand ??= decode(coarse as unknown as Topology));
  const [left = 0, top = 0] = projection.invert?.([0, 0]) ?? [];
  const [right = 0, bottom = 0] = projection.invert?.([width, height]) ?? [];
  fineLand ??= decode(fine as unknown as Topology);
  return fineLand.filter(
    ({ bounds: [west, south, east, north] }) => west <= right && east >= left && south <= top && north >= bottom,
  );
}

const lonLat = ({ lon, lat }: Point): [number, number] => [lon, lat];

/** A great-circle route over the land, as SVG paths that fill a box. An aircraft far off its route is in view too. */
export function drawRoute(from: Point, to: Point, aircraft: Point | null, width: number, height: number) {
  const route = { type: 'LineString' as const, coordinates: [lonLat(from), lonLat(to)] };
  const inView: GeoPermissibleObjects = {
    type: 'GeometryCollection',
    geometries: [route, { type: 'Point', coordinates: lonLat(aircraft ?? to) }],
  };
  const [middleLon] = geoInterpolate(lonLat(from), lonLat(to))(0.5);
  const projection = geoMercator()
    .rotate([-middleLon, 0])
    .fitExtent(
      [
        [MARGIN, MARGIN],
        [width - MARGIN, height - MARGIN],
      ],
      inView,
    );
  if (projection.scale() > LARGEST_SCALE) {
    const [lon = 0, lat = 0] = projection.invert?.([width / 2, height / 2]) ?? [];
    projection
      .center([lon - middleLon, lat])
      .translate([width / 2, height / 2])
      .scale(LARGEST_SCALE);
  }
  const path = geoPath(
    projection.clipExtent([
      [-1, -1],
      [width + 1, height + 1],
    ]),
  ).digits(1);

  function place(point: Point) {
    const [x = 0, y = 0] = projection(lonLat(point)) ?? [];
    return { x, y };
  }

  /** The aircraft's spot, and the degrees clockwise from east in which its destination lies. */
  function placeAircraft(position: Point) {
    const [lon, lat] = geoInterpolate(lonLat(position), lonLat(to))(0.02);
    const [here, ahead] = [place(position), place({ lon, lat })];
    return { ...here, heading: (Math.atan2(ahead.y - here.y, ahead.x - here.x) * 180) / Math.PI };
  }

  // Coasts are made of short lines; only the route is long enough to need bending.
  projection.precision(0);
  const land =
    path({ type: 'MultiPolygon', coordinates: landIn(projection, width, height).map(({ polygon }) => polygon) }) ?? '';
  projection.precision(0.1);
  return {
    land,
    route: path(route) ?? '',
    ends: [place(from), place(to)] as const,
    aircraft: aircraft && placeAircraft(aircraft),
  };
}
