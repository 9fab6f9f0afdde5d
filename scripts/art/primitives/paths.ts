import { sampleOffset, sampleRange } from './random';

export type Point = readonly [x: number, y: number];

export function convertPolarToPoint(radius: number, degrees: number, radiusY = radius): Point {
  const radians = (degrees * Math.PI) / 180;
  return [radius * Math.cos(radians), radiusY * Math.sin(radians)];
}

/** Calls `createItem` with each index and with its `fraction`, which runs from 0 to 1 inclusive. */
export const createSeries = <Item>(count: number, createItem: (index: number, fraction: number) => Item) =>
  Array.from({ length: count }, (_, index) => createItem(index, index / Math.max(1, count - 1)));

/** Returns the point at `distance` from `start` toward `end`, limited to their midpoint. */
function interpolatePoint(start: Point, end: Point, distance = Infinity): Point {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const fraction = Math.min(0.5, distance / Math.hypot(deltaX, deltaY));
  return [start[0] + deltaX * fraction, start[1] + deltaY * fraction];
}

/** Creates a closed path. The default `cornerRadius` leaves no straight segment. */
export function createPolygon(points: Point[], cornerRadius = Infinity): string {
  const corners = points.map((point, index) => {
    const entry = interpolatePoint(point, points.at(index - 1)!, cornerRadius);
    const exit = interpolatePoint(point, points[(index + 1) % points.length]!, cornerRadius);
    return `${entry} Q${point} ${exit}`;
  });
  return `M${corners.join(' L')}Z`;
}

/** Creates a smooth open path from the first of `points` to the last. */
export function createSpline(points: Point[]): string {
  const curves = points
    .slice(1, -1)
    .map((point, index) => `Q${point} ${interpolatePoint(point, points[index + 2]!)}`);
  return `M${points[0]} ${curves.join(' ')} L${points.at(-1)}`;
}

/** Creates an ellipse whose radius varies randomly by up to the fraction `variance`. */
export const createBlob = (radius: number, radiusY = radius, variance = 0.18, pointCount = 9) =>
  createPolygon(
    createSeries(pointCount, (index) => {
      const scale = (1 + sampleOffset(variance)) / Math.cos(Math.PI / pointCount);
      return convertPolarToPoint(radius * scale, (index * 360) / pointCount, radiusY * scale);
    }),
  );

export const createEllipse = (radius: number, radiusY = radius) => createBlob(radius, radiusY, 0, 20);

/** Creates a centered rectangle whose corners are displaced randomly by up to `jitter`. */
export const createBox = (width: number, height: number, cornerRadius: number, jitter = 0) =>
  createPolygon(
    createSeries(4, (index) => {
      const [x, y] = convertPolarToPoint(width * Math.SQRT1_2, 45 + index * 90, height * Math.SQRT1_2);
      return [x + sampleOffset(jitter), y + sampleOffset(jitter)];
    }),
    cornerRadius,
  );

export const createArc = (radius: number, startDegrees: number, endDegrees: number, radiusY = radius) =>
  createSpline(
    createSeries(40, (_, fraction) =>
      convertPolarToPoint(radius, startDegrees + (endDegrees - startDegrees) * fraction, radiusY),
    ),
  );

/** Creates a centered horizontal path that alternates above and below the x axis. */
export const createWave = (width: number, amplitude: number, pointCount: number) =>
  createSpline(
    createSeries(pointCount, (index, fraction) => [
      (fraction - 0.5) * width + sampleOffset(width / pointCount / 5),
      amplitude * (index % 2 ? 1 : -1) * (1 + sampleOffset(0.25)) * (fraction % 1 ? 1 : 0.3),
    ]),
  );

export const createSpiral = (radius: number, turnCount: number) =>
  createSpline(
    createSeries(48, (_, fraction) => convertPolarToPoint(radius * fraction, fraction * turnCount * 360)),
  );

/** Creates a circle with a few broad lobes of different sizes, whose depth is the fraction `variance`. */
export function createLobedCircle(radius: number, variance: number): string {
  const harmonics = [3, 4, 5, 7].map((frequency) => ({ frequency, phase: sampleRange(0, 360) }));
  return createPolygon(
    createSeries(60, (index) => {
      const offset = harmonics.reduce(
        (sum, { frequency, phase }) =>
          sum + convertPolarToPoint(variance / 3, index * 6 * frequency + phase)[0],
        0,
      );
      return convertPolarToPoint(radius * (1 + offset), index * 6);
    }),
  );
}
