import { darkenColor } from './color';
import { applyMaterial } from './material';
import { convertPolarToPoint, createEllipse, createSeries } from './paths';
import { sampleOffset, sampleRange } from './random';
import { fillPath, positionShape, type Shape } from './svg';

export type Area = readonly [x: number, y: number, radius: number, radiusY?: number];
type Pose = readonly [x: number, y: number, rotation: number, scale?: number];

const GOLDEN_ANGLE = 137.508;

/** Covers `area` evenly, from its edge to its center, with shapes rotated by up to `maximumRotation` degrees. */
export function scatterShapes(
  count: number,
  area: Area,
  drawShape: () => Shape,
  maximumRotation = 180,
): Shape {
  const [centerX, centerY, radius, radiusY = radius] = area;
  const startAngle = sampleRange(0, 360);
  const jitter = 0.45 / Math.sqrt(count);
  return createSeries(count, (index) => {
    const distance = Math.sqrt(1 - (index + 0.6) / count);
    const [x, y] = convertPolarToPoint(distance, startAngle + index * GOLDEN_ANGLE);
    return positionShape(
      centerX + (x + sampleOffset(jitter)) * radius,
      centerY + (y + sampleOffset(jitter)) * radiusY,
      drawShape(),
      sampleOffset(maximumRotation),
      sampleRange(0.88, 1.1),
    );
  });
}

/** Scatters shapes over an opaque base and shades them together as a dome of `color`. */
export function drawMound(count: number, area: Area, color: string, drawShape: () => Shape): Shape {
  const [x, y, radius, radiusY = radius] = area;
  const contents = [
    fillPath(createEllipse(radius, radiusY), darkenColor(color, 0.55)),
    scatterShapes(count, [0, 0, radius, radiusY], drawShape),
  ];
  const material = {
    color,
    shadeColor: darkenColor(color, 0.7),
    bevel: Math.min(radius, radiusY) / 9,
    elevation: 7,
  };
  return positionShape(x, y, applyMaterial(contents, createEllipse(radius + 110, radiusY + 110), material));
}

/** Spaces shapes around a circle, clockwise from the top, each with its upper side facing outward. */
export const arrangeInRing = (count: number, radius: number, drawShape: (index: number) => Shape): Shape =>
  createSeries(count, (index) =>
    positionShape(0, 0, positionShape(0, -radius, drawShape(index)), (index * 360) / count),
  );

/** Spaces shapes evenly from `start` to `end`, each overlapping the one before it. */
export const arrangeInRow = (
  count: number,
  start: Pose,
  end: Pose,
  drawShape: (index: number) => Shape,
): Shape =>
  createSeries(count, (index, fraction) => {
    const interpolateAxis = (axis: 0 | 1 | 2) => start[axis] + (end[axis] - start[axis]) * fraction;
    return positionShape(
      interpolateAxis(0),
      interpolateAxis(1),
      drawShape(index),
      interpolateAxis(2),
      start[3],
    );
  });

export const arrangeAtPoses = (poses: Pose[], drawShape: (index: number) => Shape): Shape =>
  poses.map(([x, y, rotation, scale], index) => positionShape(x, y, drawShape(index), rotation, scale));
