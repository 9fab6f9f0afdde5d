import {
  drawBasilCluster,
  drawCitrusWedge,
  LIME,
  scatterPeanuts,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawSalmonCube } from '../ingredients/proteins';
import { drawLettuceLeaf } from '../ingredients/saladVegetables';
import { drawDollop } from '../ingredients/sauces';
import { drawRice } from '../ingredients/starches';
import {
  CELADON_COLOR,
  drawChiliDipCup,
  drawDipCup,
  drawPlate,
  RIM_COLORS,
  SLATE_COLOR,
} from '../ingredients/tableware';
import { drawCube, drawCucumberSlice, drawShred } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  clipShape,
  convertPolarToPoint,
  createBlob,
  createBox,
  createEllipse,
  createSeries,
  drawMound,
  drawSolid,
  fillPath,
  positionShape,
  sampleOffset,
  scatterShapes,
  strokeBlurredPath,
  type Material,
  type Shape,
} from '../primitives';

const drawSoyCup = (x: number, y: number) =>
  drawDipCup(x, y, 112, '#54260f', [scatterSesame(12, [0, 0, 55]), scatterScallions(4, [0, 0, 50])]);

function drawDumpling(): Shape {
  const material: Material = {
    color: '#fcefd0',
    shadeColor: '#d9a85c',
    bevel: 14,
    elevation: 10,
    gloss: 0.4,
  };
  return [
    drawSolid(
      'M-140 44 C-120 -96 120 -96 140 44 C80 84 -80 84 -140 44Z',
      { ...material, texture: [30, 0.12] },
      [
        strokeBlurredPath('M-105 52 Q0 80 105 52', '#dc8f2c', 60),
        strokeBlurredPath('M-70 62 Q0 76 70 62', '#96480f', 26, 0.85),
      ],
    ),
    createSeries(7, (_, fraction) => {
      const [x, y] = convertPolarToPoint(118, 335 - fraction * 130, 82);
      return positionShape(
        x,
        y + 38,
        drawSolid('M-20 -22 Q2 -38 22 -20 Q20 14 -6 38 Q-8 6 -20 -22Z', {
          ...material,
          bevel: 5,
          elevation: 1.5,
        }),
        50 - fraction * 100,
      );
    }),
  ];
}

export const drawDumplings = (): Shape => [
  drawPlate(RIM_COLORS.red, SLATE_COLOR),
  arrangeInRing(7, 268, () => positionShape(0, 0, drawDumpling(), -28, 1.1)),
  positionShape(0, 0, drawSoyCup(0, 0), 0, 1.15),
  arrangeInRing(7, 250, () => [scatterScallions(3, [0, 0, 70]), scatterSesame(7, [0, 0, 70], '#2b2522')]),
];

const FRIED_WRAPPER: Material = {
  color: '#eaa640',
  shadeColor: '#a04e10',
  bevel: 22,
  elevation: 12,
  gloss: 0.35,
  texture: [15, 0.35, 3],
  mottle: ['#c9741e', 50, 0.5],
};

const drawEggRollHalf = (): Shape => [
  drawSolid('M-72 -90 L72 -90 L70 100 C66 150 -66 150 -70 100Z', FRIED_WRAPPER),
  positionShape(0, -90, [
    drawSolid(createEllipse(74, 80), { ...FRIED_WRAPPER, color: '#f8d488', bevel: 5, elevation: 3 }),
    clipShape(createEllipse(60, 66), [
      drawMound(60, [0, 0, 66], '#d9c880', () =>
        drawShred(48, 11, ['#e3eeb0', '#a9d066', '#f98a28', '#f6eecb']),
      ),
      strokeBlurredPath(createEllipse(62, 68), '#6b3a12', 10, 0.6),
    ]),
  ]),
];

