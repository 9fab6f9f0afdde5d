import { COOKED_EGG, drawFriedEgg } from '../ingredients/eggs';
import {
  drawCilantroLeaf,
  scatterGratedCheese,
  scatterHerbs,
  scatterPepper,
  scatterScallions,
} from '../ingredients/garnishes';
import { drawBaconStrip } from '../ingredients/proteins';
import { drawLettuceLeaf, drawTomatoSlice } from '../ingredients/saladVegetables';
import { MARINARA, MELTED_CHEESE } from '../ingredients/sauces';
import { drawButterPat, drawToast, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { CELADON_COLOR, drawPlate, LIGHT_BLUE_COLOR, RIM_COLORS } from '../ingredients/tableware';
import { drawAvocadoFan, drawBean, drawCube, scatterPicoDeGallo } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  convertPolarToPoint,
  createArc,
  createBlob,
  createLobedCircle,
  createSeries,
  drawSolid,
  positionShape,
  sampleOffset,
  scatterShapes,
  type Shape,
} from '../primitives';

export const drawEggs = (): Shape => [
  drawPlate(RIM_COLORS.teal, CELADON_COLOR),
  arrangeAtPoses(
    [
      [-225, 135, -30],
      [-130, 215, -8],
    ],
    () => drawToast(),
  ),
  positionShape(-130, 220, drawButterPat(), 15, 0.8),
  arrangeInRow(3, [150, 110, -24, 0.95], [180, 255, -36], drawBaconStrip),
  arrangeAtPoses(
    [
      [-150, -140, 0, 1.28],
      [135, -150, 10, 1.28],
    ],
    drawFriedEgg,
  ),
  arrangeAtPoses(
    [
      [-10, 55, 0],
      [345, -20, 30],
    ],
    () => drawTomatoSlice(),
  ),
  scatterHerbs(30, [0, -140, 280, 140]),
];

/** Creates a half ellipse that extends `depth` units below its folded upper edge. */
const createOmeletLayer = (depth: number) =>
  `${createArc(355, 0, 180, depth)} Q-360 -50 -280 -58 Q0 -86 280 -58 Q360 -50 355 0Z`;

export const drawOmelet = (): Shape => [
  drawPlate(RIM_COLORS.navy, LIGHT_BLUE_COLOR),
  scatterShapes(9, [-70, -225, 170, 85], drawLettuceLeaf),
  arrangeInRow(3, [-175, -205, 0], [10, -270, 60], () => drawTomatoSlice(52)),
  positionShape(
    0,
    -5,
    [
      drawSolid(createOmeletLayer(315), { ...COOKED_EGG, bevel: 10, elevation: 12, texture: [40, 0.25, 12] }),
      drawSolid(createOmeletLayer(280), { ...MELTED_CHEESE, color: '#ffa91c', texture: [44, 0.25, 30] }),
      createSeries(26, (_, fraction) =>
        positionShape(
          ...convertPolarToPoint(340, 18 + fraction * 144, 248 + sampleOffset(14)),
          drawCube(38, ['#e23a26', '#48a032', '#fff0bd']),
          sampleOffset(45),
        ),
      ),
      drawSolid(createOmeletLayer(228), {
        ...COOKED_EGG,
        bevel: 28,
        gloss: 0.2,
        texture: [56, 0.24, 9],
        mottle: ['#e39a2c', 60, 0.42],
      }),
      scatterScallions(14, [0, 65, 220, 85]),
      scatterPepper(50, [0, 65, 280, 110]),
    ],
    -18,
  ),
];

export const drawHuevosRancheros = (): Shape => [
  drawPlate(RIM_COLORS.terracotta),
  scatterShapes(85, [150, 215, 140, 115], () => drawBean(['#3a242b', '#4a2c31'])),
  positionShape(-140, -235, drawAvocadoFan(6), -25, 1.2),
  arrangeInRow(2, [165, -95, 0], [-160, 95, 70], () => [
    drawSolid(
      createBlob(212, 212, 0.02, 16),
      { ...FLATBREAD, color: '#f7d68e' },
      scatterCharSpots(22, [0, 0, 205], 9),
    ),
    drawSolid(createLobedCircle(172, 0.08), MARINARA),
    positionShape(0, 0, drawFriedEgg(), 0, 0.92),
    scatterPicoDeGallo(12, [80, 80, 46]),
    scatterShapes(3, [-85, 70, 55], drawCilantroLeaf),
  ]),
  scatterGratedCheese(36, [160, 225, 100, 80]),
];
