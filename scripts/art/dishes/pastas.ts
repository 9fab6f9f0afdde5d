import {
  drawBasilCluster,
  scatterFlakes,
  scatterGratedCheese,
  scatterHerbs,
  scatterPeanuts,
  scatterPepper,
} from '../ingredients/garnishes';
import { drawGrillMarks, drawShrimp, drawSlicedFillet, GRILLED_CHICKEN } from '../ingredients/proteins';
import { drawTomatoSlice } from '../ingredients/saladVegetables';
import { drawSauce, MARINARA, MELTED_CHEESE } from '../ingredients/sauces';
import { drawNoodles, scatterCharSpots } from '../ingredients/starches';
import { drawPlate, LIGHT_BLUE_COLOR, RIM_COLORS } from '../ingredients/tableware';
import { drawCube } from '../ingredients/vegetables';
import {
  applyMaterial,
  arrangeInRing,
  createBlob,
  createBox,
  createEllipse,
  createPolygon,
  createSeries,
  createSpline,
  drawRibbon,
  drawSolid,
  fillBlurredPath,
  fillPath,
  positionShape,
  sampleItem,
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

export const drawTomatoPasta = ({ hasMeat = true } = {}): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawNoodles([0, 0, 350], ['#f6cb68', '#fad980', '#f2bb54'], 14),
  positionShape(0, -25, [
    drawSolid(createBlob(220, 210, 0.16, 20), MARINARA),
    scatterShapes(30, [0, 0, 210], () => drawCube(28, ['#e2452a', '#cc2f18'])),
    hasMeat ? arrangeInRing(5, 135, drawMeatball) : '',
    scatterGratedCheese(130, [0, 0, 180]),
    scatterHerbs(40, [0, 0, 290]),
    drawBasilCluster(),
  ]),
];

const drawPennePiece = () =>
  drawSolid(
    'M-50 -23 L76 -23 L50 23 L-76 23Z',
    {
      color: sampleItem(['#f59a48', '#f08538', '#f8ad58']),
      shadeColor: '#c4481a',
      bevel: 7,
      elevation: 6,
      gloss: 0.4,
    },
    [
      [-13, -4, 5, 14].map((y) => strokePath(`M-80 ${y} L80 ${y}`, '#d4561e', 2.5, 0.55)),
      positionShape(55, 0, fillPath(createEllipse(7, 20), '#a82c10'), 30),
    ],
  );

export const drawPenne = (): Shape => [
  drawPlate(RIM_COLORS.sage),
  drawSauce(createBlob(352, 352, 0.04, 18), '#dc5424'),
  scatterShapes(100, [0, 0, 310], () => positionShape(0, 0, drawPennePiece(), 0, 1.1)),
  scatterGratedCheese(130, [0, -10, 190]),
  scatterHerbs(40, [0, 0, 290]),
  positionShape(0, -20, drawBasilCluster(), 20, 1.1),
];

export const drawPestoPasta = (): Shape => [
  drawPlate(RIM_COLORS.terracotta),
  drawNoodles([0, 0, 345], ['#b4c653', '#cdd46c', '#9cba45'], 17),
  scatterFlakes(520, [0, 0, 335], ['#3f7d24', '#5a9a2e'], 4.5),
  scatterShapes(7, [0, 0, 300], drawTomatoSlice),
  positionShape(
    0,
    -10,
    drawSolid(createBlob(115, 105), { ...MARINARA, color: '#6aa332', mottle: ['#356f20', 12, 0.5] }),
  ),
  scatterPeanuts(30, [0, 0, 270]),
  scatterGratedCheese(90, [0, 0, 190]),
  positionShape(0, -20, drawBasilCluster(), 50),
];

export const drawChickenTopping = () =>
  positionShape(
    0,
    -75,
    drawSlicedFillet(6, 220, 118, GRILLED_CHICKEN, () =>
      positionShape(0, 0, drawGrillMarks(4, 54, 12, '#6b2e0e'), 90),
    ),
    -14,
  );

export const drawShrimpTopping = () =>
  arrangeInRing(6, 215, () => positionShape(0, 0, drawShrimp(), 90 + sampleOffset(40), 1.2));

export const drawCreamPasta = (drawTopping: () => Shape = () => ''): Shape => [
  drawPlate(RIM_COLORS.navy, LIGHT_BLUE_COLOR),
  drawSauce(createBlob(366, 366, 0.04, 18), '#fff3cf'),
  drawNoodles([0, 0, 335], ['#fde096', '#ffedb8', '#fbd984'], 28, drawRibbon),
  scatterShapes(12, [0, 0, 270], () => fillBlurredPath(createBlob(52, 34, 0.3), '#fff6da', 7, 0.8)),
  drawTopping(),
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
