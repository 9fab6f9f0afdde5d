import { COOKED_EGG } from '../ingredients/eggs';
import {
  drawChiliSlice,
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterHerbs,
  scatterPepper,
  scatterScallions,
} from '../ingredients/garnishes';
import { drawPlainTofuCube } from '../ingredients/proteinPieces';
import { drawSimmeredChunk } from '../ingredients/proteins';
import { drawCarrotSlice, drawLettuceLeaf, drawMushroomSlice } from '../ingredients/saladVegetables';
import { drawSoupBowl } from '../ingredients/sauces';
import { RIM_COLORS } from '../ingredients/tableware';
import { drawCornKernel, drawCube } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  createBlob,
  createEllipse,
  drawSolid,
  positionShape,
  sampleItem,
  sampleOffset,
  scaleShape,
  scatterShapes,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';

function drawWonton(): Shape {
  const material: Material = {
    color: '#fff0c6',
    shadeColor: '#dfa84c',
    bevel: 10,
    elevation: 5,
    gloss: 0.5,
    texture: [52, 0.3, 14],
  };
  return [
    drawSolid('M-104 22 Q-60 -30 -14 -98 Q0 -112 14 -98 Q60 -30 104 22 Q0 60 -104 22Z', material),
    positionShape(
      0,
      6,
      drawSolid(createBlob(58, 48, 0.08), { ...material, color: '#fbe0ac', bevel: 15, elevation: 2 }),
    ),
    [-1, 1].map((side) =>
      scaleShape(
        side,
        1,
        drawSolid('M-104 14 Q-84 0 -62 22 Q-30 52 22 46 Q34 70 14 88 C-50 92 -100 64 -104 14Z', {
          ...material,
          bevel: 7,
          elevation: 3,
        }),
      ),
    ),
  ];
}

const drawSoupSpoon = (brothColor: string): Shape => [
  drawSolid(
    'M-24 -250 Q0 -276 24 -250 L30 -90 C96 -30 84 104 0 104 C-84 104 -96 -30 -30 -90Z',
    { color: '#ffffff', shadeColor: '#b9c2cf', bevel: 8, elevation: 10 },
    strokePath('M0 -236 L0 -110', RIM_COLORS.navy, 9),
  ),
  positionShape(
    0,
    18,
    drawSolid(createEllipse(54, 68), { color: brothColor, bevel: 9, elevation: 0, gloss: 0.6 }),
  ),
];

export const drawClearSoup = () =>
  drawSoupBowl(
    RIM_COLORS.navy,
    '#e6a63c',
    [
      scatterShapes(14, [0, 0, 345], () => positionShape(0, 0, drawLettuceLeaf(['#3f8f2f']), 0, 0.6)),
      scatterShapes(26, [0, 0, 360], () => drawCube(46, ['#fffaea'])),
    ],
    [
      arrangeInRing(4, 190, () => positionShape(90, 0, drawLettuceLeaf(['#3f9433']), sampleOffset(90), 0.8)),
      scatterShapes(11, [0, 0, 320], drawCarrotSlice),
      arrangeAtPoses(
        [
          [-215, -110, -40, 1.1],
          [-15, -235, 15, 1.1],
          [-175, 165, -100, 1.1],
          [70, 235, 150, 1.1],
          [0, 0, 25, 1.1],
        ],
        drawWonton,
      ),
      scatterScallions(30, [0, 0, 335]),
      positionShape(245, 10, drawSoupSpoon('#eeb650'), 10),
    ],
  );

export const drawRedSoup = () =>
  drawSoupBowl(
    RIM_COLORS.teal,
    '#d9481a',
    scatterShapes(80, [0, 0, 365], () => drawCube(46, ['#f0603a', '#f9d9a8', '#a82410', '#ffb83c'])),
    [
      scatterShapes(22, [0, 0, 350], () => drawCube(42, ['#e8402a', '#f25a38'])),
      scatterShapes(24, [0, 0, 345], drawCornKernel),
      scatterShapes(13, [-30, 0, 300], () => drawSimmeredChunk('#f8c88c')),
      arrangeInRing(5, 270, () =>
        positionShape(sampleOffset(50), sampleOffset(40), drawChiliSlice(), 0, 1.25),
      ),
      scatterHerbs(50, [0, 0, 340]),
      positionShape(-205, -205, drawCitrusWedge(LIME), 135, 1.15),
      positionShape(-20, -50, drawCilantroSprig(), -15, 1.7),
      positionShape(245, 10, drawSoupSpoon('#e2541e'), 10),
    ],
  );

export const drawTofuSoup = () =>
  drawSoupBowl(
    RIM_COLORS.red,
    '#d9a552',
    scatterShapes(20, [0, 0, 350], drawPlainTofuCube),
    [
      scatterShapes(12, [0, 0, 325], () =>
        positionShape(0, 0, drawLettuceLeaf(['#2c5c2a', '#38702f']), 0, 0.58),
      ),
      scatterShapes(6, [-20, 0, 320], drawMushroomSlice),
      scatterShapes(12, [-40, 0, 265, 300], drawPlainTofuCube),
      scatterScallions(36, [0, 0, 325]),
      positionShape(245, 10, drawSoupSpoon('#e2b262'), 10),
    ],
    '#3a3331',
  );

const drawEggRibbon = () =>
  drawSolid(`M-95 0 Q-30 ${sampleOffset(30) - 60} 95 0 Q-10 -8 -95 12Z`, {
    ...COOKED_EGG,
    color: sampleItem(['#fff6cf', '#ffe885']),
    shadeColor: '#f2c040',
    elevation: 2,
    texture: [30, 0.2, 24],
  });

export const drawEggDropSoup = () =>
  drawSoupBowl(RIM_COLORS.navy, '#f0b02c', scatterShapes(44, [0, 0, 350], drawEggRibbon), [
    [300, 215, 130, 55].map((radius) =>
      arrangeInRing(Math.round(radius / 26), radius, () =>
        positionShape(0, sampleOffset(22), drawEggRibbon(), sampleOffset(22) + 12),
      ),
    ),
    scatterScallions(30, [-20, 0, 220]),
    scatterPepper(40, [0, 0, 280]),
    positionShape(245, 10, drawSoupSpoon('#f6c242'), 10),
  ]);
