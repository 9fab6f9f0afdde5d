import { BREADING, drawFry } from '../ingredients/friedFoods';
import { scatterFlakes, scatterHerbs } from '../ingredients/garnishes';
import {
  drawCheckeredNapkin,
  drawDipCup,
  drawKetchupCup,
  drawPlate,
  RIM_COLORS,
  SLATE_COLOR,
} from '../ingredients/tableware';
import {
  applyMaterial,
  arrangeAtPoses,
  arrangeInRing,
  createBlob,
  createBox,
  createEllipse,
  drawSolid,
  positionShape,
  sampleRange,
  scatterShapes,
  strokePath,
  type Shape,
} from '../primitives';

export const drawFries = (): Shape => [
  drawPlate(RIM_COLORS.red),
  drawCheckeredNapkin('#dc4536', 24),
  scatterShapes(80, [-5, 10, 295], drawFry),
  scatterShapes(40, [-30, 0, 245], () => positionShape(0, 0, drawFry(280), -55), 40),
  scatterFlakes(110, [-20, 10, 270], ['#ffffff'], 2.8),
  scatterHerbs(22, [-20, 10, 260]),
  drawKetchupCup(225, -205),
];

function drawOnionRing(): Shape {
  const radius = sampleRange(80, 104);
  return applyMaterial(
    strokePath(createBlob(radius, radius * 0.94, 0.04), BREADING.color, 50),
    createEllipse(radius + 32),
    { ...BREADING, bevel: 11, elevation: 12 },
  );
}

export const drawOnionRings = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  drawCheckeredNapkin('#3f9094', -20),
  arrangeInRing(8, 262, drawOnionRing),
  scatterShapes(6, [-30, -15, 195], drawOnionRing),
  drawKetchupCup(235, -185),
];

function drawSplitMozzarellaStick(): Shape {
  const cheese = drawSolid(
    'M-80 -36 Q0 -6 80 -36 L80 36 Q0 14 -80 36Z',
    { color: '#fff8dc', bevel: 7, elevation: 8, gloss: 0.4 },
    strokePath('M-70 -16 Q0 0 70 -16 M-70 16 Q0 8 70 14', '#ecd596', 3),
  );
  return [
    cheese,
    arrangeAtPoses(
      [
        [-135, 4, -5],
        [135, 4, 5],
      ],
      () => drawSolid(createBox(150, 88, 28), BREADING),
    ),
  ];
}

export const drawFriedBites = (): Shape => [
  drawPlate(RIM_COLORS.mustard, SLATE_COLOR),
  scatterShapes(12, [155, 180, 165, 135], () => drawSolid(createBlob(76, 58, 0.16), BREADING)),
  arrangeAtPoses(
    [
      [-130, 250, -14],
      [-200, 150, -2],
      [-225, 40, 8],
      [-200, -75, 20],
      [-150, -185, 30],
      [-55, -255, 48],
      [-225, 20, -70],
      [-125, -130, -58],
    ],
    () => drawSolid(createBox(315, 92, 38, 3), BREADING),
  ),
  drawDipCup(215, -165, 145, '#cf3018', scatterHerbs(16, [0, 0, 85])),
  positionShape(-45, 45, drawSplitMozzarellaStick(), -50, 1.1),
  scatterHerbs(50, [-40, 70, 290, 260]),
];
