import {
  drawChiliSlice,
  drawCilantroLeaf,
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterHerbs,
  scatterShreddedCheese,
} from '../ingredients/garnishes';
import { drawGrillMarks, drawSlicedFillet, drawSteakSlice, GRILLED_CHICKEN } from '../ingredients/proteins';
import { drawBellPepperStrip, drawMushroomSlice, drawRedOnionSlice } from '../ingredients/saladVegetables';
import { drawFillingEdge } from '../ingredients/sandwichLayers';
import { drawDollop, drawSauce, MELTED_CHEESE } from '../ingredients/sauces';
import { createWedge, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { CELADON_COLOR, drawBowl, drawDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawCube, drawGuacamole, scatterPicoDeGallo } from '../ingredients/vegetables';
import {
  arrangeInRow,
  createBlob,
  createBox,
  createEllipse,
  createSpiral,
  drawSolid,
  fillBlurredPath,
  positionShape,
  scaleShape,
  scatterShapes,
  strokePath,
  type Shape,
} from '../primitives';

const drawQuesadillaWedge = (): Shape => [
  drawSolid(createWedge(345, 66), FLATBREAD),
  [-33, 33].map((rotation) =>
    positionShape(
      0,
      0,
      [
        positionShape(0, -175, drawFillingEdge(290, 32, '#ffbe26', 12), 90),
        scatterShapes(8, [0, -185, 7, 140], () => drawCube(25, ['#e23a26', '#48a032', '#fff0bd'])),
      ],
      rotation,
    ),
  ),
  positionShape(
    0,
    -26,
    drawSolid(
      createWedge(325, 64),
      { ...FLATBREAD, color: '#f7d68e', elevation: 6, mottle: ['#dc9234', 60, 0.58] },
      scatterCharSpots(17, [0, -205, 115]),
    ),
  ),
];

export const drawQuesadilla = (): Shape => [
  drawPlate(RIM_COLORS.teal, CELADON_COLOR),
  arrangeInRow(4, [55, 100, 50, 1.04], [-55, 80, -52], (index) =>
    positionShape(0, index % 3 ? -100 : 10, drawQuesadillaWedge()),
  ),
  drawDipCup(5, 265, 122, '#d5361c', scatterPicoDeGallo(16, [0, 0, 60])),
  positionShape(-200, 215, drawGuacamole(88)),
  positionShape(205, 235, drawDollop(78)),
  positionShape(20, 75, drawCilantroSprig(), 10, 1.2),
  scatterHerbs(26, [0, -130, 280, 130]),
];

const SALSA_ROJA = { color: '#d9481c', mottleColor: '#b02c0e', baseColor: '#b92f14' };
export const SALSA_VERDE = { color: '#94b53c', mottleColor: '#5c8f28', baseColor: '#759c2e' };

const drawEnchilada = (salsa: typeof SALSA_ROJA): Shape => [
  drawSolid(
    createBox(138, 545, 44, 4),
    { ...FLATBREAD, color: '#f7d98e', bevel: 20 },
    [-250, 250].map((y) =>
      positionShape(0, y, scaleShape(1, 0.34, strokePath(createSpiral(58, 2), '#c4822e', 9))),
    ),
  ),
  drawSolid(createBox(148, 410, 50, 14), {
    color: salsa.color,
    bevel: 24,
    elevation: 4,
    gloss: 0.5,
    texture: [50, 0.3, 16],
    mottle: [salsa.mottleColor, 40, 0.4],
  }),
];

export const drawEnchiladas = (salsa = SALSA_ROJA): Shape => [
  drawPlate(RIM_COLORS.mustard),
  drawSauce(createBlob(365, 320, 0.05, 18), salsa.baseColor),
  positionShape(
    0,
    -5,
    [
      arrangeInRow(4, [213, 0, 0], [-213, 0, 0], () => drawEnchilada(salsa)),
      drawSolid(createBlob(272, 100, 0.16, 26), MELTED_CHEESE),
      scatterShreddedCheese(50, [0, 0, 265, 135]),
      scatterShapes(5, [0, 0, 230, 110], () => drawRedOnionSlice(36)),
      scatterShapes(5, [0, -20, 240, 130], drawChiliSlice),
      scatterShapes(8, [0, 0, 250, 150], drawCilantroLeaf),
    ],
    24,
  ),
];

const drawFajitaMeats = (): Shape => [
  arrangeInRow(5, [-25, -175, 28, 1.1], [-255, -65, -4], drawSteakSlice),
  positionShape(
    180,
    -75,
    drawSlicedFillet(5, 175, 115, GRILLED_CHICKEN, () => positionShape(0, 0, drawGrillMarks(4, 54, 12), 90)),
    52,
  ),
];

export const drawFajitas = ({ hasMeat = true } = {}) =>
  drawBowl(
    RIM_COLORS.terracotta,
    [
      fillBlurredPath(createEllipse(365), '#5e3012', 14),
      scatterShapes(130, [0, 0, 335], () =>
        drawBellPepperStrip(['#f6dca4', '#e6b468', '#f0c880', '#e5341f', '#48a032']),
      ),
      scatterShapes(44, [0, 0, 300], () => positionShape(0, 0, drawBellPepperStrip(), 0, 1.2)),
      hasMeat
        ? drawFajitaMeats()
        : [
            scatterShapes(8, [0, -90, 290, 190], drawRedOnionSlice),
            scatterShapes(12, [0, -90, 280, 190], () => positionShape(0, 0, drawMushroomSlice(), 0, 1.2)),
          ],
      arrangeInRow(3, [-50, 140, 205], [30, 135, 150], () =>
        drawSolid(createWedge(250, 78), FLATBREAD, scatterCharSpots(10, [0, -160, 100, 75], 10)),
      ),
      positionShape(-30, 60, drawCitrusWedge(LIME), -15),
      scatterHerbs(36, [0, -90, 300, 190]),
    ],
    '#45403d',
  );
