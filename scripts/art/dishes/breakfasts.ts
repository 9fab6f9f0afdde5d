import { scatterFlakes } from '../ingredients/garnishes';
import { createDisc } from '../ingredients/sandwichLayers';
import { drawDollop } from '../ingredients/sauces';
import { BREAD_CRUST, drawButterPat, drawToast } from '../ingredients/starches';
import { drawPlate, RIM_COLORS } from '../ingredients/tableware';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  clipShape,
  createBlob,
  createBox,
  createEllipse,
  createLobedCircle,
  drawSolid,
  fillBlurredPath,
  fillPath,
  positionShape,
  sampleOffset,
  sampleRange,
  scaleShape,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';

const SYRUP: Material = {
  color: '#b85a12',
  bevel: 9,
  elevation: 3,
  gloss: 0.9,
  mottle: ['#d9821e', 110, 0.55],
};

const drawBlueberry = () =>
  drawSolid(
    createEllipse(27),
    { color: '#4a5aa3', shadeColor: '#20224f', bevel: 9, gloss: 0.3 },
    positionShape(5, 0, strokePath(createBlob(6, 6, 0.4), '#20224f', 4)),
  );

const drawStrawberry = (): Shape => [
  drawSolid(
    'M0 -48 C70 -72 66 20 12 62 Q0 70 -12 62 C-66 20 -70 -72 0 -48Z',
    { color: '#ea2f2c', bevel: 13, gloss: 0.6 },
    scatterShapes(26, [0, 2, 46, 54], () => fillPath(createEllipse(2, 3.6), '#ffe08a'), 10),
  ),
  positionShape(
    0,
    -50,
    scaleShape(
      1,
      0.6,
      arrangeInRing(6, 18, () => fillPath('M0 18 Q-16 0 0 -22 Q16 0 0 18Z', '#3f9433')),
    ),
  ),
];

const drawPancake = () =>
  drawSolid(
    createDisc(285, 44, 1.5, 175),
    { color: '#fbdf9c', shadeColor: '#cf8a34', bevel: 10, elevation: 10, texture: [13, 0.16, 3] },
    [
      fillBlurredPath(createBlob(272, 166, 0.02, 20), '#e6a044', 5),
      fillBlurredPath(createBlob(215, 125, 0.06), '#d4822c', 18),
    ],
  );

export const drawPancakes = (): Shape => [
  drawPlate(RIM_COLORS.blue),
  positionShape(20, 230, drawSolid(createBlob(240, 125, 0.12, 12), SYRUP)),
  arrangeInRow(5, [0, 85, 0], [0, -135, 0], () =>
    positionShape(sampleOffset(12), 0, drawPancake(), sampleOffset(2)),
  ),
  positionShape(0, -135, [
    drawSolid(
      `M-190 -10 C-200 -130 170 -150 195 -20 C205 40 176 70 176 130 L176 220 C176 256 138 256 138 220 L136 160 C130 110 70 120 66 180
      L68 330 C68 372 18 372 20 330 L18 190 C10 120 -90 120 -100 170 L-100 240 C-100 276 -142 276 -140 240 L-140 130 C-140 70 -186 60 -190 -10Z`,
      SYRUP,
    ),
    positionShape(0, -20, scaleShape(1.3, 1.05, positionShape(0, 0, drawButterPat(), 32))),
    arrangeAtPoses(
      [
        [-150, -40, 0],
        [-112, 8, 90],
        [-178, 14, 200],
      ],
      drawBlueberry,
    ),
    positionShape(150, -50, drawStrawberry(), 35),
  ]),
  arrangeAtPoses(
    [
      [-255, 235, -30],
      [285, 195, 40],
    ],
    drawStrawberry,
  ),
  arrangeAtPoses(
    [
      [-165, 315, 0],
      [-110, 345, 70],
      [205, 290, 160],
    ],
    drawBlueberry,
  ),
];

function drawWaffleGrid(): Shape {
  const offsets = [-282, -206, -130, -54, 54, 130, 206, 282];
  const pockets = offsets.map((x) =>
    offsets.map((y) => {
      const hasSyrup = Math.hypot(x + 20, y + 30) < sampleRange(130, 270);
      return positionShape(x, y, [
        positionShape(2, 3, fillPath(createBox(60, 60, 12), '#fde2a0')),
        fillPath(createBox(58, 58, 11), hasSyrup ? '#853a0a' : '#b06a1e'),
        positionShape(4, 5, fillPath(createBox(48, 46, 10), hasSyrup ? '#bf6414' : '#dd9a3a')),
        hasSyrup ? strokePath('M-10 2 Q-10 -8 2 -9', '#ffe9c2', 4, 0.8) : '',
      ]);
    }),
  );
  return [
    clipShape(createEllipse(318), pockets),
    strokeBlurredPath('M-350 0 L350 0 M0 -350 L0 350', '#a85f1a', 8, 0.8),
  ];
}

export const drawWaffle = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  drawSolid(
    createBlob(348, 348, 0.012, 30),
    { ...BREAD_CRUST, color: '#f2b654', mottle: undefined, bevel: 14, elevation: 14 },
    drawWaffleGrid(),
  ),
  scatterFlakes(420, [60, -40, 260], ['#ffffff'], 2),
  positionShape(0, -20, drawDollop(92)),
  arrangeAtPoses(
    [
      [135, -110, 50, 1.1],
      [150, 30, 120, 1.1],
      [-265, 250, -40],
    ],
    drawStrawberry,
  ),
  arrangeAtPoses(
    [
      [40, -145, 0],
      [-105, 50, 50],
      [-55, 92, 120],
      [62, 92, 0],
      [-175, 325, 0],
      [225, -45, 0],
    ],
    drawBlueberry,
  ),
];

const drawFrenchToastSlice = (): Shape => [
  positionShape(6, 16, drawToast()),
  drawToast(
    positionShape(0, 0, [
      fillBlurredPath(createBox(196, 216, 40), '#f8c64e', 6, 0.85),
      scatterShapes(34, [0, 0, 92, 104], () => fillBlurredPath(createBlob(20, 11, 0.5), '#a85614', 4, 0.65)),
    ]),
  ),
];

export const drawFrenchToast = (): Shape => [
  drawPlate(RIM_COLORS.blue),
  positionShape(30, 150, drawSolid(createBlob(270, 175, 0.1, 12), SYRUP)),
  arrangeInRow(3, [-150, -95, -28, 1.5], [125, 35, 14], drawFrenchToastSlice),
  positionShape(120, 40, drawSolid(createLobedCircle(104, 0.22), SYRUP)),
  scatterFlakes(520, [-10, -70, 290, 180], ['#ffffff'], 2.2),
  positionShape(120, 25, drawButterPat(), 30, 1.1),
  arrangeInRow(2, [-255, 190, -35, 1.15], [-135, 250, 15], drawStrawberry),
  scatterShapes(5, [-10, 300, 70, 45], drawBlueberry),
  scatterShapes(3, [170, -255, 55], drawBlueberry),
];
