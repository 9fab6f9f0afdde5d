import {
  drawBasilCluster,
  drawBasilLeaf,
  scatterChiliFlakes,
  scatterFlakes,
  scatterHerbs,
} from '../ingredients/garnishes';
import { drawTomatoSlice } from '../ingredients/saladVegetables';
import { MARINARA, MELTED_CHEESE } from '../ingredients/sauces';
import { BREAD_CRUST, scatterCharSpots } from '../ingredients/starches';
import { drawCheckeredNapkin, drawDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawCube } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createEllipse,
  drawSolid,
  fillBlurredPath,
  positionShape,
  sampleOffset,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Shape,
} from '../primitives';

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
    positionShape(
      0,
      0,
      arrangeInRing(8, 235, (index) => [
        positionShape(0, index % 2 ? 0 : 85, fillBlurredPath(createBlob(50, 44), '#fffbe9', 4)),
        positionShape(
          0,
          index % 2 ? 70 : -10,
          index % 2 ? drawBasilLeaf() : drawTomatoSlice(52),
          sampleOffset(180),
        ),
      ]),
      34,
    ),
    positionShape(0, 0, drawBasilCluster(), 20, 0.8),
    scatterChiliFlakes(40, [0, 0, 300]),
  ]);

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
