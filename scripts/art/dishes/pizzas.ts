import {
  drawBasilCluster,
  drawBasilLeaf,
  drawCilantroLeaf,
  scatterChiliFlakes,
  scatterFlakes,
  scatterGratedCheese,
} from '../ingredients/garnishes';
import { drawGrilledChunk, scatterGroundBeef } from '../ingredients/proteins';
import {
  drawBellPepperStrip,
  drawMushroomSlice,
  drawOliveSlice,
  drawRedOnionSlice,
  drawTomatoSlice,
} from '../ingredients/saladVegetables';
import { MARINARA, MELTED_CHEESE } from '../ingredients/sauces';
import { BREAD_CRUST, scatterCharSpots } from '../ingredients/starches';
import { drawPlate, RIM_COLORS } from '../ingredients/tableware';
import {
  arrangeInRing,
  createBlob,
  createBox,
  createEllipse,
  createSpiral,
  drawSolid,
  drawStrand,
  fillBlurredPath,
  positionShape,
  sampleOffset,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Area,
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

const scatterOregano = () => scatterFlakes(110, [0, 0, 310], ['#4c7a2a', '#3a6424'], 4);

export const drawPepperoniPizza = () =>
  drawPizza(RIM_COLORS.charcoal, [
    arrangeInRing(12, 255, () => positionShape(sampleOffset(10), sampleOffset(16), drawPepperoni())),
    arrangeInRing(6, 130, () => positionShape(sampleOffset(10), sampleOffset(14), drawPepperoni())),
    drawPepperoni(),
    scatterOregano(),
  ]);

export const drawCheesePizza = () =>
  drawPizza(RIM_COLORS.red, [scatterGratedCheese(90, [0, 0, 290]), scatterOregano()]);

const TOPPING_AREA: Area = [0, 0, 285];

const scatterVegetableToppings = (): Shape => [
  scatterShapes(10, TOPPING_AREA, () => positionShape(0, 0, drawMushroomSlice(), 0, 0.85)),
  scatterShapes(12, TOPPING_AREA, () => positionShape(0, 0, drawBellPepperStrip(['#48a032']), 0, 0.7)),
  scatterShapes(8, TOPPING_AREA, () => drawRedOnionSlice(36)),
  scatterShapes(15, TOPPING_AREA, drawOliveSlice),
];

export const drawVegetablePizza = () =>
  drawPizza(RIM_COLORS.sage, [scatterShapes(9, TOPPING_AREA, drawTomatoSlice), scatterVegetableToppings()]);

export const drawSupremePizza = () =>
  drawPizza(RIM_COLORS.navy, [
    scatterShapes(12, TOPPING_AREA, drawPepperoni),
    scatterVegetableToppings(),
    scatterGroundBeef(26, TOPPING_AREA),
  ]);

export const drawHawaiianPizza = () =>
  drawPizza(RIM_COLORS.teal, [
    scatterShapes(20, TOPPING_AREA, () =>
      drawSolid(createBox(78, 62, 8, 6), {
        color: '#ee9088',
        shadeColor: '#b4483c',
        bevel: 5,
        gloss: 0.3,
        texture: [18, 0.25],
      }),
    ),
    scatterShapes(19, TOPPING_AREA, () =>
      drawSolid(
        'M-36 -28 Q0 -42 36 -28 L18 32 L-18 32Z',
        { color: '#ffd21f', shadeColor: '#d98a0c', bevel: 6, elevation: 7, gloss: 0.6 },
        strokePath('M-20 -30 L-9 30 M0 -34 L0 30 M20 -30 L9 30', '#fff2a0', 4),
      ),
    ),
    scatterOregano(),
  ]);

export const drawChickenPizza = () =>
  drawPizza(RIM_COLORS.terracotta, [
    scatterShapes(19, TOPPING_AREA, () => positionShape(0, 0, drawGrilledChunk('#e08a3a'), 0, 0.85)),
    drawStrand(createSpiral(300, 3.2), '#a83812', 11),
    scatterShapes(11, TOPPING_AREA, () => drawRedOnionSlice(38)),
    scatterShapes(10, TOPPING_AREA, drawCilantroLeaf),
  ]);

export const drawMargheritaPizza = () =>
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
