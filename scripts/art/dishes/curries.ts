import { drawBoiledEggHalf } from '../ingredients/eggs';
import { drawDrumstick } from '../ingredients/friedFoods';
import {
  drawBasilCluster,
  drawChiliSlice,
  drawCilantroSprig,
  drawCitrusWedge,
  LEMON,
  scatterFlakes,
  scatterHerbs,
} from '../ingredients/garnishes';
import { drawSimmeredChunk } from '../ingredients/proteins';
import { drawBellPepperStrip, drawSnowPea } from '../ingredients/saladVegetables';
import { drawRice, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { drawBowl, drawDipCup, drawPlate, RIM_COLORS, SLATE_COLOR } from '../ingredients/tableware';
import { drawCube, drawPea } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  createBlob,
  createSpiral,
  createWave,
  drawSolid,
  drawStrand,
  fillBlurredPath,
  positionShape,
  scatterShapes,
  strokeBlurredPath,
  type Shape,
} from '../primitives';

const drawCurrySauce = (color: string, oilColor: string) =>
  drawSolid(createBlob(396, 396, 0.01, 24), {
    color,
    bevel: 14,
    elevation: 0,
    gloss: 0.25,
    texture: [90, 0.14],
    mottle: [oilColor, 70, 0.42],
  });

const drawNaanPiece = (): Shape => [
  drawSolid(
    'M-270 0 C-280 -170 -60 -180 90 -120 C200 -80 300 -40 290 10 C270 70 150 110 40 140 C-110 180 -262 150 -270 0Z',
    {
      ...FLATBREAD,
      color: '#fae0a4',
      bevel: 18,
      elevation: 13,
      gloss: 0.35,
      texture: [80, 0.5, 12],
      mottle: ['#e8a844', 60, 0.5],
    },
    scatterCharSpots(22, [-10, 0, 240, 125], 18),
  ),
  scatterShapes(14, [-20, 0, 190, 100], () => drawCube(13, ['#fff6d6'])),
  scatterHerbs(50, [-20, 0, 210, 110]),
];

const drawRiceSide = () => positionShape(0, 0, drawRice([-258, 0, 130, 225]), -22);

export const drawGreenCurry = () =>
  drawBowl(
    RIM_COLORS.terracotta,
    [
      drawCurrySauce('#cdd374', '#a3b842'),
      strokeBlurredPath(createSpiral(350, 2.2), '#f7f8dc', 16, 0.6),
      drawRiceSide(),
      scatterShapes(9, [95, -20, 220, 290], drawSnowPea),
      scatterShapes(17, [95, -20, 225, 300], () =>
        positionShape(0, 0, drawSimmeredChunk('#f6dfa0'), 0, 1.25),
      ),
      scatterShapes(7, [80, -50, 240, 270], () => drawBellPepperStrip(['#e5341f'])),
      scatterShapes(16, [70, -40, 270, 310], drawPea),
      positionShape(55, -70, drawBasilCluster(), 15, 1.2),
      arrangeAtPoses(
        [
          [-215, -190, 0, 1.2],
          [-150, -265, 40, 1.2],
          [90, 290, 0, 1.2],
        ],
        () => drawChiliSlice('#e02d1b'),
      ),
    ],
    '#5a4a40',
  );

export const drawCurry = () =>
  drawBowl(
    '#b9772f',
    [
      drawCurrySauce('#df5c18', '#bd3a0c'),
      drawRiceSide(),
      scatterShapes(19, [70, -65, 255, 255], () => positionShape(0, 0, drawSimmeredChunk('#f08a30'), 0, 1.3)),
      positionShape(70, -70, drawStrand(createWave(330, 170, 9), '#fff3dc', 10), 35),
      scatterHerbs(50, [70, -40, 270]),
      positionShape(70, -75, drawCilantroSprig(), 15, 1.3),
      positionShape(75, 275, drawNaanPiece(), -20, 0.72),
    ],
    '#e0ac62',
  );

export const drawBiryani = () =>
  drawBowl(
    '#b9772f',
    [
      drawRice([0, 0, 385], ['#f6c552', '#fff6dc', '#fbd978', '#f29a26', '#fffbf0']),
      scatterFlakes(70, [0, 0, 330], ['#a8561c', '#c97a28'], 9),
      arrangeAtPoses(
        [
          [-275, 40, 20, 1.15],
          [-170, 225, 70, 1.15],
          [30, 290, 0, 1.15],
          [285, -95, 40],
          [-245, -175, 100],
        ],
        () => drawSimmeredChunk('#dc7a2c'),
      ),
      arrangeAtPoses(
        [
          [-75, -150, -52, 0.95],
          [85, -55, -42, 1],
        ],
        () =>
          drawDrumstick({
            color: '#dc6a22',
            bevel: 22,
            elevation: 13,
            gloss: 0.45,
            texture: [28, 0.5, 8],
            mottle: ['#7a2a0c', 34, 0.42],
          }),
      ),
      arrangeAtPoses(
        [
          [245, 105, 60, 0.9],
          [155, 195, 110, 0.9],
        ],
        drawBoiledEggHalf,
      ),
      scatterHerbs(56, [0, 0, 330]),
      positionShape(-125, 70, drawCilantroSprig(), -40, 1.4),
      positionShape(-20, 130, drawCitrusWedge(LEMON), -15),
    ],
    '#9c6230',
  );

export const drawNaan = (): Shape => [
  drawPlate(RIM_COLORS.terracotta, SLATE_COLOR),
  arrangeAtPoses(
    [
      [30, 175, 170, 1.08],
      [-95, -70, -58, 1.1],
      [110, -45, -62, 1.08],
    ],
    drawNaanPiece,
  ),
  positionShape(30, 70, drawCilantroSprig(), 0, 1.3),
];

const drawSamosaPiece = () =>
  drawSolid(
    'M-18 -160 Q0 -184 18 -160 Q110 -40 160 84 Q168 112 138 116 Q0 140 -138 116 Q-168 112 -160 84 Q-110 -40 -18 -160Z',
    {
      color: '#f0b552',
      shadeColor: '#ac5c16',
      bevel: 20,
      elevation: 13,
      gloss: 0.2,
      texture: [15, 0.28, 3],
      mottle: ['#d58528', 60, 0.5],
    },
    [
      fillBlurredPath('M0 -175 L170 110 L10 30Z', '#b5651a', 6, 0.42),
      fillBlurredPath('M-165 115 L10 30 L170 115 L0 150Z', '#c9771f', 6, 0.35),
      strokeBlurredPath('M0 -165 L8 28 L-150 104', '#fde3a0', 10, 0.8),
      arrangeInRow(13, [-130, 112, 10], [130, 112, -10], () =>
        strokeBlurredPath('M0 -10 L0 20', '#9c5012', 5, 0.6),
      ),
      scatterFlakes(22, [0, 20, 100], ['#6b3a14'], 3),
    ],
  );

export const drawSamosa = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  arrangeAtPoses(
    [
      [-215, -5, -32],
      [215, -5, 32],
      [0, -215, 4],
      [0, 50, -6],
    ],
    drawSamosaPiece,
  ),
  drawDipCup(-125, 280, 100, '#5fa534', scatterHerbs(14, [0, 0, 50])),
  drawDipCup(125, 280, 100, '#86300f'),
  arrangeAtPoses(
    [
      [-195, -235, -40, 1.4],
      [195, -235, 40, 1.4],
    ],
    drawCilantroSprig,
  ),
];
