import { drawScrambledEgg } from '../ingredients/eggs';
import {
  drawChiliSlice,
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterChiliFlakes,
  scatterPeanuts,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawGlazedChunk, drawSimmeredChunk } from '../ingredients/proteins';
import {
  drawBellPepperStrip,
  drawCarrotSlice,
  drawLeafStrip,
  drawLettuceLeaf,
  drawMushroomSlice,
  drawSnowPea,
} from '../ingredients/saladVegetables';
import { drawSauce } from '../ingredients/sauces';
import { drawNoodles, drawRice, drawRiceGrain } from '../ingredients/starches';
import { drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawBeanSprout, drawBroccoli, drawCube, drawPea, drawShred } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  createBlob,
  drawRibbon,
  drawSolid,
  positionShape,
  sampleItem,
  sampleOffset,
  sampleRange,
  scatterShapes,
  strokePath,
  type Shape,
} from '../primitives';

const FRIED_RICE_COLORS = ['#edc070', '#e3ad56', '#f7d892'] as const;
const LO_MEIN_COLORS = ['#d9963f', '#e5aa52', '#c98232'] as const;

export const drawPadThai = (drawProtein: () => Shape, proteinCount: number): Shape => [
  drawPlate(RIM_COLORS.teal),
  drawNoodles([0, 0, 345], ['#e89a3c', '#fac873', '#f3b256'], 21, drawRibbon),
  scatterShapes(18, [0, 0, 300], drawScrambledEgg),
  scatterShapes(24, [0, 0, 300], () => drawLeafStrip(80, 9, ['#3f9a34', '#5cb03c', '#f6701a'])),
  scatterShapes(34, [-255, 175, 55, 75], drawBeanSprout),
  scatterChiliFlakes(50, [0, 0, 300]),
  arrangeInRing(proteinCount, 195, () =>
    positionShape(0, sampleOffset(16), drawProtein(), 90 + sampleOffset(40), 1.25),
  ),
  scatterPeanuts(60, [0, 0, 88]),
  scatterPeanuts(26, [0, 0, 310]),
  positionShape(0, -10, drawCilantroSprig(), 20, 1.1),
  arrangeAtPoses(
    [
      [225, -235, -135, 1.1],
      [315, 65, -80, 1.05],
    ],
    () => drawCitrusWedge(LIME),
  ),
];

export const drawGlazedChicken = (): Shape => [
  drawPlate(RIM_COLORS.red, '#f3e6d0'),
  drawRice([-185, -125, 180, 190]),
  scatterShapes(7, [-185, 195, 120, 105], drawBroccoli),
  positionShape(125, 10, drawSauce(createBlob(228, 275, 0.09, 18), '#b3440c')),
  scatterShapes(29, [125, 5, 205, 255], drawGlazedChunk),
  scatterSesame(90, [125, 5, 205, 255]),
  scatterScallions(18, [125, 5, 190, 240]),
];

export const drawFriedRice = ({ hasMeat = true } = {}): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawRice([0, 0, 350], FRIED_RICE_COLORS),
  scatterShapes(22, [0, 0, 310], () => positionShape(0, 0, drawScrambledEgg(), 0, 1.5)),
  scatterShapes(13, [0, 0, 295], () =>
    hasMeat
      ? positionShape(0, 0, drawSimmeredChunk('#cf8040'), 0, 0.75)
      : positionShape(0, 0, drawScrambledEgg(), 0, 2),
  ),
  scatterShapes(38, [0, 0, 325], () => drawCube(33, ['#f5761c', '#fb8c2a'])),
  scatterShapes(50, [0, 0, 330], () => drawPea(17)),
  scatterShapes(120, [0, 0, 340], () => drawRiceGrain(FRIED_RICE_COLORS)),
  scatterScallions(26, [0, -30, 120]),
];

