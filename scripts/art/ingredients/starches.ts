import {
  convertPolarToPoint,
  createArc,
  createBlob,
  createBox,
  createEllipse,
  createSeries,
  createSpline,
  darkenColor,
  drawMound,
  drawSolid,
  drawStrand,
  fillBlurredPath,
  fillPath,
  lightenColor,
  positionShape,
  sampleItem,
  sampleRange,
  scatterShapes,
  strokePath,
  type Area,
  type Material,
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

export function drawNoodles(
  area: Area,
  colors: readonly [string, ...string[]],
  width: number,
  drawPath = drawStrand,
): Shape {
  const [x, y, radius, radiusY = radius] = area;
  const noodleCount = Math.round((radius * radiusY) / width / 24);
  // Each noodle is an arc whose points are clamped to the area, so that no loose end leaves the plate.
  const drawNoodle = (noodleIndex: number, fraction: number) => {
    const [centerX, centerY] = convertPolarToPoint(Math.sqrt(1.05 - fraction) * 0.76, noodleIndex * 137.5);
    const [arcRadius, startAngle] = [sampleRange(55, 150) / Math.max(radius, 260), sampleRange(0, 360)];
    const points = createSeries(7, (index): Point => {
      const [offsetX, offsetY] = convertPolarToPoint(
        arcRadius * sampleRange(0.82, 1.18),
        startAngle + index * 34,
      );
      const divisor = Math.max(1, Math.hypot(centerX + offsetX, centerY + offsetY) ** 0.75);
      return [((centerX + offsetX) / divisor) * radius, ((centerY + offsetY) / divisor) * radiusY];
    });
    return drawPath(createSpline(points), sampleItem(colors), width);
  };
  return positionShape(x, y, [
    positionShape(6, 12, fillBlurredPath(createEllipse(radius, radiusY), '#7a4410', 14, 0.35)),
    fillPath(createEllipse(radius * 0.98, radiusY * 0.98), darkenColor(colors[0], 0.9)),
    createSeries(noodleCount, drawNoodle),
  ]);
}

export const FLATBREAD: Material = {
  color: '#f8e2ae',
  shadeColor: '#d09a4c',
  bevel: 10,
  elevation: 9,
  texture: [60, 0.2, 3],
  mottle: ['#d8963e', 38, 0.33],
};

export const BREAD_CRUST: Material = {
  color: '#eba548',
  shadeColor: '#ad5a16',
  bevel: 26,
  elevation: 9,
  mottle: ['#d98730', 120, 0.45],
  texture: [9, 0.07],
};

export const scatterCharSpots = (count: number, area: Area, size = 13) =>
  scatterShapes(count, area, () => {
    const radius = size * sampleRange(0.45, 1.4);
    return positionShape(size, 0, [
      fillBlurredPath(createBlob(radius * 1.7, radius * 1.3), '#d2882f', radius / 3, 0.65),
      fillBlurredPath(createBlob(radius, radius * 0.65, 0.4), '#7d3c12', radius / 6, 0.75),
    ]);
  });

/** Creates a circular sector whose apex is the origin and whose arc is at the top. */
export const createWedge = (radius: number, degrees: number) =>
  `${createArc(radius, -90 - degrees / 2, -90 + degrees / 2)} L0 0Z`;

export const drawPitaWedge = () =>
  positionShape(
    0,
    110,
    drawSolid(createWedge(200, 62), { ...FLATBREAD, bevel: 12 }, scatterCharSpots(6, [0, -130, 65], 11)),
  );

export const drawButterPat = (): Shape => [
  fillBlurredPath(createBlob(72, 60), '#ffd95a', 4, 0.85),
  drawSolid(createBox(86, 74, 14, 4), { color: '#ffee9e', shadeColor: '#eebb3c', bevel: 8, gloss: 0.6 }),
];

export const drawToast = (coating: Shape = '') =>
  drawSolid(
    'M-115 125 L-112 -40 C-170 -150 170 -150 112 -40 L115 125Z',
    { color: '#b96a24', bevel: 7, elevation: 10, texture: [11, 0.35, 3] },
    [
      fillPath('M-101 111 L-98 -44 C-146 -130 146 -130 98 -44 L101 111Z', '#f8dc9c'),
      fillBlurredPath(createBlob(74, 84), '#dd9638', 16, 0.9),
      coating,
    ],
  );
