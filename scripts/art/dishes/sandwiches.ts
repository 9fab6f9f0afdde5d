import { drawChiliSlice, drawCilantroLeaf } from '../ingredients/garnishes';
import { drawFriedTofuCube } from '../ingredients/proteinPieces';
import { drawBeefStrip, drawGrillMarks } from '../ingredients/proteins';
import { drawBellPepperStrip, drawTomatoSlice } from '../ingredients/saladVegetables';
import { drawFillingEdge, stackLayers, type Layer } from '../ingredients/sandwichLayers';
import { BREAD_CRUST } from '../ingredients/starches';
import { drawCheckeredNapkin, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawCube, drawCucumberSlice, drawShred } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  createBlob,
  createBox,
  createPolygon,
  createWave,
  drawSolid,
  drawStrand,
  positionShape,
  scaleShape,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Shape,
} from '../primitives';

const drawDeliLayers = (): Layer[] => [
  [152, drawFillingEdge(510, 26, '#f0a196', 11)],
  [130, drawFillingEdge(510, 24, '#f8cdb6', 12)],
  [108, drawFillingEdge(520, 20, '#ffc42b', 4)],
  [
    82,
    arrangeInRow(3, [-170, 0, 0], [170, 0, 0], () =>
      drawSolid(createBox(172, 32, 14), { color: '#e63a22', bevel: 6, gloss: 0.6 }),
    ),
  ],
  [54, drawFillingEdge(530, 28, '#72bd3a', 17)],
];

export const drawMeltedCheeseLayers = (): Layer[] => [
  [
    150,
    drawSolid(createBox(536, 70, 16, 2), { color: '#fcebc2', bevel: 4, elevation: 0, texture: [13, 0.3] }),
  ],
  [
    30,
    drawSolid(
      `M-262 0 L262 0 Q286 60 256 96 Q206 84 196 110 C196 170 146 170 146 112 Q100 80 40 106 C44 200 -22 200 -20 110
      Q-80 82 -140 104 C-138 156 -190 156 -190 104 Q-290 110 -262 0Z`,
      { color: '#ffb81f', shadeColor: '#e8860c', bevel: 11, gloss: 0.7, mottle: ['#ffdc6a', 60, 0.5] },
    ),
  ],
];

function drawSandwichHalf(drawFillingLayers: () => Layer[]): Shape {
  const drawBreadEdge = () =>
    drawSolid(createBox(540, 46, 16, 2), {
      color: '#fcebc2',
      shadeColor: '#c98434',
      bevel: 7,
      elevation: 7,
      texture: [13, 0.3],
    });
  return [
    positionShape(0, 105, drawSolid(createBox(510, 190, 20), { color: '#b8703a', bevel: 6, elevation: 16 })),
    stackLayers([[190, drawBreadEdge()], ...drawFillingLayers(), [18, drawBreadEdge()]]),
    drawSolid(
      createPolygon(
        [
          [-296, 2],
          [0, -215],
          [296, 2],
        ],
        34,
      ),
      {
        color: '#f2c470',
        shadeColor: '#a85a1a',
        bevel: 10,
        elevation: 0,
        texture: [12, 0.35, 3],
        mottle: ['#d88f38', 60, 0.6],
      },
      [
        positionShape(0, -90, drawGrillMarks(7, 66, 16, '#a95a1c')),
        strokePath('M-290 0 L0 -211 L290 0', '#b96a24', 26),
      ],
    ),
  ];
}

export const drawSandwich = (drawFillingLayers = drawDeliLayers): Shape => [
  drawPlate(RIM_COLORS.blue),
  scatterShapes(13, [-235, 170, 70, 90], () =>
    drawSolid(createBlob(62, 48, 0.1), {
      color: '#fbdc80',
      bevel: 7,
      texture: [60, 0.4],
      mottle: ['#e9ad42', 40, 0.4],
    }),
  ),
  arrangeAtPoses(
    [
      [-62, -175, -20, 0.98],
      [62, 58, 12, 0.98],
    ],
    () => drawSandwichHalf(drawFillingLayers),
  ),
  arrangeInRow(3, [255, -215, 0, 0.85], [315, -105, 0], drawCucumberSlice),
];