export const drawEggRolls = (): Shape => [
  drawPlate(RIM_COLORS.red),
  scatterShapes(24, [-10, 0, 320], drawLettuceLeaf),
  arrangeInRow(3, [-240, -60, -68], [20, 60, -68], () =>
    drawSolid(createBox(460, 134, 58, 4), FRIED_WRAPPER, [
      strokeBlurredPath('M-110 -70 Q-30 20 110 70', '#8f440e', 7, 0.7),
      strokeBlurredPath('M-100 -74 Q-20 14 120 64', '#fbd88c', 6, 0.8),
    ]),
  ),
  arrangeAtPoses(
    [
      [130, -175, 14],
      [262, -60, 30],
    ],
    drawEggRollHalf,
  ),
  drawChiliDipCup(185, 225),
];

const drawSummerRoll = (drawProtein: () => Shape) =>
  drawSolid(
    createBox(500, 152, 74, 4),
    { color: '#f6f3e2', shadeColor: '#c5c2a0', bevel: 17, elevation: 12, gloss: 0.7, texture: [60, 0.15, 4] },
    [
      arrangeInRow(4, [-165, 22, 0], [165, 22, 10], () => drawLettuceLeaf()),
      scatterShapes(14, [0, 48, 170, 14], () => drawShred(130, 9, ['#f67d1f', '#f67d1f', '#a3479f']), 8),
      arrangeInRow(3, [-140, -12, 90, 0.88], [140, -12, 90], drawProtein),
      fillPath(createBox(520, 170, 0), '#fffdf2', 0.24),
      strokeBlurredPath(createBox(500, 156, 74), '#fffdf2', 34, 0.7),
    ],
  );

export const drawSummerRolls = (drawProtein: () => Shape): Shape => [
  drawPlate(RIM_COLORS.sage, SLATE_COLOR),
  arrangeAtPoses(
    [
      [-45, -225, -18, 1.08],
      [-60, -45, -18, 1.14],
      [-85, 140, -18, 1.06],
    ],
    () => drawSummerRoll(drawProtein),
  ),
  drawDipCup(215, 215, 118, '#bd7430', scatterPeanuts(16, [0, 0, 52])),
  positionShape(300, -30, drawBasilCluster(), 20, 0.95),
  positionShape(-20, 300, drawCitrusWedge(LIME), -10),
];

const drawFishFilling = (index: number) => (index % 2 ? drawCube(62, ['#dc3545']) : drawSalmonCube());

export const drawVegetableFilling = (index: number) =>
  index % 2 ? drawCube(62, ['#a9cf4a']) : positionShape(0, 0, drawCucumberSlice(), 0, 0.66);

const drawMakiPiece = (drawFilling: () => Shape): Shape => [
  positionShape(
    4,
    12,
    drawSolid(createEllipse(98), { color: '#1d2f20', bevel: 8, elevation: 10, texture: [9, 0.5] }),
  ),
  fillPath(createEllipse(98), '#27402b'),
  clipShape(createBlob(87, 87, 0.02, 16), positionShape(0, 0, drawRice([0, 0, 125]), 0, 0.78)),
  fillPath(createBlob(47, 47, 0.06), '#3d5a2a'),
  positionShape(-22, 20, drawCube(42, ['#b5d456'])),
  positionShape(22, 22, drawCube(36, ['#6fb53e'])),
  positionShape(0, -16, drawFilling(), sampleOffset(15), 0.92),
];

export const drawSushiRoll = (drawFilling = drawFishFilling): Shape => [
  drawPlate(RIM_COLORS.teal, CELADON_COLOR),
  positionShape(
    0,
    0,
    [
      arrangeInRow(2, [-102, -275, 0], [102, -275, 0], (index) => drawMakiPiece(() => drawFilling(index))),
      arrangeInRow(3, [-205, -98, 0], [205, -98, 0], (index) => drawMakiPiece(() => drawFilling(index))),
      arrangeInRow(4, [-303, 80, 0], [303, 80, 0], (index) => drawMakiPiece(() => drawFilling(index))),
    ],
    -8,
    0.96,
  ),
  drawSoyCup(40, 298),
  scatterShapes(7, [-150, 290, 40, 30], () =>
    drawSolid(createBlob(46, 28, 0.25), { color: '#fbb9ac', bevel: 6, gloss: 0.4, texture: [30, 0.3] }),
  ),
  positionShape(225, 240, drawDollop(48, '#a5cb52')),
];
