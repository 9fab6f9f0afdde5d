import { drawBasilCluster, scatterGratedCheese, scatterHerbs } from '../ingredients/garnishes';
import { BREAD_CRUST, scatterCharSpots } from '../ingredients/starches';
import {
  drawCheckeredNapkin,
  drawDipCup,
  drawPlate,
  RIM_COLORS,
  SLATE_COLOR,
} from '../ingredients/tableware';
import { drawCube } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  convertPolarToPoint,
  createArc,
  createBlob,
  createBox,
  createEllipse,
  createSeries,
  drawSolid,
  fillBlurredPath,
  positionShape,
  scatterShapes,
  type Shape,
} from '../primitives';

const drawGarlicBreadSlice = (): Shape => [
  positionShape(
    5,
    9,
    drawSolid(createBlob(98, 168, 0.03, 14), { ...BREAD_CRUST, color: '#cf8230', bevel: 10, elevation: 12 }),
  ),
  drawSolid(
    createBlob(86, 154, 0.04, 14),
    {
      color: '#fde7a8',
      shadeColor: '#d48628',
      bevel: 11,
      elevation: 0,
      texture: [17, 0.4, 4],
      mottle: ['#e9a63c', 46, 0.42],
    },
    fillBlurredPath(createBlob(54, 112), '#ffd445', 14, 0.8),
  ),
  scatterShapes(10, [0, 0, 55, 115], () => drawCube(14, ['#fff6d6'])),
  scatterHerbs(32, [0, 0, 58, 122]),
];

export const drawGarlicBread = (): Shape => [
  drawPlate(RIM_COLORS.red),
  drawCheckeredNapkin('#dc4536', 8),
  arrangeInRow(3, [-190, 160, 40, 0.95], [70, 215, 50], drawGarlicBreadSlice),
  arrangeAtPoses(
    [
      [-240, -95, -6],
      [-90, -165, 8],
      [70, -160, 20],
      [215, -85, 34],
    ],
    drawGarlicBreadSlice,
  ),
  drawDipCup(245, 185, 108, '#cf3018', scatterHerbs(10, [0, 0, 55])),
];

const drawFoldedCrust = (): Shape => [
  drawSolid(
    `${createArc(330, 180, 360, 335)} Q330 62 200 66 Q0 84 -200 66 Q-330 62 -330 0Z`,
    { ...BREAD_CRUST, color: '#f2b85c', bevel: 34, elevation: 15, gloss: 0.2, texture: [70, 0.2, 4] },
    scatterCharSpots(16, [0, -110, 260, 150], 10),
  ),
  createSeries(19, (_, fraction) =>
    positionShape(
      ...convertPolarToPoint(326, 178 + fraction * 184),
      drawSolid(createEllipse(47, 29), { ...BREAD_CRUST, bevel: 10, elevation: 4 }),
      305 + fraction * 184,
    ),
  ),
  arrangeInRow(4, [-165, -105, 28], [165, -105, 28], () =>
    drawSolid(createBox(30, 165, 14), {
      color: '#ffe9a0',
      shadeColor: '#b4501a',
      bevel: 5,
      elevation: 0,
      mottle: ['#e0582a', 22, 0.42],
    }),
  ),
  scatterGratedCheese(70, [0, -100, 240, 130]),
  scatterHerbs(44, [0, -100, 250, 140]),
];

export const drawCalzone = (): Shape => [
  drawPlate(RIM_COLORS.red, SLATE_COLOR),
  positionShape(5, 25, drawFoldedCrust(), -20, 1.04),
  drawDipCup(140, 235, 125, '#cf3018', scatterHerbs(10, [0, 0, 60])),
  positionShape(-95, 275, drawBasilCluster(), 20),
];
