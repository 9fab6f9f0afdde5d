import {
  applyMaterial,
  arrangeInRow,
  convertPolarToPoint,
  createBox,
  createEllipse,
  createPolygon,
  createSeries,
  createWave,
  drawSolid,
  fillBlurredPath,
  fillPath,
  lightenColor,
  positionShape,
  sampleRange,
  strokeBlurredPath,
  strokePath,
  type Point,
  type Shape,
} from '../primitives';
import { BREAD_CRUST } from './starches';

/** A stack is drawn in three-quarter view from the bottom up. This is its half width. */
const STACK_RADIUS = 290;
const PERSPECTIVE_DEPTH = 62;

/** Creates the outline of a disc in three-quarter view, whose front edge undulates by `ripple`. */
export function createDisc(radius: number, thickness: number, ripple = 0, depth = PERSPECTIVE_DEPTH): string {
  const backEdge = createSeries(12, (_, fraction) =>
    convertPolarToPoint(radius, 184 + fraction * 172, depth),
  );
  const frontEdge = createSeries(27, (index, fraction): Point => {
    const [x, y] = convertPolarToPoint(radius, 8 + fraction * 164, depth);
    return [x * 1.02, y + thickness + (index % 2 ? ripple : -ripple) * sampleRange(0.5, 1.3)];
  });
  return createPolygon([...backEdge, ...frontEdge]);
}

export const drawBottomBun = () =>
  drawSolid('M-272 -20 L272 -20 C296 90 220 138 0 138 C-220 138 -296 90 -272 -20Z', {
    ...BREAD_CRUST,
    elevation: 16,
  });

export const drawTopBun = () =>
  drawSolid('M-288 -10 C-290 -270 290 -270 288 -10 C286 70 -286 70 -288 -10Z', BREAD_CRUST, [
    positionShape(0, -100, fillBlurredPath(createEllipse(230, 90), '#cf7420', 26, 0.7)),
    strokeBlurredPath('M-288 -6 C-250 66 250 66 288 -6', '#fde3a4', 44, 0.9),
    strokeBlurredPath('M-200 -90 Q-150 -160 -50 -168', '#fff1cf', 36, 0.55),
  ]);

export const drawLettuceLayer = (): Shape =>
  ['#55a52e', '#86cb44'].map((color, index) =>
    drawSolid(createDisc(STACK_RADIUS + 22 - index * 12, 30 - index * 16, 21), {
      color,
      bevel: 8,
      texture: [36, 0.5, 12],
      gloss: 0.2,
    }),
  );

export const drawSliceLayer = (
  count: number,
  color: string,
  thickness: number,
  topColor = lightenColor(color, 1.2),
): Shape => {
  const radius = (STACK_RADIUS / count) * 1.1;
  return arrangeInRow(count, [radius - STACK_RADIUS, 22, 8], [STACK_RADIUS - radius, 22, -8], (index) =>
    positionShape(
      0,
      index % (count - 1) ? 18 : 0,
      drawSolid(
        createDisc(radius, thickness, 0, 36),
        { color, bevel: 7, gloss: 0.6 },
        fillPath(createEllipse(radius * 0.95, 34), topColor),
      ),
    ),
  );
};

export const drawCheeseLayer = () =>
  drawSolid(
    createPolygon(
      [
        [-285, -20],
        [285, -20],
        [308, 72],
        [190, 44],
        [120, 58],
        [10, 138],
        [-110, 58],
        [-190, 44],
        [-304, 76],
      ],
      30,
    ),
    { color: '#ffc42b', shadeColor: '#ec9210', bevel: 8, gloss: 0.5 },
  );

export const drawPatty = (thickness: number) =>
  drawSolid(createDisc(STACK_RADIUS, thickness, 3), {
    color: '#80401e',
    bevel: 16,
    texture: [20, 0.75, 10],
    mottle: ['#4d220e', 30, 0.45],
    gloss: 0.25,
  });

export type Layer = [y: number, shape: Shape];

/** Paints `layers` in order, each at its own y coordinate. */
export const stackLayers = (layers: Layer[]): Shape => layers.map(([y, layer]) => positionShape(0, y, layer));

/** Draws a rippled edge of filling that shows between two pieces of bread. */
export function drawFillingEdge(width: number, thickness: number, color: string, amplitude: number): Shape {
  const path = createWave(width, amplitude, Math.round(width / 30));
  return applyMaterial(
    strokePath(path, color, thickness),
    createBox(width + thickness, thickness + amplitude * 2, 0),
    { color, bevel: 6, gloss: 0.4, texture: [34, 0.25, 5] },
  );
}
