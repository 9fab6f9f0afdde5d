import { BREADING, drawFry } from '../ingredients/friedFoods';
import {
  drawCitrusWedge,
  LEMON,
  scatterFlakes,
  scatterHerbs,
  scatterScallions,
} from '../ingredients/garnishes';
import { drawLeafStrip } from '../ingredients/saladVegetables';
import {
  CELADON_COLOR,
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
  arrangeInRow,
  createBlob,
  createBox,
  createEllipse,
  drawSolid,
  positionShape,
  sampleRange,
  scaleShape,
  scatterShapes,
  strokePath,
  type Material,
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

function drawFriedRing(radius: number, material: Material): Shape {
  return applyMaterial(
    strokePath(createBlob(radius, radius * 0.94, 0.04), material.color, 50),
    createEllipse(radius + 32),
    { ...material, bevel: 11, elevation: 12 },
  );
}

const drawOnionRing = () => drawFriedRing(sampleRange(80, 104), BREADING);

const LIGHT_BREADING: Material = {
  ...BREADING,
  color: '#fbd070',
  shadeColor: '#c07c2c',
  mottle: ['#e2a040', 30, 0.5],
};

function drawFriedTentacles(): Shape {
  const arms = arrangeInRow(5, [0, 40, -70], [0, 40, 70], (index) =>
    scaleShape(
      index < 2 ? -1 : 1,
      1,
      strokePath('M0 20 C6 -40 -22 -70 -6 -108 C6 -132 38 -122 30 -98', '#f4b85c', 19),
    ),
  );
  return applyMaterial(arms, createEllipse(160), {
    ...LIGHT_BREADING,
    bevel: 6,
    mottle: ['#b8582c', 26, 0.45],
  });
}

export const drawCalamari = (): Shape => [
  drawPlate(RIM_COLORS.navy, SLATE_COLOR),
  [22, 14, 7].map((count) =>
    scatterShapes(count, [0, 0, 170 + count * 6], () =>
      positionShape(0, 0, drawFriedRing(sampleRange(62, 80), LIGHT_BREADING), 0, 0.75),
    ),
  ),
  arrangeAtPoses(
    [
      [-225, -205, -45],
      [-150, 275, -150],
    ],
    () => positionShape(0, 0, drawFriedTentacles(), 0, 0.9),
  ),
  scatterHerbs(60, [0, 0, 320]),
  drawDipCup(205, -195, 122, '#cf3018'),
  arrangeInRow(2, [290, 90, -70, 1.15], [195, 225, -35], () => drawCitrusWedge(LEMON)),
];

const drawHashBrownPatty = () =>
  drawSolid(
    createBox(390, 255, 105, 6),
    { ...BREADING, bevel: 17, elevation: 13, texture: [16, 0.35, 12], mottle: ['#c9741c', 60, 0.42] },
    scatterShapes(330, [0, 0, 210, 145], () =>
      drawLeafStrip(44, 9, ['#f8cc5c', '#fbdc84', '#e8a438', '#d98a28']),
    ),
  );

export const drawHashBrowns = (): Shape => [
  drawPlate(RIM_COLORS.teal, CELADON_COLOR),
  arrangeInRow(3, [-135, -165, -42], [65, 190, -16], (index) =>
    positionShape(index === 1 ? -50 : 0, 0, drawHashBrownPatty()),
  ),
  scatterScallions(9, [-50, 20, 170, 230]),
  scatterFlakes(70, [-50, 20, 190, 250], ['#ffffff'], 2.8),
  drawKetchupCup(240, -150),
];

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
