import {
  convertPolarToPoint,
  createEllipse,
  createSeries,
  createSpline,
  darkenColor,
  drawMound,
  drawStrand,
  fillBlurredPath,
  fillPath,
  lightenColor,
  positionShape,
  sampleItem,
  sampleRange,
  strokePath,
  type Area,
  type Point,
  type Shape,
} from '../primitives';

const WHITE_RICE_COLORS = ['#fbf5e6', '#fffefa', '#fffbf0'] as const;
const RICE_GRAIN = 'M-16 0 C-14 -8 14 -8 16 0 C14 8 -14 8 -16 0Z';

export function drawRiceGrain(colors: readonly string[] = WHITE_RICE_COLORS): Shape {
  const color = sampleItem(colors);
  return [
    strokePath(RICE_GRAIN, darkenColor(color, 1.5), 4, 0.26),
    fillPath(RICE_GRAIN, color),
    strokePath('M-7 -1.5 L6 -1.5', lightenColor(color, 1.5), 2.5, 0.7),
  ];
}

export function drawRice(area: Area, colors: readonly [string, ...string[]] = WHITE_RICE_COLORS): Shape {
  const [, , radius, radiusY = radius] = area;
  return drawMound(Math.round((radius * radiusY) / 62), area, colors[0], () => drawRiceGrain(colors));
}

export function drawNoodles(area: Area, colors: readonly [string, ...string[]], width: number): Shape {
  const [x, y, radius, radiusY = radius] = area;
  const noodleCount = Math.round((radius * radiusY) / width / 34);
  // Each noodle is an arc whose points are clamped to the area, so that no loose end leaves the plate.
  const drawNoodle = (_: number, fraction: number) => {
    const [centerX, centerY] = convertPolarToPoint(Math.sqrt(1.05 - fraction) * 0.72, sampleRange(0, 360));
    const [arcRadius, startAngle] = [sampleRange(55, 150) / Math.max(radius, 260), sampleRange(0, 360)];
    const points = createSeries(7, (index): Point => {
      const [offsetX, offsetY] = convertPolarToPoint(
        arcRadius * sampleRange(0.82, 1.18),
        startAngle + index * 34,
      );
      const divisor = Math.max(1, Math.hypot(centerX + offsetX, centerY + offsetY) ** 0.75);
      return [((centerX + offsetX) / divisor) * radius, ((centerY + offsetY) / divisor) * radiusY];
    });
    return drawStrand(createSpline(points), sampleItem(colors), width);
  };
  return positionShape(x, y, [
    positionShape(6, 12, fillBlurredPath(createEllipse(radius, radiusY), '#3a1a05', 14, 0.35)),
    fillPath(createEllipse(radius * 0.94, radiusY * 0.94), darkenColor(colors[0], 1.2)),
    createSeries(noodleCount, drawNoodle),
  ]);
}
