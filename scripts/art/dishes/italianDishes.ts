import {
  drawBasilCluster,
  drawBasilLeaf,
  drawSauce,
  scatterChiliFlakes,
  scatterFlakes,
  scatterGratedCheese,
  scatterHerbs,
  scatterPepper,
} from '../ingredients/garnishes';
import { drawChickenSlice } from '../ingredients/proteins';
import { drawTomatoSlice } from '../ingredients/saladVegetables';
import { BREAD_CRUST, drawNoodles, scatterCharSpots } from '../ingredients/starches';
import { drawCheckeredNapkin, drawDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawCube } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createEllipse,
  createPolygon,
  drawSolid,
  fillBlurredPath,
  positionShape,
  sampleOffset,
  scaleShape,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';

const MARINARA: Material = {
  color: '#d4381c',
  bevel: 10,
  elevation: 4,
  gloss: 0.5,
  texture: [26, 0.5, 14],
  mottle: ['#a82210', 26, 0.45],
};
const MELTED_CHEESE: Material = {
  color: '#ffe28c',
  shadeColor: '#eea030',
  bevel: 8,
  elevation: 3,
  gloss: 0.4,
  texture: [48, 0.25, 18],
  mottle: ['#f2a430', 42, 0.45],
};

function drawPizza(rimColor: string, toppings: Shape): Shape {
  const cuts = arrangeInRing(8, 0, () => [
    strokePath('M0 0 L0 -392', '#8f3510', 5, 0.7),
    strokePath('M4 -8 L4 -388', '#fff3c9', 2.5, 0.55),
  ]);
  return [
    drawPlate(rimColor),
    drawSolid(
      createBlob(398, 398, 0.014, 30),
      { ...BREAD_CRUST, color: '#f2bb62', bevel: 16, texture: [44, 0.3, 4] },
      [
        arrangeInRing(17, 374, () => scatterCharSpots(1, [0, 0, 8], 11)),
        strokeBlurredPath(createEllipse(346), '#9c4c14', 18, 0.7),
      ],
    ),
    drawSolid(createEllipse(344), { ...MARINARA, elevation: 0 }),
    drawSolid(createBlob(320, 320, 0.05, 40), MELTED_CHEESE, [
      scatterShapes(20, [0, 0, 300], () => fillBlurredPath(createBlob(22, 10, 0.5), '#dd4a1e', 4, 0.75)),
      scatterCharSpots(38, [0, 0, 300], 8),
    ]),
    positionShape(0, 0, cuts, 12),
    toppings,
  ];
}

const drawPepperoni = () =>
  drawSolid(
    createBlob(50, 50, 0.03),
    { color: '#d23c22', shadeColor: '#7f1a0c', bevel: 6, gloss: 0.5, texture: [20, 0.25] },
    [
      scatterFlakes(20, [0, 0, 40], ['#f29a6c', '#a02412'], 3.8),
      strokePath(createEllipse(49), '#9c2410', 7, 0.7),
    ],
  );

export const drawPepperoniPizza = () =>
  drawPizza(RIM_COLORS.charcoal, [
    arrangeInRing(12, 255, () => positionShape(sampleOffset(10), sampleOffset(16), drawPepperoni())),
    arrangeInRing(6, 130, () => positionShape(sampleOffset(10), sampleOffset(14), drawPepperoni())),
    drawPepperoni(),
    scatterFlakes(110, [0, 0, 310], ['#4c7a2a', '#3a6424'], 4),
  ]);

export const drawCheesePizza = () =>
  drawPizza(RIM_COLORS.red, [
    scatterShapes(10, [0, 0, 275], () =>
      drawSolid(
        createBlob(50, 44),
        { color: '#fffbe9', shadeColor: '#f3cf7c', bevel: 9, elevation: 2, gloss: 0.5 },
        scatterCharSpots(2, [0, 0, 30], 5),
      ),
    ),
    scatterShapes(8, [0, 0, 270], drawTomatoSlice),
    scatterShapes(9, [0, 0, 255], drawBasilLeaf),
    scatterChiliFlakes(40, [0, 0, 300]),
  ]);

const drawMeatball = (): Shape => [
  drawSolid(createBlob(68, 66, 0.05), {
    color: '#96502a',
    bevel: 20,
    gloss: 0.3,
    texture: [16, 0.6, 6],
    mottle: ['#632c12', 24, 0.45],
  }),
  positionShape(0, -16, drawSolid(createBlob(40, 30, 0.3), { ...MARINARA, bevel: 6, elevation: 2 })),
];

export const drawTomatoPasta = (): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawNoodles([0, 0, 350], ['#f6cb68', '#fad980', '#f2bb54'], 14),
  positionShape(0, -25, [
    drawSolid(createBlob(220, 210, 0.16, 20), MARINARA),
    scatterShapes(30, [0, 0, 210], () => drawCube(28, ['#e2452a', '#cc2f18'])),
    arrangeInRing(5, 135, drawMeatball),
    scatterGratedCheese(130, [0, 0, 180]),
    scatterHerbs(40, [0, 0, 290]),
    drawBasilCluster(),
  ]),
];

export const drawCreamPasta = (): Shape => [
  drawPlate(RIM_COLORS.navy, '#8fb4d6'),
  drawSauce(createBlob(362, 362, 0.04, 18), '#fcf0cc'),
  drawNoodles([0, 0, 340], ['#fbe5a6', '#fff0c2', '#f9dd94'], 26),
  arrangeInRow(5, [135, -30, 30, 0.98], [-135, -75, 8], () => drawChickenSlice('#e09c44')),
  scatterGratedCheese(120, [0, -20, 230]),
  scatterHerbs(70, [0, 0, 300]),
  scatterPepper(90, [0, 0, 300]),
  positionShape(10, 95, drawBasilCluster(), 50, 0.85),
];

export function drawLasagna(): Shape {
  const createLayer = () =>
    createPolygon(
      [
        [-300, -20],
        [-50, -160],
        [300, -70],
        [70, 105],
      ],
      34,
    );
  const drawLayerPair = (): Shape => [
    positionShape(
      0,
      42,
      drawSolid(createLayer(), { color: '#f9d477', bevel: 6, texture: [44, 0.2, 16] }),
      0,
      1.03,
    ),
    positionShape(
      0,
      27,
      drawSolid(createLayer(), {
        ...MARINARA,
        color: '#c43a1a',
        texture: [17, 0.8, 14],
        mottle: ['#6e2c12', 18, 0.55],
      }),
    ),
    positionShape(
      0,
      -4,
      drawSolid(createLayer(), { color: '#fff7e0', bevel: 4, elevation: 2, texture: [30, 0.2, 18] }),
    ),
  ];
  return [
    drawPlate(RIM_COLORS.sage),
    positionShape(0, 105, drawSolid(createBlob(345, 225, 0.08, 18), MARINARA)),
    arrangeInRow(4, [0, 100, 0], [0, -95, 0], drawLayerPair),
    positionShape(0, -135, [
      positionShape(0, 14, drawSolid(createLayer(), MARINARA), 0, 1.02),
      positionShape(
        0,
        -8,
        drawSolid(createLayer(), MELTED_CHEESE, scatterCharSpots(24, [0, -30, 240, 100], 12)),
        0,
        1.03,
      ),
      positionShape(0, -40, drawSolid(createBlob(100, 50, 0.25), MARINARA)),
      scatterHerbs(36, [0, -35, 200, 85]),
      positionShape(0, -55, scaleShape(1.1, 0.85, drawBasilCluster())),
    ]),
    scatterGratedCheese(40, [-130, 250, 110, 40]),
  ];
}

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
