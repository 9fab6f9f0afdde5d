import {
  drawCilantroLeaf,
  drawCitrusWedge,
  drawSauce,
  LIME,
  scatterChiliFlakes,
  scatterPeanuts,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import {
  drawBeefStrip,
  drawGlazedChunk,
  drawScrambledEgg,
  drawShrimp,
  drawSimmeredChunk,
} from '../ingredients/proteins';
import {
  drawBellPepperStrip,
  drawCarrotSlice,
  drawMushroomSlice,
  drawSnowPea,
} from '../ingredients/saladVegetables';
import { drawNoodles, drawRice, drawRiceGrain } from '../ingredients/starches';
import { drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawBroccoli, drawCube, drawPea, drawShred } from '../ingredients/vegetables';
import {
  arrangeInRow,
  createBlob,
  drawSolid,
  positionShape,
  scatterShapes,
  strokePath,
  type Shape,
} from '../primitives';

const FRIED_RICE_COLORS = ['#edc070', '#e3ad56', '#f7d892'] as const;
const LO_MEIN_COLORS = ['#d9963f', '#e5aa52', '#c98232'] as const;

export const drawPadThai = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  drawNoodles([0, 0, 335], ['#eda24a', '#f4b663', '#e6923a'], 19),
  scatterShapes(16, [0, 0, 290], drawScrambledEgg),
  scatterShapes(20, [0, 0, 290], () => drawShred(80, 12, ['#3f9a34', '#5cb03c', '#f67d1f'])),
  scatterShapes(38, [-280, 130, 55, 85], () => drawShred(115, 12, ['#fffbea', '#f8f2d6'])),
  scatterShapes(6, [0, -35, 225], () => positionShape(0, 0, drawShrimp(), 0, 1.12)),
  scatterPeanuts(75, [-245, -225, 72]),
  scatterPeanuts(30, [0, 0, 230]),
  scatterChiliFlakes(50, [0, 0, 290]),
  scatterShapes(4, [0, -30, 130], drawCilantroLeaf),
  positionShape(255, -205, drawCitrusWedge(LIME), -125, 1.1),
  positionShape(305, -55, drawCitrusWedge(LIME), -85, 1.1),
];

export const drawGlazedChicken = (): Shape => [
  drawPlate(RIM_COLORS.red),
  drawRice([-185, -125, 180, 190]),
  scatterShapes(7, [-185, 195, 120, 105], drawBroccoli),
  positionShape(125, 10, drawSauce(createBlob(245, 290, 0.06, 18), '#c9560f')),
  scatterShapes(29, [125, 5, 205, 255], drawGlazedChunk),
  scatterSesame(90, [125, 5, 205, 255]),
  scatterScallions(18, [125, 5, 190, 240]),
];

export const drawFriedRice = (): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawRice([0, 0, 350], FRIED_RICE_COLORS),
  scatterShapes(22, [0, 0, 310], () => positionShape(0, 0, drawScrambledEgg(), 0, 1.25)),
  scatterShapes(13, [0, 0, 295], () => positionShape(0, 0, drawSimmeredChunk('#cf8040'), 0, 0.62)),
  scatterShapes(38, [0, 0, 325], () => drawCube(27, ['#f5761c', '#fb8c2a'])),
  scatterShapes(50, [0, 0, 330], drawPea),
  scatterShapes(240, [0, 0, 340], () => drawRiceGrain(FRIED_RICE_COLORS)),
  scatterScallions(26, [0, -30, 120]),
];

export const drawLoMein = (): Shape => [
  drawPlate(RIM_COLORS.red),
  drawNoodles([0, 0, 350], LO_MEIN_COLORS, 15),
  scatterShapes(9, [0, 0, 280], drawBeefStrip),
  scatterShapes(7, [0, 0, 290], drawSnowPea),
  scatterShapes(6, [0, 0, 280], () => drawBellPepperStrip(['#e5341f'])),
  scatterShapes(20, [0, 0, 290], () => drawShred(100, 10, ['#f67d1f'])),
  scatterShapes(20, [0, 0, 230], () => drawShred(220, 15, [...LO_MEIN_COLORS])),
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
  drawSauce(createBlob(345, 345, 0.05, 18), '#7d3c16'),
  scatterShapes(44, [0, 0, 300], () => positionShape(0, 0, drawBeefStrip(), 0, 1.15)),
  scatterShapes(12, [0, 0, 315], drawCarrotSlice),
  scatterShapes(8, [0, 0, 300], drawSnowPea),
  scatterShapes(6, [0, 0, 290], drawMushroomSlice),
  scatterShapes(11, [0, 0, 300], drawBroccoli),
  scatterShapes(9, [0, 0, 280], () => drawBellPepperStrip(['#e5341f', '#e5341f', '#ffc226'])),
  scatterShapes(8, [0, 0, 230], () => positionShape(0, 0, drawBeefStrip('#a2562a'), 0, 1.15)),
  scatterSesame(80, [0, 0, 290]),
];
