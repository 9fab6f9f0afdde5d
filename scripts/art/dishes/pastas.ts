import { drawBasilCluster, scatterGratedCheese, scatterHerbs, scatterPepper } from '../ingredients/garnishes';
import { drawGrillMarks, drawSlicedFillet, GRILLED_CHICKEN } from '../ingredients/proteins';
import { drawSauce, MARINARA, MELTED_CHEESE } from '../ingredients/sauces';
import { drawNoodles, scatterCharSpots } from '../ingredients/starches';
import { drawPlate, LIGHT_BLUE_COLOR, RIM_COLORS } from '../ingredients/tableware';
import { drawCube } from '../ingredients/vegetables';
import {
  applyMaterial,
  arrangeInRing,
  createBlob,
  createBox,
  createPolygon,
  createSeries,
  createSpline,
  drawRibbon,
  drawSolid,
  fillBlurredPath,
  positionShape,
  sampleOffset,
  scaleShape,
  scatterShapes,
  strokePath,
  type Material,
  type Point,
  type Shape,
} from '../primitives';

const drawMeatball = (): Shape => [
  drawSolid(createBlob(68, 66, 0.05), {
    color: '#96502a',
    bevel: 20,
    gloss: 0.3,
    texture: [16, 0.6, 6],
    mottle: ['#632c12', 24, 0.45],
  }),
  positionShape(0, -16, drawSolid(createBlob(40, 30, 0.3), { ...MARINARA, bevel: 6, elevation: 2 })),
];

export const drawTomatoPasta = (): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawNoodles([0, 0, 350], ['#f6cb68', '#fad980', '#f2bb54'], 14),
  positionShape(0, -25, [
    drawSolid(createBlob(220, 210, 0.16, 20), MARINARA),
    scatterShapes(30, [0, 0, 210], () => drawCube(28, ['#e2452a', '#cc2f18'])),
    arrangeInRing(5, 135, drawMeatball),
    scatterGratedCheese(130, [0, 0, 180]),
    scatterHerbs(40, [0, 0, 290]),
    drawBasilCluster(),
  ]),
];

export const drawCreamPasta = (): Shape => [
  drawPlate(RIM_COLORS.navy, LIGHT_BLUE_COLOR),
  drawSauce(createBlob(366, 366, 0.04, 18), '#fff3cf'),
  drawNoodles([0, 0, 335], ['#fde096', '#ffedb8', '#fbd984'], 28, drawRibbon),
  scatterShapes(12, [0, 0, 270], () => fillBlurredPath(createBlob(52, 34, 0.3), '#fff6da', 7, 0.8)),
  positionShape(
    0,
    -75,
    drawSlicedFillet(6, 220, 118, GRILLED_CHICKEN, () =>
      positionShape(0, 0, drawGrillMarks(4, 54, 12, '#6b2e0e'), 90),
    ),
    -14,
  ),
  scatterGratedCheese(70, [0, 40, 250]),
  scatterHerbs(70, [0, 0, 300]),
  scatterPepper(70, [0, 0, 300]),
  positionShape(50, 85, drawBasilCluster(), 50, 0.9),
];

const LASAGNA_TOP: Point[] = [
  [-305, -20],
  [-50, -160],
  [305, -70],
  [70, 105],
];

/** Draws one layer along the two front faces of the lasagna, `depth` units below its top. */
function drawLasagnaLayer(depth: number, thickness: number, material: Material): Shape {
  const path = createSpline(
    createSeries(19, (index, fraction) => {
      const x = (fraction - 0.5) * (590 - thickness);
      return [
        x,
        depth + 98 - (x < 70 ? (70 - x) * 0.33 : (x - 70) * 0.72) + (index % 2 ? 7 : -7) + sampleOffset(4),
      ];
    }),
  );
  return applyMaterial(strokePath(path, material.color, thickness), createBox(680, 820, 0), material);
}

export const drawLasagna = (): Shape => [
  drawPlate(RIM_COLORS.sage),
  positionShape(
    0,
    130,
    drawSolid(createBlob(335, 175, 0.1, 20), {
      ...MARINARA,
      color: '#df4a20',
      gloss: 0.3,
      texture: [44, 0.35, 10],
    }),
  ),
  scatterGratedCheese(50, [0, 170, 290, 120]),
  positionShape(
    0,
    -145,
    [
      drawSolid(
        createPolygon(
          [
            [-288, -20],
            [288, -70],
            [288, 190],
            [70, 355],
            [-288, 235],
          ],
          24,
        ),
        { color: '#96280e', bevel: 8, elevation: 16 },
      ),
      [240, 160, 80].map((depth) => [
        drawLasagnaLayer(depth - 26, 40, {
          ...MARINARA,
          color: '#c8401a',
          bevel: 6,
          texture: [17, 0.8, 12],
          mottle: ['#6e2c12', 18, 0.55],
        }),
        drawLasagnaLayer(depth - 58, 19, {
          color: '#fff4d6',
          bevel: 4,
          elevation: 2,
          texture: [28, 0.2, 16],
        }),
        drawLasagnaLayer(depth, 21, { color: '#facf68', bevel: 5, gloss: 0.3 }),
      ]),
      drawSolid(
        `M-300 -30 L300 -76 Q312 -10 282 -6 Q250 -14 232 14 C236 90 190 100 188 44 Q130 70 100 112 Q60 136 10 112
      C10 196 -50 190 -48 98 Q-110 66 -170 60 C-168 122 -220 116 -218 42 Q-316 30 -300 -30Z`,
        { ...MELTED_CHEESE, color: '#fbd070', elevation: 6, texture: [50, 0.15] },
      ),
      drawSolid(createPolygon(LASAGNA_TOP, 50), { ...MELTED_CHEESE, elevation: 0 }, [
        scatterShapes(
          9,
          [0, -30, 230, 90],
          () => fillBlurredPath(createBlob(32, 18, 0.4), '#dd4a1e', 4, 0.85),
          20,
        ),
        scatterCharSpots(20, [0, -30, 240, 100], 10),
      ]),
      scatterHerbs(36, [0, -35, 200, 85]),
      positionShape(0, -45, scaleShape(1.1, 0.85, drawBasilCluster())),
    ],
    0,
    1.1,
  ),
];
