import { BATTER, BREADING, drawDrumstick, drawFry } from '../ingredients/friedFoods';
import {
  drawBasilLeaf,
  drawCitrusWedge,
  drawDrizzle,
  LEMON,
  scatterFlakes,
  scatterHerbs,
} from '../ingredients/garnishes';
import { drawShrimpTail } from '../ingredients/proteins';
import { drawLettuceLeaf, drawTomatoSlice } from '../ingredients/saladVegetables';
import {
  drawCheckeredNapkin,
  drawDipCup,
  drawHerbDipCup,
  drawKetchupCup,
  drawPlate,
  RIM_COLORS,
  SLATE_COLOR,
} from '../ingredients/tableware';
import { drawShred } from '../ingredients/vegetables';
import {
  applyMaterial,
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createBox,
  createEllipse,
  drawMound,
  drawSolid,
  positionShape,
  sampleRange,
  scatterShapes,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';

export const drawFriedChicken = (): Shape => [
  drawPlate(RIM_COLORS.red),
  drawCheckeredNapkin('#dc4536', -16),
  arrangeAtPoses(
    [
      [-165, 190, 30],
      [85, 250, -10],
      [-60, 20, 0],
    ],
    () => drawSolid(createBlob(150, 112, 0.15), BATTER),
  ),
  arrangeAtPoses(
    [
      [-215, -70, -105, 1.05],
      [170, 0, -38, 1.12],
      [5, -160, -62, 1.15],
    ],
    () => drawDrumstick(BATTER),
  ),
  drawHerbDipCup(262, 170),
  scatterHerbs(26, [-30, 20, 270]),
];

const BUFFALO_GLAZE: Material = {
  color: '#e8641c',
  shadeColor: '#8f2408',
  bevel: 22,
  elevation: 13,
  gloss: 0.8,
  texture: [40, 0.5, 10],
  mottle: ['#a8300c', 44, 0.45],
};

const drawCeleryStick = () =>
  drawSolid(
    createBox(250, 44, 8, 3),
    { color: '#a9d665', bevel: 7 },
    [-10, 0, 10].map((y) => strokePath(`M-130 ${y} L130 ${y}`, '#dff2ae', 4)),
  );

export const drawWings = (): Shape => [
  drawPlate(RIM_COLORS.charcoal),
  arrangeInRow(4, [235, 75, 62], [335, 20, 80], drawCeleryStick),
  arrangeAtPoses(
    [
      [-230, 170, 50],
      [-50, 290, 5],
      [135, 245, -35],
      [-290, -40, 95],
      [-50, 10, 20],
      [-60, -290, -10],
    ],
    () => drawSolid(createBlob(112, 64, 0.12), { ...BUFFALO_GLAZE, bevel: 16 }),
  ),
  arrangeAtPoses(
    [
      [-70, 160, 160, 0.72],
      [-200, -165, -130, 0.72],
      [105, 85, 50, 0.74],
      [-150, 0, 150, 0.72],
      [10, -145, -60, 0.78],
    ],
    () => drawDrumstick(BUFFALO_GLAZE),
  ),
  drawHerbDipCup(235, -180),
  scatterHerbs(46, [-70, 0, 240, 300]),
];

export const drawFishAndChips = (): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawCheckeredNapkin('#4a7fb8', 10),
  scatterShapes(34, [195, -25, 115, 205], () => positionShape(0, 0, drawFry(190, 44), 70), 50),
  arrangeAtPoses(
    [
      [-190, -70, -68],
      [-35, -20, -72],
    ],
    () =>
      drawSolid(
        'M-260 0 C-250 -110 -60 -110 60 -78 Q200 -56 275 -14 Q290 14 250 30 C120 80 -250 140 -260 0Z',
        { ...BATTER, color: '#eea63a', texture: [36, 0.7, 14] },
      ),
  ),
  drawHerbDipCup(70, 285),
  positionShape(-185, 235, drawCitrusWedge(LEMON), 35, 1.15),
  positionShape(-105, -130, drawCitrusWedge(LEMON), -30, 1.05),
  scatterHerbs(34, [-100, -40, 150, 230]),
];

const drawBreadedShrimp = (): Shape => [
  positionShape(52, -92, drawShrimpTail(), -38, 1.3),
  drawSolid(
    'M20 130 C-70 130 -100 10 -46 -60 Q0 -116 56 -116 L74 -80 C10 -60 0 0 44 44 C80 80 60 130 20 130Z',
    BREADING,
  ),
];

export const drawFriedShrimp = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  arrangeInRing(9, 235, () => positionShape(0, 0, drawLettuceLeaf(), -90, 1.3)),
  arrangeInRing(9, 250, drawBreadedShrimp),
  drawDipCup(0, 0, 125, '#d5301a'),
  positionShape(20, 105, drawCitrusWedge(LEMON), -12),
];

export const drawFries = (): Shape => [
  drawPlate(RIM_COLORS.red),
  drawCheckeredNapkin('#dc4536', 24),
  scatterShapes(56, [-15, 15, 265], drawFry),
  scatterShapes(34, [-35, 0, 215], () => positionShape(0, 0, drawFry(280), -55), 40),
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
  drawPlate(RIM_COLORS.charcoal, SLATE_COLOR),
  scatterShapes(8, [140, 215, 175, 115], () => drawSolid(createBlob(72, 56, 0.16), BREADING)),
  arrangeInRow(5, [-215, 160, -14], [-115, -255, 22], () => drawSolid(createBox(300, 86, 36, 3), BREADING)),
  drawDipCup(205, -170, 150, '#cf3018', scatterHerbs(16, [0, 0, 85])),
  positionShape(-60, -20, drawSplitMozzarellaStick(), 48, 1.08),
  arrangeAtPoses(
    [
      [300, 45, 20],
      [215, 40, 150],
    ],
    () => drawBasilLeaf('#55a83c'),
  ),
  scatterHerbs(46, [-50, 40, 290]),
];

export function drawCutlet(): Shape {
  const drawSlice = (index: number): Shape => {
    const height = 350 * Math.sqrt(1 - ((index - 3) / 3.75) ** 2);
    return [
      positionShape(
        14,
        0,
        drawSolid(createBox(78, height - 14, 22), {
          color: '#fcefd6',
          bevel: 5,
          elevation: 8,
          texture: [18, 0.2],
        }),
      ),
      positionShape(-6, 0, drawSolid(createBox(76, height, 24, 4), { ...BREADING, bevel: 10, elevation: 3 })),
    ];
  };
  return [
    drawPlate(RIM_COLORS.navy),
    drawMound(230, [-95, 235, 165, 95], '#d5e8a4', () =>
      drawShred(100, 8, ['#e6f3c2', '#c2e088', '#f4f9de', '#a3d066']),
    ),
    positionShape(
      0,
      -80,
      [
        arrangeInRow(7, [290, 0, 4], [-290, 0, -4], drawSlice),
        drawDrizzle(520, 85, '#7a3012'),
        scatterHerbs(30, [0, 0, 270, 130]),
      ],
      -14,
    ),
    positionShape(275, 135, drawCitrusWedge(LEMON), -50, 1.1),
    arrangeAtPoses(
      [
        [135, 215, 0],
        [160, 295, 30],
      ],
      () => drawTomatoSlice(),
    ),
  ];
}
