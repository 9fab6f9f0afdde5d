import { drawDrumstick } from '../ingredients/friedFoods';
import {
  drawCitrusWedge,
  LEMON,
  scatterFlakes,
  scatterHerbs,
  scatterPepper,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawGrillMarks, drawSteakSlice, SPICED_CHICKEN } from '../ingredients/proteins';
import {
  drawAsparagusSpear,
  drawCornCob,
  drawLettuceLeaf,
  drawRedOnionSlice,
  drawTomatoSlice,
} from '../ingredients/saladVegetables';
import { drawButterPat, drawRice } from '../ingredients/starches';
import { drawDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import {
  arrangeAtPoses,
  arrangeInRow,
  createBlob,
  createBox,
  createPolygon,
  drawSolid,
  drawStrand,
  positionShape,
  sampleRange,
  scatterShapes,
  strokeBlurredPath,
  type Shape,
} from '../primitives';

const drawRoastPotato = () =>
  drawSolid(createBlob(54, 43, 0.08), {
    color: '#f9d06a',
    shadeColor: '#a85c18',
    bevel: 10,
    gloss: 0.4,
    texture: [26, 0.25],
    mottle: ['#d98a28', 40, 0.5],
  });

const drawRosemarySprig = (): Shape => [
  drawStrand('M0 100 L0 -90', '#6b7a34', 6),
  arrangeInRow(9, [0, 80, 0], [0, -90, 0], () =>
    [-1, 1].map((side) =>
      drawStrand(`M0 0 Q${side * 18} -10 ${side * sampleRange(20, 32)} -34`, '#4c8f3e', 8),
    ),
  ),
];

const drawRib = (): Shape => [
  drawSolid(createBox(34, 440, 16, 3), { color: '#f3dfb8', bevel: 7 }),
  drawSolid(createBox(98, 350, 34, 7), {
    color: '#a63c18',
    shadeColor: '#4d1406',
    bevel: 17,
    gloss: 0.75,
    texture: [34, 0.5, 8],
    mottle: ['#5a1a08', 36, 0.45],
  }),
];

export const drawRibs = (): Shape => [
  drawPlate(RIM_COLORS.terracotta),
  positionShape(-40, 280, drawCornCob(), -4),
  drawDipCup(245, 195, 100, '#7d2410'),
  positionShape(
    -15,
    -80,
    [
      arrangeInRow(7, [275, 20, 7, 0.98], [-270, 20, -7], drawRib),
      scatterHerbs(36, [0, 15, 280, 140]),
      scatterSesame(30, [0, 15, 280, 140]),
    ],
    -16,
  ),
];

export const drawGrilledPlate = (): Shape => [
  drawPlate(RIM_COLORS.charcoal),
  positionShape(165, 215, drawCornCob(), -32, 1.12),
  scatterShapes(11, [-160, 205, 130, 105], drawRoastPotato),
  scatterHerbs(26, [-190, 205, 130, 100]),
  positionShape(
    -10,
    -95,
    [
      arrangeInRow(5, [300, 30, 20, 1.15], [70, 0, 4], drawSteakSlice),
      drawSolid(
        'M40 -160 C-80 -210 -320 -190 -335 -30 C-345 110 -220 130 -130 150 Q-30 180 36 150 Q56 0 40 -160Z',
        {
          color: '#a85628',
          shadeColor: '#4d1e0a',
          bevel: 18,
          gloss: 0.45,
          texture: [30, 0.4, 6],
          mottle: ['#753212', 40, 0.5],
        },
        positionShape(-140, 0, [
          drawGrillMarks(7, 66, 17, '#33140a'),
          positionShape(0, 0, drawGrillMarks(7, 66, 11, '#33140a'), 85),
        ]),
      ),
      positionShape(-140, -30, [drawButterPat(), scatterHerbs(12, [0, 0, 30])], 20, 0.8),
      scatterFlakes(44, [0, 0, 290, 120], ['#fffaf0', '#33241b'], 3.2),
    ],
    -10,
  ),
  positionShape(30, 105, drawRosemarySprig(), 75, 1.15),
  arrangeAtPoses(
    [
      [60, -325, 0],
      [150, -305, 40],
    ],
    () => drawTomatoSlice(),
  ),
];

export const drawSalmon = (): Shape => [
  drawPlate(RIM_COLORS.blue),
  drawRice([150, 205, 170, 140]),
  scatterHerbs(24, [150, 205, 150, 120]),
  arrangeInRow(6, [-130, -245, 58, 1.05], [-30, -110, 68], drawAsparagusSpear),
  positionShape(
    -10,
    5,
    [
      drawSolid(
        createPolygon(
          [
            [-310, -105],
            [40, -140],
            [320, -80],
            [315, 85],
            [-300, 135],
          ],
          60,
        ),
        {
          color: '#f98a4c',
          shadeColor: '#bf4a18',
          bevel: 17,
          elevation: 13,
          gloss: 0.5,
          texture: [40, 0.22, 5],
          mottle: ['#d9601f', 70, 0.45],
        },
        [
          arrangeInRow(13, [-310, 0, 0], [300, 0, 0], () =>
            strokeBlurredPath('M44 -140 Q30 -50 -14 0 Q30 50 44 140', '#ffdcc0', 6, 0.85),
          ),
          drawGrillMarks(5, 108, 17, '#7d2e0e'),
        ],
      ),
      scatterPepper(60, [0, 0, 270, 95]),
      scatterHerbs(26, [0, 0, 260, 90]),
    ],
    -24,
  ),
  arrangeAtPoses(
    [
      [-150, 265, 15],
      [170, -90, -40],
    ],
    () => drawCitrusWedge(LEMON),
  ),
];

export const drawGrilledChicken = (): Shape => [
  drawPlate(RIM_COLORS.mustard),
  scatterShapes(20, [0, 0, 300], drawLettuceLeaf),
  arrangeAtPoses(
    [
      [-205, -85, -78, 1.1],
      [-10, -140, -62, 1.15],
      [-85, 160, -38, 1.15],
      [165, 75, -48, 1.15],
    ],
    () => [drawDrumstick(SPICED_CHICKEN), positionShape(-75, 0, drawGrillMarks(3, 44, 13))],
  ),
  scatterShapes(5, [90, 290, 75, 35], drawRedOnionSlice),
  scatterHerbs(44, [0, 0, 290]),
  arrangeAtPoses(
    [
      [215, -215, -130],
      [-295, 150, 65],
    ],
    () => drawCitrusWedge(LEMON),
  ),
];