const drawChopsticks = () =>
  arrangeInRow(2, [235, -40, -14], [275, -40, -9], () =>
    drawSolid(
      'M-11 -300 L11 -300 L5 300 L-5 300Z',
      { color: '#b8281c', bevel: 4, elevation: 10, gloss: 0.6 },
      strokePath('M-12 -250 L12 -250 M-12 -232 L12 -232', '#f6cf6a', 8),
    ),
  );

export const drawLoMein = (drawTopping: () => Shape): Shape => [
  drawPlate(RIM_COLORS.red),
  drawNoodles([0, 0, 350], LO_MEIN_COLORS, 15),
  scatterShapes(7, [0, 0, 290], drawSnowPea),
  scatterShapes(6, [0, 0, 280], () => drawBellPepperStrip(['#e5341f'])),
  scatterShapes(20, [0, 0, 290], () => drawShred(100, 10, ['#f67d1f'])),
  scatterShapes(7, [0, 0, 230], () => drawShred(220, 15, [...LO_MEIN_COLORS])),
  scatterShapes(9, [-20, 0, 265, 285], drawTopping),
  scatterScallions(20, [0, 0, 250]),
  scatterSesame(60, [0, 0, 260]),
  drawChopsticks(),
];

function drawWideNoodle(): Shape {
  const bend = sampleRange(50, 110);
  return drawSolid(
    `M-135 -25 C-50 ${-bend - 25} 50 ${bend - 25} 135 -25 L135 25 C50 ${bend + 25} -50 ${25 - bend} -135 25Z`,
    {
      color: sampleItem(['#e8b468', '#dca050', '#f0c47c']),
      shadeColor: '#a85e1e',
      bevel: 4,
      elevation: 7,
      gloss: 0.45,
      texture: [80, 0.25],
      mottle: ['#b06422', 60, 0.4],
    },
  );
}

export const drawWideNoodles = (): Shape => [
  drawPlate(RIM_COLORS.sage),
  drawNoodles([0, 0, 320], LO_MEIN_COLORS, 44, drawRibbon),
  scatterShapes(42, [0, 0, 262], drawWideNoodle),
  scatterShapes(9, [0, 0, 300], () => positionShape(0, 0, drawLettuceLeaf(['#2f7d2c', '#3f9433']), 0, 0.68)),
  scatterShapes(9, [0, 0, 280], () => drawShred(100, 22, ['#86c450'])),
  scatterShapes(13, [0, 0, 290], () => positionShape(0, 0, drawScrambledEgg(), 0, 1.4)),
  scatterShapes(5, [0, 0, 230], () => drawChiliSlice('#e02d1b')),
  scatterChiliFlakes(40, [0, 0, 280]),
  drawChopsticks(),
];

export const drawMixedVegetable = (): Shape =>
  sampleItem([drawMushroomSlice, drawSnowPea, drawBroccoli, drawCarrotSlice, drawBellPepperStrip])();

export const drawStirFry = (drawPiece: () => Shape): Shape => [
  drawPlate(RIM_COLORS.blue),
  drawSauce(createBlob(345, 345, 0.05, 18), '#9c521c'),
  scatterShapes(44, [0, 0, 310], () => positionShape(0, 0, drawPiece(), 0, 1.15)),
  scatterShapes(18, [0, 0, 310], () => drawBellPepperStrip(['#f6dca4', '#e5341f'])),
  scatterShapes(12, [0, 0, 315], drawCarrotSlice),
  scatterShapes(8, [0, 0, 300], drawSnowPea),
  scatterShapes(6, [0, 0, 290], drawMushroomSlice),
  scatterShapes(11, [0, 0, 315], () => positionShape(0, 0, drawBroccoli(), 0, 1.25)),
  scatterShapes(9, [0, 0, 280], () => drawBellPepperStrip(['#e5341f', '#e5341f', '#ffc226'])),
  scatterShapes(8, [0, 0, 260], () => positionShape(0, 0, drawPiece(), 0, 1.15)),
  scatterSesame(80, [0, 0, 290]),
];
