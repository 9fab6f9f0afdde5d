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
import { drawSimmeredPaneerCube } from '../ingredients/proteinPieces';
import { drawSimmeredChunk, SPICED_CHICKEN } from '../ingredients/proteins';
import { drawBellPepperStrip, drawCarrotSlice, drawSnowPea } from '../ingredients/saladVegetables';
import { drawRice, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { drawBowl, drawPlate, RIM_COLORS, SLATE_COLOR } from '../ingredients/tableware';
import {
  drawBroccoli,
  drawCauliflower,
  drawChickpea,
  drawCube,
  drawPea,
  drawShred,
} from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  createBlob,
  createSpiral,
  createWave,
  drawSolid,
  drawStrand,
  positionShape,
  sampleItem,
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

const drawCoconutCurry = (sauce: Shape, drawPiece: () => Shape) =>
  drawBowl(
    RIM_COLORS.terracotta,
    [
      sauce,
      strokeBlurredPath(createSpiral(350, 2.2), '#f7f8dc', 16, 0.6),
      drawRiceSide(),
      scatterShapes(9, [95, -20, 220, 290], drawSnowPea),
      scatterShapes(17, [95, -20, 225, 300], () => positionShape(0, 0, drawPiece(), 0, 1.25)),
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

export const drawGreenCurry = (drawPiece: () => Shape = () => drawSimmeredChunk('#f6dfa0')) =>
  drawCoconutCurry(drawCurrySauce('#cdd374', '#a3b842'), drawPiece);

export const drawVegetableCurry = () =>
  drawCoconutCurry(drawCurrySauce('#eda428', '#d9741a'), () =>
    sampleItem([
      drawCarrotSlice,
      drawBroccoli,
      drawCauliflower,
      drawCauliflower,
      () => drawCube(62, ['#fbd968']),
    ])(),
  );

const drawCurryWithNaan = (sauce: Shape, pieceCount: number, drawPiece: () => Shape) =>
  drawBowl(
    '#b9772f',
    [
      sauce,
      drawRiceSide(),
      scatterShapes(pieceCount, [70, -65, 255, 255], () => positionShape(0, 0, drawPiece(), 0, 1.3)),
      positionShape(70, -70, drawStrand(createWave(330, 170, 9), '#fff3dc', 10), 35),
      scatterHerbs(50, [70, -40, 270]),
      positionShape(70, -75, drawCilantroSprig(), 15, 1.3),
      positionShape(75, 275, drawNaanPiece(), -20, 0.72),
    ],
    '#e0ac62',
  );

const drawMasalaSauce = () => drawCurrySauce('#df5c18', '#bd3a0c');

export const drawCurry = () => drawCurryWithNaan(drawMasalaSauce(), 19, () => drawSimmeredChunk('#f08a30'));

export const drawPaneerCurry = () =>
  drawCurryWithNaan(drawMasalaSauce(), 12, () => drawSimmeredPaneerCube('#e8701c'));

export const drawSaag = () =>
  drawCurryWithNaan(
    [
      drawCurrySauce('#5c8f2c', '#3d7020'),
      scatterFlakes(380, [0, 0, 365], ['#2c5c1a', '#78a83a', '#3a7022'], 9),
    ],
    11,
    () => drawSimmeredPaneerCube('#5c8f2c'),
  );

export const drawDal = () =>
  drawCurryWithNaan(
    [
      drawCurrySauce('#c4681e', '#9c4414'),
      scatterShapes(620, [0, 0, 372], () => drawShred(7, 21, ['#e0a040', '#c9802c', '#8a4420', '#eab458'])),
    ],
    34,
    drawChickpea,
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
        () => drawDrumstick(SPICED_CHICKEN),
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
