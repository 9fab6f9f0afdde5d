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
import { drawGlazedChunk, drawScrambledEgg, drawShrimp } from '../ingredients/proteins';
import { drawNoodles, drawRice } from '../ingredients/starches';
import { drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawBroccoli, drawShred } from '../ingredients/vegetables';
import { createBlob, positionShape, scatterShapes, type Shape } from '../primitives';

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
