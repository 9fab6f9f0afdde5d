import { drawBoiledEggHalf } from '../ingredients/eggs';
import { BREADING } from '../ingredients/friedFoods';
import {
  drawChiliSlice,
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterChiliFlakes,
  scatterFlakes,
  scatterGratedCheese,
  scatterHerbs,
  scatterPepper,
  scatterShreddedCheese,
} from '../ingredients/garnishes';
import {
  drawCornCob,
  drawLeafStrip,
  drawLettuceLeaf,
  drawRedOnionSlice,
  drawTomatoSlice,
} from '../ingredients/saladVegetables';
import { drawDrizzle, drawSauce } from '../ingredients/sauces';
import { drawButterPat, scatterCharSpots } from '../ingredients/starches';
import {
  CELADON_COLOR,
  drawBowl,
  drawPlate,
  LIGHT_BLUE_COLOR,
  RIM_COLORS,
  SLATE_COLOR,
} from '../ingredients/tableware';
import { drawBean, drawCube, drawCucumberSlice, scatterPicoDeGallo } from '../ingredients/vegetables';
import {
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createBox,
  createEllipse,
  createLobedCircle,
  createSeries,
  drawMound,
  drawSolid,
  drawStrand,
  fillBlurredPath,
  fillPath,
  positionShape,
  sampleItem,
  sampleOffset,
  scaleShape,
  scatterShapes,
  strokeBlurredPath,
  type Shape,
} from '../primitives';

const drawCrouton = () =>
  drawSolid(createBox(54, 50, 9, 5), { ...BREADING, color: '#f5c970', bevel: 7, texture: [12, 0.45, 4] });

export const drawSalad = () =>
  drawBowl(
    '#b57a3e',
    [
      fillPath(createEllipse(365), '#2c6420'),
      arrangeInRing(15, 315, () => positionShape(0, 0, drawLettuceLeaf(), sampleOffset(40) - 90)),
      scatterShapes(44, [0, 0, 300], drawLettuceLeaf),
      scatterShapes(9, [0, 0, 345], drawCucumberSlice),
      scatterShapes(8, [0, 0, 300], drawRedOnionSlice),
      scatterShapes(11, [0, 0, 345], drawTomatoSlice),
      scatterShapes(12, [0, 0, 335], drawCrouton),
      scatterShapes(18, [0, 0, 300], () => drawCube(28, ['#fffaea'])),
      scatterPepper(60, [0, 0, 300]),
    ],
    '#e3b97f',
  );

export const drawSlaw = () =>
  drawBowl(
    RIM_COLORS.teal,
    [
      drawSauce(createLobedCircle(385, 0.02), '#fbf3d2'),
      drawMound(420, [0, 0, 335], '#f4f2c4', () =>
        drawLeafStrip(115, 16, ['#fbf9de', '#eaf3bc', '#fffcec', '#d3e89c', '#b4d974']),
      ),
      createSeries(2, () => [
        scatterShapes(26, [0, 0, 310], () => drawLeafStrip(120, 12, ['#a3479f', '#bd6fb8'])),
        scatterShapes(34, [0, 0, 310], () => drawLeafStrip(110, 8, ['#ff9433', '#ffa94d'])),
        scatterShapes(44, [0, 0, 305], () => drawLeafStrip(130, 14, ['#fffcec', '#eaf3bc', '#c8e38c'])),
      ]),
      scatterShapes(16, [0, 0, 300], () => fillBlurredPath(createBlob(44, 30, 0.3), '#fffae4', 10, 0.55)),
      scatterPepper(70, [0, 0, 320]),
      positionShape(0, -30, drawCilantroSprig(), 20, 1.4),
    ],
    CELADON_COLOR,
  );

const drawMacaroni = () =>
  drawSolid(
    'M-46 20 C-44 -44 44 -44 46 20 Q32 30 16 22 C14 -4 -14 -4 -16 22 Q-32 30 -46 20Z',
    {
      color: sampleItem(['#ffcb45', '#ffd65e', '#fcbf35']),
      shadeColor: '#e58f14',
      bevel: 7,
      elevation: 4,
      gloss: 0.6,
    },
    positionShape(31, 20, fillPath(createEllipse(9, 4), '#c9780f')),
  );

export const drawMacAndCheese = () =>
  drawBowl(RIM_COLORS.teal, [
    drawSauce(createBlob(392, 392, 0.02, 24), '#f7b428'),
    scatterShapes(150, [0, 0, 350], () => positionShape(0, 0, drawMacaroni(), 0, 1.25)),
    scatterFlakes(240, [0, -20, 220], ['#b9681c', '#d68c30', '#e9ac4c'], 5),
    scatterHerbs(40, [0, -20, 250]),
  ]);

