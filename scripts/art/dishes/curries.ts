import { drawDrumstick } from '../ingredients/friedFoods';
import {
  drawBasilCluster,
  drawBasilLeaf,
  drawChiliSlice,
  drawCilantroCluster,
  drawCilantroLeaf,
  scatterFlakes,
  scatterHerbs,
} from '../ingredients/garnishes';
import { drawBoiledEggHalf, drawGrilledChunk, drawSimmeredChunk } from '../ingredients/proteins';
import { drawBellPepperStrip, drawRedOnionSlice, drawSnowPea } from '../ingredients/saladVegetables';
import { drawRice, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { drawBowl, drawDipCup, drawPlate, RIM_COLORS, SLATE_COLOR } from '../ingredients/tableware';
import { drawCube, drawPea, drawShred } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  clipShape,
  createBlob,
  createEllipse,
  createSpiral,
  drawSolid,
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
    gloss: 0.45,
    texture: [60, 0.25],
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

export const drawGreenCurry = () =>
  drawBowl(RIM_COLORS.charcoal, [
    drawCurrySauce('#c9d67c', '#9dba48'),
    strokeBlurredPath(createSpiral(350, 2.2), '#f7f8dc', 16, 0.7),
    scatterShapes(8, [0, 0, 310], drawSnowPea),
    scatterShapes(17, [0, 0, 305], () => drawSimmeredChunk('#f3e8b4')),
    scatterShapes(8, [0, 0, 290], () => drawBellPepperStrip(['#e5341f'])),
    scatterShapes(26, [0, 0, 345], drawPea),
    scatterShapes(6, [0, 0, 310], drawBasilLeaf),
    positionShape(0, -40, drawBasilCluster(), 0, 1.2),
    scatterShapes(5, [0, -40, 170], () => drawChiliSlice('#e02d1b')),
  ]);

export const drawCurry = () =>
  drawBowl('#b9772f', [
    drawCurrySauce('#e56a20', '#c9440f'),
    clipShape(createEllipse(410), drawRice([-235, 130, 190, 240])),
    scatterShapes(19, [85, -50, 235, 265], () => drawSimmeredChunk('#e9772a')),
    positionShape(75, -60, strokeBlurredPath(createSpiral(175, 2.2), '#fff3dc', 12, 0.95)),
    scatterHerbs(50, [70, -40, 260]),
    positionShape(75, -65, drawCilantroCluster(), 0, 1.4),
    positionShape(20, 290, drawNaanPiece(), -12, 0.68),
  ]);

export const drawBiryani = () =>
  drawBowl(
    '#b9772f',
    [
      drawRice([0, 0, 378], ['#f6c552', '#fff6dc', '#fbd978', '#f29a26', '#fffbf0']),
      scatterShapes(8, [0, 20, 300], () => drawGrilledChunk('#cf6a26')),
      scatterShapes(60, [0, 0, 320], () => drawShred(48, 7, ['#8a4216', '#a85a1e'])),
      arrangeAtPoses(
        [
          [-85, -110, -125, 0.8],
          [85, -50, -45, 0.85],
        ],
        () =>
          drawDrumstick({
            color: '#d4621f',
            bevel: 22,
            elevation: 13,
            gloss: 0.45,
            texture: [28, 0.5, 8],
            mottle: ['#7a2a0c', 34, 0.42],
          }),
      ),
      arrangeAtPoses(
        [
          [-180, 130, -40, 0.9],
          [190, 170, 30, 0.9],
        ],
        drawBoiledEggHalf,
      ),
      scatterShapes(3, [0, 170, 70], drawRedOnionSlice),
      scatterShapes(12, [0, 0, 320], drawCilantroLeaf),
    ],
    '#e9bd78',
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
  positionShape(30, 70, drawCilantroCluster(), 0, 1.3),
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
    drawCilantroCluster,
  ),
];
