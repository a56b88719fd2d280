/** Points and SVG path data. Angles are in degrees, clockwise from the positive x axis. */
import { curveBasisClosed, curveCatmullRom, curveLinearClosed, line } from "d3-shape";

import { mapSteps, mixNumbers } from "./interpolation";
import { sampleNoise, sampleRange } from "./random";

/** The side of a scene's view box. A medium widget shows y from 265 to 735. */
export const SCENE_UNITS = 1000;

export type Point = [x: number, y: number];
export type Pose = [x: number, y: number, angle: number, size: number];
export type SpineNode = { point: Point; angle: number; progress: number };

export function traceLine(points: Point[]): string {
  return line()(points) ?? "";
}

export function tracePolygon(points: Point[]): string {
  return line().curve(curveLinearClosed)(points) ?? "";
}

export function traceCurve(points: Point[]): string {
  return line().curve(curveCatmullRom)(points) ?? "";
}

export function traceClosedCurve(points: Point[]): string {
  return line().curve(curveBasisClosed)(points) ?? "";
}

/** The region between a left-to-right `profile` and `edgeY`. */
export function traceArea(profile: Point[], edgeY = 1100): string {
  return tracePolygon([...profile, [1050, edgeY], [-50, edgeY]]);
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + Math.cos(radians) * distance, y + Math.sin(radians) * distance];
}

export function mixPoints(start: Point, end: Point, progress: number): Point {
  return [mixNumbers(start[0], end[0], progress), mixNumbers(start[1], end[1], progress)];
}

export function samplePoint(minX = 0, minY = 0, maxX = SCENE_UNITS, maxY = SCENE_UNITS): Point {
  return [sampleRange(minX, maxX), sampleRange(minY, maxY)];
}

/** Random points in and around the scene, no two of them closer than `spacing`. */
export function scatterPoints(attemptCount: number, spacing: number): Point[] {
  const points: Point[] = [];
  for (const [x, y] of mapSteps(attemptCount, () => samplePoint(-60, -60, 1060, 1060))) {
    if (points.every((other) => Math.hypot(other[0] - x, other[1] - y) > spacing))
      points.push([x, y]);
  }
  return points;
}

/** The graph of `getY`, from beyond the left edge to beyond the right edge. */
export function createProfile(getY: (x: number) => number, pointCount = 280): Point[] {
  return mapSteps(pointCount, (progress) => mixNumbers(-50, 1050, progress)).map((x) => [
    x,
    getY(x),
  ]);
}

/** A circle whose radius varies by the fraction `irregularity`. */
export function createBlob(
  center: Point,
  radius: number,
  irregularity: number,
  octaveCount = 1,
): Point[] {
  const noiseCenter = samplePoint();
  return mapSteps(24 * octaveCount ** 2, (progress) => {
    const offset = sampleNoise(...movePoint(noiseCenter, progress * 360, 0.5), octaveCount);
    return movePoint(center, progress * 360, radius * (1 + offset * irregularity));
  }).slice(1);
}

/** An arc of the pose's size in length, which turns by `bend` degrees in all. */
export function createSpine(
  [x, y, startAngle, length]: Pose,
  bend: number,
  nodeCount = 24,
): SpineNode[] {
  let point: Point = [x, y];
  return mapSteps(nodeCount, (progress, index) => {
    const angle = startAngle + bend * progress;
    if (index > 0) point = movePoint(point, angle, length / (nodeCount - 1));
    return { point, angle, progress };
  });
}

/** The outline around `spine`; `leftScale` 0 gives only its right half. */
export function traceOutline(
  spine: SpineNode[],
  getHalfWidth: (progress: number) => number,
  leftScale = 1,
): string {
  const offsetSpine = (scale: number): Point[] =>
    spine.map(({ point, angle, progress }) =>
      movePoint(point, angle + 90, getHalfWidth(progress) * scale),
    );
  return tracePolygon([...offsetSpine(1), ...offsetSpine(-leftScale).reverse()]);
}

/** 0 at both ends and 1 at the maximum, which a `skew` below 1 moves toward the start. */
export function getTaper(progress: number, skew = 1): number {
  return Math.abs(Math.sin(Math.PI * progress ** skew));
}

/** The Voronoi cell of each site, by clipping a square against each perpendicular bisector. */
export function createVoronoiCells(sites: Point[]): Point[][] {
  return sites.map((site) =>
    sites.reduce(
      (cell, other) => {
        const [middleX, middleY] = mixPoints(site, other, 0.5);
        const getSide = ([x, y]: Point): number =>
          (x - middleX) * (other[0] - site[0]) + (y - middleY) * (other[1] - site[1]);
        return cell.flatMap((start, index) => {
          const end = cell[(index + 1) % cell.length];
          const [startSide, endSide] = [getSide(start), getSide(end)];
          const vertices = startSide <= 0 ? [start] : [];
          if (startSide * endSide < 0)
            vertices.push(mixPoints(start, end, startSide / (startSide - endSide)));
          return vertices;
        });
      },
      [45, 135, 225, 315].map((angle) => movePoint(site, angle, SCENE_UNITS)),
    ),
  );
}
