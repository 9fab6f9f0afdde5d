import { drawScrambledEgg } from '../ingredients/eggs';
import {
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterChiliFlakes,
  scatterPeanuts,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawBeefStrip, drawGlazedChunk, drawShrimp, drawSimmeredChunk } from '../ingredients/proteins';
import {
  drawBellPepperStrip,
  drawCarrotSlice,
  drawLeafStrip,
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
  scatterShapes,
  strokePath,
  type Shape,
} from '../primitives';

const FRIED_RICE_COLORS = ['#edc070', '#e3ad56', '#f7d892'] as const;
const LO_MEIN_COLORS = ['#d9963f', '#e5aa52', '#c98232'] as const;

export const drawPadThai = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  drawNoodles([0, 0, 345], ['#e89a3c', '#fac873', '#f3b256'], 21, drawRibbon),
  scatterShapes(18, [0, 0, 300], drawScrambledEgg),
  scatterShapes(24, [0, 0, 300], () => drawLeafStrip(80, 9, ['#3f9a34', '#5cb03c', '#f6701a'])),
  scatterShapes(34, [-255, 175, 55, 75], drawBeanSprout),
  scatterChiliFlakes(50, [0, 0, 300]),
  arrangeInRing(5, 195, () => positionShape(0, sampleOffset(16), drawShrimp(), 90 + sampleOffset(40), 1.25)),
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

export const drawFriedRice = (): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawRice([0, 0, 350], FRIED_RICE_COLORS),
  scatterShapes(22, [0, 0, 310], () => positionShape(0, 0, drawScrambledEgg(), 0, 1.5)),
  scatterShapes(13, [0, 0, 295], () => positionShape(0, 0, drawSimmeredChunk('#cf8040'), 0, 0.75)),
  scatterShapes(38, [0, 0, 325], () => drawCube(33, ['#f5761c', '#fb8c2a'])),
  scatterShapes(50, [0, 0, 330], () => drawPea(17)),
  scatterShapes(120, [0, 0, 340], () => drawRiceGrain(FRIED_RICE_COLORS)),
  scatterScallions(26, [0, -30, 120]),
];

export const drawLoMein = (): Shape => [
  drawPlate(RIM_COLORS.red),
  drawNoodles([0, 0, 350], LO_MEIN_COLORS, 15),
  scatterShapes(10, [0, 0, 305], drawBeefStrip),
  scatterShapes(7, [0, 0, 290], drawSnowPea),
  scatterShapes(6, [0, 0, 280], () => drawBellPepperStrip(['#e5341f'])),
  scatterShapes(20, [0, 0, 290], () => drawShred(100, 10, ['#f67d1f'])),
  scatterShapes(7, [0, 0, 230], () => drawShred(220, 15, [...LO_MEIN_COLORS])),
  scatterScallions(20, [0, 0, 250]),
  scatterSesame(60, [0, 0, 260]),
  arrangeInRow(2, [235, -40, -14], [275, -40, -9], () =>
    drawSolid(
      'M-11 -300 L11 -300 L5 300 L-5 300Z',
      { color: '#b8281c', bevel: 4, elevation: 10, gloss: 0.6 },
      strokePath('M-12 -250 L12 -250 M-12 -232 L12 -232', '#f6cf6a', 8),
    ),
  ),
];

export const drawStirFry = (): Shape => [
  drawPlate(RIM_COLORS.blue),
  drawSauce(createBlob(345, 345, 0.05, 18), '#9c521c'),
  scatterShapes(44, [0, 0, 310], () =>
    positionShape(0, 0, drawBeefStrip(sampleItem(['#a85a2a', '#bd7034'])), 0, 1.15),
  ),
  scatterShapes(18, [0, 0, 310], () => drawBellPepperStrip(['#f6dca4', '#e5341f'])),
  scatterShapes(12, [0, 0, 315], drawCarrotSlice),
  scatterShapes(8, [0, 0, 300], drawSnowPea),
  scatterShapes(6, [0, 0, 290], drawMushroomSlice),
  scatterShapes(11, [0, 0, 315], () => positionShape(0, 0, drawBroccoli(), 0, 1.25)),
  scatterShapes(9, [0, 0, 280], () => drawBellPepperStrip(['#e5341f', '#e5341f', '#ffc226'])),
  scatterShapes(6, [0, 0, 250], () => positionShape(0, 0, drawBeefStrip('#b0602c'), 0, 1.15)),
  scatterSesame(80, [0, 0, 290]),
];