const drawSubRoll = (filling: Shape): Shape => [
  drawSolid('M-370 20 L370 20 C400 130 330 150 250 150 L-250 150 C-330 150 -400 130 -370 20Z', {
    ...BREAD_CRUST,
    bevel: 18,
    elevation: 14,
  }),
  filling,
  drawSolid(
    'M-378 -44 C-390 -160 -280 -172 0 -172 C280 -172 390 -160 378 -44 C360 -14 -360 -14 -378 -44Z',
    { ...BREAD_CRUST, bevel: 18 },
    [
      strokeBlurredPath('M-378 -40 C-340 -14 340 -14 378 -40', '#fde3a4', 30),
      arrangeInRow(4, [-240, -108, -28], [240, -108, -28], () =>
        drawSolid('M-78 0 Q0 -36 78 0 Q0 30 -78 0Z', {
          color: '#fde8b4',
          bevel: 5,
          elevation: 2,
          texture: [10, 0.3, 3],
        }),
      ),
    ],
  ),
];

const drawSteakFilling = (): Shape => [
  positionShape(0, 78, drawFillingEdge(730, 34, '#72bd3a', 19)),
  arrangeInRow(6, [-290, 26, 0], [290, 26, 90], () => drawTomatoSlice(58)),
  [28, -8].map((y) => arrangeInRow(10, [-320, y, -20], [320, y, -30], () => drawBeefStrip('#a2562a'))),
  positionShape(0, -14, drawFillingEdge(680, 38, '#ffd766', 14)),
  arrangeInRow(5, [-280, 6, 170, 0.7], [280, 6, 200], () => drawBellPepperStrip(['#48a032', '#f7e6c0'])),
];

export const drawBanhMiFilling = (): Shape => [
  arrangeInRow(7, [-300, 42, 0], [300, 42, 90], drawCucumberSlice),
  arrangeInRow(8, [-315, 8, -8], [315, 8, 12], drawFriedTofuCube),
  scatterShapes(46, [0, -12, 320, 18], () => drawShred(100, 11, ['#f67d1f', '#ff9a38', '#fffbea']), 35),
  arrangeInRow(6, [-310, 0, 200, 1.3], [310, 0, 160], drawCilantroLeaf),
  arrangeInRow(3, [-245, 22, 0], [245, 22, 0], () => drawChiliSlice('#e02d1b')),
];

export const drawSub = (drawFilling = drawSteakFilling): Shape => [
  drawPlate(RIM_COLORS.sage),
  drawCheckeredNapkin('#5c9e62', 20),
  positionShape(0, -10, scaleShape(1, 1.18, drawSubRoll(drawFilling())), -24, 1),
];

const drawHotDogInBun = (): Shape => [
  drawSolid(createBox(560, 170, 80), { color: '#fbe6b6', bevel: 10, elevation: 14 }),
  [-72, 72].map((y) =>
    positionShape(
      0,
      y,
      drawSolid(
        createBox(580, 104, 70),
        { ...BREAD_CRUST, bevel: 17 },
        strokeBlurredPath(`M-270 ${-y * 0.55} L270 ${-y * 0.55}`, '#fdeabb', 44),
      ),
    ),
  ),
  drawSolid(
    createBox(680, 96, 60),
    { color: '#c44f2a', bevel: 19, gloss: 0.6 },
    arrangeInRow(9, [-280, 0, 0], [280, 0, 0], () =>
      strokeBlurredPath('M-12 30 L12 -30', '#5e1f0c', 10, 0.6),
    ),
  ),
  [-46, 46].map((y) =>
    scatterShapes(24, [0, y, 255, 9], () => drawCube(20, ['#5fa22e', '#7fb83a', '#fcf6e6'])),
  ),
  drawStrand(createWave(560, 44, 15), '#ffcb1f', 17),
];

export const drawHotDog = (): Shape => [
  drawPlate(RIM_COLORS.mustard),
  drawCheckeredNapkin('#dc4536', 12),
  arrangeInRow(2, [-58, -128, -25], [58, 122, -25], drawHotDogInBun),
];