const drawPotatoSwirl = (radius: number) =>
  drawSolid(
    createBlob(radius, radius, 0.04, 34),
    { color: '#fff0bf', shadeColor: '#e0b660', bevel: 20, elevation: 6, texture: [52, 0.3, 22] },
    arrangeInRing(7, radius - 48, () => [
      strokeBlurredPath('M-90 34 Q0 -34 100 -6', '#d9ac52', 13, 0.6),
      strokeBlurredPath('M-90 20 Q0 -48 100 -20', '#fffdf0', 13, 0.9),
    ]),
  );

export const drawMashedPotatoes = () =>
  drawBowl(
    RIM_COLORS.navy,
    [
      [365, 290, 215].map((radius, index) =>
        positionShape(0, index * -14, drawPotatoSwirl(radius), index * 25),
      ),
      positionShape(
        0,
        -30,
        drawSolid(createLobedCircle(158, 0.06), {
          color: '#c07a30',
          bevel: 12,
          elevation: 0,
          gloss: 0.7,
          texture: [80, 0.15],
        }),
      ),
      positionShape(-5, -40, drawButterPat(), 18, 1.2),
      scatterHerbs(46, [0, -20, 270]),
      scatterPepper(60, [0, 0, 290]),
    ],
    LIGHT_BLUE_COLOR,
  );

export const drawBeans = () =>
  drawBowl(RIM_COLORS.mustard, [
    drawSauce(createBlob(396, 396, 0.015, 24), '#96481f'),
    scatterShapes(165, [0, 0, 360], () =>
      positionShape(0, 0, drawBean(['#c46c3c', '#d68c56', '#ad5028']), 0, 1.6),
    ),
    scatterShreddedCheese(70, [0, -40, 135]),
    scatterPicoDeGallo(20, [0, -40, 75]),
    arrangeInRow(3, [130, -190, 0, 1.5], [215, -80, 60], () => drawChiliSlice()),
    positionShape(-80, -120, drawCilantroSprig(), 0, 1.5),
    positionShape(-260, -110, drawCitrusWedge(LIME), 110, 1.1),
  ]);

const drawPotatoChunk = () =>
  drawSolid(
    createBox(104, 88, 26, 13),
    {
      color: sampleItem(['#fdeaa8', '#fff2c4', '#fbe294']),
      shadeColor: '#dcb45c',
      bevel: 11,
      gloss: 0.3,
      texture: [44, 0.2, 5],
      mottle: ['#fffbe6', 40, 0.5],
    },
    sampleItem(['', strokeBlurredPath('M-60 34 Q0 42 60 28', '#bd4630', 32)]),
  );

export const drawPotatoSalad = () =>
  drawBowl(
    RIM_COLORS.navy,
    [
      drawSauce(createLobedCircle(365, 0.03), '#f6e4ac'),
      scatterShapes(56, [0, 0, 325], drawPotatoChunk),
      scatterShapes(46, [0, 0, 325], () => drawCube(25, ['#8cc84b', '#a9d665', '#a8488f'])),
      arrangeInRow(3, [20, -230, 0], [225, -50, 75], drawBoiledEggHalf),
      scatterFlakes(190, [0, -20, 240], ['#d4481c'], 2.6),
      scatterHerbs(50, [0, 0, 310]),
    ],
    LIGHT_BLUE_COLOR,
  );

const drawEloteCob = (): Shape => [
  drawStrand('M-345 0 L0 0', '#dcb273', 22),
  positionShape(30, 0, [
    scaleShape(1.7, 1.3, drawCornCob()),
    scatterCharSpots(12, [0, 0, 220, 70], 9),
    drawDrizzle(420, 85),
    scatterGratedCheese(130, [0, 0, 215, 46]),
    scatterChiliFlakes(56, [0, 0, 215, 52]),
    scatterHerbs(24, [0, 0, 210, 55]),
  ]),
];

export const drawElote = (): Shape => [
  drawPlate(RIM_COLORS.terracotta, SLATE_COLOR),
  arrangeInRow(3, [-90, -175, -32], [105, 145, -32], drawEloteCob),
  positionShape(175, 290, drawCitrusWedge(LIME), -30, 0.9),
  positionShape(-200, -255, drawCilantroSprig(), -50, 1.1),
];
