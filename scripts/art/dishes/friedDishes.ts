import { BATTER, BREADING, drawDrumstick, drawFry } from '../ingredients/friedFoods';
import {
  drawBasilCluster,
  drawCitrusWedge,
  LEMON,
  scatterGratedCheese,
  scatterHerbs,
} from '../ingredients/garnishes';
import { drawShrimpTail, drawSlicedFillet } from '../ingredients/proteins';
import { drawLeafStrip, drawLettuceLeaf, drawTomatoSlice } from '../ingredients/saladVegetables';
import { drawDrizzle, MARINARA, MELTED_CHEESE } from '../ingredients/sauces';
import { drawNoodles, scatterCharSpots } from '../ingredients/starches';
import {
  drawCheckeredNapkin,
  drawDipCup,
  drawHerbDipCup,
  drawPlate,
  RIM_COLORS,
  SLATE_COLOR,
} from '../ingredients/tableware';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createBox,
  drawMound,
  drawSolid,
  positionShape,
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
      [-175, 195, 30],
      [65, 255, -10],
      [-40, 60, 0],
    ],
    () => drawSolid(createBlob(155, 118, 0.15), BATTER),
  ),
  arrangeAtPoses(
    [
      [-215, -65, -102, 1.12],
      [170, -15, -40, 1.15],
      [0, -155, -68, 1.2],
    ],
    () => drawDrumstick(BATTER),
  ),
  scatterHerbs(26, [-30, 20, 270]),
  drawHerbDipCup(258, 168),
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
  arrangeInRow(4, [250, 95, 72], [345, 40, 88], drawCeleryStick),
  arrangeAtPoses(
    [
      [-235, 170, 50],
      [-60, 285, 5],
      [140, 245, -35],
      [-295, -30, 95],
      [-60, 0, 20],
      [-50, -290, -10],
      [-110, -160, 60],
      [90, -20, 100],
      [0, 170, 0],
    ],
    () => drawSolid(createBlob(128, 76, 0.12), { ...BUFFALO_GLAZE, color: '#dc5616', bevel: 17 }),
  ),
  arrangeAtPoses(
    [
      [-110, 165, 140, 0.85],
      [-190, -170, -135, 0.85],
      [110, 115, 50, 0.85],
      [-165, 0, 172, 0.85],
      [25, -160, -72, 0.9],
    ],
    () => drawDrumstick(BUFFALO_GLAZE),
  ),
  scatterHerbs(46, [-70, 0, 240, 300]),
  drawHerbDipCup(240, -175),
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

export const drawCutlet = (): Shape => [
  drawPlate(RIM_COLORS.navy, SLATE_COLOR),
  drawMound(190, [-70, 225, 170, 105], '#dcedb0', () =>
    drawLeafStrip(120, 9, ['#e6f3c2', '#c2e088', '#f4f9de', '#a3d066']),
  ),
  positionShape(
    -8,
    -75,
    [
      drawSlicedFillet(7, 350, 205, BREADING),
      positionShape(0, 0, drawDrizzle(520, 90, '#7a3012'), 6),
      scatterHerbs(34, [0, 0, 280, 150]),
    ],
    -16,
  ),
  positionShape(285, 120, drawCitrusWedge(LEMON), -50, 1.15),
  arrangeAtPoses(
    [
      [165, 215, 0],
      [160, 295, 30],
    ],
    () => drawTomatoSlice(50),
  ),
];

export const drawParmesanCutlet = (): Shape => [
  drawPlate(RIM_COLORS.sage),
  drawNoodles([85, 190, 215, 165], ['#f6cb68', '#fad980', '#f2bb54'], 14),
  positionShape(115, 225, [drawSolid(createBlob(95, 66), MARINARA), scatterGratedCheese(26, [0, 0, 65, 42])]),
  positionShape(
    -25,
    -85,
    [
      drawSolid(createBlob(335, 215, 0.08, 14), { ...BREADING, elevation: 14 }),
      drawSolid(createBlob(268, 160, 0.14, 18), MARINARA),
      drawSolid(
        createBlob(208, 112, 0.2, 18),
        { ...MELTED_CHEESE, color: '#fff2c4' },
        scatterCharSpots(16, [0, 0, 190, 100], 10),
      ),
      scatterHerbs(36, [0, 0, 270, 160]),
      drawBasilCluster(),
    ],
    -18,
  ),
];
