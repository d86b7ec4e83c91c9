import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { HOME } from '../../domain/reference/places';

type Pair = [x: number, y: number];

/** TopoJSON: a polygon's rings are made of arcs, whose points are steps on a grid. */
interface Land {
  objects: { land: { geometries: { arcs: number[][][] }[] } };
  arcs: Pair[][];
  transform: { scale: Pair; translate: Pair };
}

/** Points are kept this share of their distance from Baku apart. */
const SPACING = 1 / 70;
/** In degrees. No view that is close enough for the fine shapes reaches further. */
const REACH = 60;
/** A ring thinned to fewer points could turn inside out, and would then cover the globe. */
const FEWEST_POINTS = 8;

/**
 * The fine land shapes, thinned with distance. Every route has one end at Baku, so the further a coast lies from it,
 * the smaller the scale at which it can come into view.
 */
export function trimmedLand(): string {
  const land = JSON.parse(
    readFileSync(createRequire(import.meta.url).resolve('world-atlas/land-50m.json'), 'utf8'),
  ) as Land;
  const { scale, translate } = land.transform;
  const degrees = ([x, y]: Pair, [toX, toY]: Pair) => Math.hypot((x - toX) * scale[0], (y - toY) * scale[1]);
  const baku: Pair = [(HOME.lon - translate[0]) / scale[0], (HOME.lat - translate[1]) / scale[1]];

  const arcs = land.arcs.map((steps) => {
    let at: Pair = [0, 0];
    const whole = steps.map(([x, y]): Pair => (at = [at[0] + x, at[1] + y]));
    const thinned = whole.slice(0, 1);
    for (const point of whole.slice(1, -1)) {
      const distance = degrees(point, baku);
      const spacing = distance * SPACING * (distance > REACH ? 5 : 1);
      if (degrees(point, thinned.at(-1) as Pair) >= spacing) thinned.push(point);
    }
    return {
      points: thinned.length < FEWEST_POINTS ? whole : [...thinned, at],
      shows: thinned.length > 1 && whole.some((point) => degrees(point, baku) <= REACH),
    };
  });

  const indexOf = (arc: number) => (arc < 0 ? ~arc : arc);
  const { geometries } = land.objects.land;
  for (const geometry of geometries)
    geometry.arcs = geometry.arcs.filter(([outline]) => outline?.some((arc) => arcs[indexOf(arc)]?.shows));
  const used = new Set(geometries.flatMap((geometry) => geometry.arcs.flat(2).map(indexOf)));
  const asSteps = (points: Pair[]) =>
    points.map(([x, y], index) => [x - (points[index - 1]?.[0] ?? 0), y - (points[index - 1]?.[1] ?? 0)]);
  return JSON.stringify({ ...land, arcs: arcs.map(({ points }, index) => (used.has(index) ? asSteps(points) : [])) });
}
