// Turns sub-districts into the bundle. Each shared boundary is simplified once, so neighbours still meet,
// and districts and provinces are made of the same lines.
import {
  BUNDLE_FORMAT,
  GRID,
  packPoints,
  type AreaBundle,
  type BundledArea,
} from '@faodoi/core/areas/bundle';
import { arcsIn, type Shape } from '@faodoi/core/areas/model';
import { metresPerDegree } from '@faodoi/core/coordinates/geometry';
import polylabel from 'polylabel';
import simplify from 'simplify-js';
import { feature, mergeArcs } from 'topojson-client';
import { topology } from 'topojson-server';
import type { MultiPolygon, Topology } from 'topojson-specification';
import type { Named, Subdistrict } from './features';
import { signedArea, type Point, type Ring } from './rings';

const TOLERANCE_M = 30;

function thin(line: number[][], toleranceM: number): Point[] {
  const scale = metresPerDegree(line[0]![1]!);
  const inMetres = line.map(([lon, lat]) => ({
    x: lon! * scale.lon,
    y: lat! * scale.lat,
    lon: lon!,
    lat: lat!,
  }));
  const kept = simplify(inMetres, toleranceM, true) as typeof inMetres;
  return kept.map(({ lon, lat }) => [Math.round(lon * GRID), Math.round(lat * GRID)]);
}

function polygonsOf(mesh: Topology, shape: Shape): Ring[][] {
  return feature(mesh, { type: 'MultiPolygon', arcs: shape }).geometry.coordinates as Ring[][];
}

/** The corners of the box around a shape, and the point deepest inside its largest part. */
function landmarksOf(polygons: Ring[][]): number[] {
  const outline = polygons.flatMap((rings) => rings[0]!);
  const extreme = (pick: typeof Math.min, axis: 0 | 1): number =>
    outline.reduce((best, point) => pick(best, point[axis]), outline[0]![axis]);
  const largest = polygons.reduce((a, b) => (signedArea(a[0]!) >= signedArea(b[0]!) ? a : b));
  const [x, y] = polylabel(largest, 5);
  const corners = [Math.min, Math.max].flatMap((pick) => [extreme(pick, 0), extreme(pick, 1)]);
  return [...corners, Math.round(x!), Math.round(y!)];
}

export function bundleAreas(subdistricts: Subdistrict[]): AreaBundle {
  const mesh = topology(
    Object.fromEntries(
      subdistricts.map(({ path, polygons }) => [path[2].id, { type: 'MultiPolygon', coordinates: polygons }]),
    ),
  ) as Topology;
  const parts = Object.values(mesh.objects) as MultiPolygon[];

  const exact = mesh.arcs;
  mesh.arcs = exact.map((line) => thin(line, TOLERANCE_M));
  // A ring narrower than the tolerance would vanish, so it keeps its detail.
  for (const ring of parts.flatMap(({ arcs }) => arcs.flat())) {
    if (signedArea(polygonsOf(mesh, [[ring]])[0]![0]!) !== 0) continue;
    for (const arc of arcsIn([[ring]])) mesh.arcs[arc] = thin(exact[arc]!, 0);
  }

  const members = new Map<string, { named: Named; parts: MultiPolygon[] }>();
  for (const { path } of subdistricts) {
    for (const named of path) {
      if (!members.has(named.id)) members.set(named.id, { named, parts: [] });
      members.get(named.id)!.parts.push(mesh.objects[path[2].id] as MultiPolygon);
    }
  }
  const areas = [...members.keys()].sort().map((id): BundledArea => {
    const { named, parts: own } = members.get(id)!;
    const shape = own.length === 1 ? own[0]!.arcs : mergeArcs(mesh, own).arcs;
    return [id, named.nameTh, named.nameEn, packPoints(landmarksOf(polygonsOf(mesh, shape))), shape];
  });
  return {
    format: BUNDLE_FORMAT,
    areas,
    north: mergeArcs(mesh, parts).arcs,
    arcs: mesh.arcs.map((line) => packPoints(line.flat())),
  };
}
