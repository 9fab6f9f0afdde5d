import {
  drawChiliSlice,
  drawCilantroLeaf,
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterHerbs,
  scatterShreddedCheese,
} from '../ingredients/garnishes';
import {
  drawGrillMarks,
  drawSlicedFillet,
  drawSteakSlice,
  GRILLED_CHICKEN,
  scatterGroundBeef,
} from '../ingredients/proteins';
import {
  drawBellPepperStrip,
  drawRedOnionSlice,
  scatterShreddedLettuce,
} from '../ingredients/saladVegetables';
import { drawFillingEdge } from '../ingredients/sandwichLayers';
import { drawDollop, drawSauce, MELTED_CHEESE } from '../ingredients/sauces';
import { createWedge, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { CELADON_COLOR, drawBowl, drawDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawCube, drawGuacamole, scatterPicoDeGallo } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  convertPolarToPoint,
  createBlob,
  createBox,
  createEllipse,
  createSeries,
  createSpiral,
  drawSolid,
  fillBlurredPath,
  positionShape,
  scaleShape,
  scatterShapes,
  strokePath,
  type Area,
  type Shape,
} from '../primitives';

function drawTaco(): Shape {
  const drawShell = (path: string, color: string) =>
    drawSolid(
      path,
      { ...FLATBREAD, color, shadeColor: '#cf8a26', bevel: 14, elevation: 12, mottle: ['#c98428', 9, 0.22] },
      scatterCharSpots(12, [0, 10, 180, 80], 8),
    );
  const drawAlongOpening = (radius: number, drawFilling: (area: Area) => Shape) =>
    createSeries(7, (_, fraction) => {
      const [x, y] = convertPolarToPoint(radius, 205 + fraction * 130, radius * 0.98);
      return drawFilling([x, y + 92, 32]);
    });
  return [
    drawShell('M-225 100 C-260 -240 260 -240 225 100Z', '#efbd55'),
    drawAlongOpening(192, (area) => scatterShreddedLettuce(9, area)),
    drawAlongOpening(158, (area) => scatterGroundBeef(9, area)),
    drawAlongOpening(192, (area) => [scatterPicoDeGallo(2, area), scatterShreddedCheese(3, area)]),
    drawShell(
      'M-228 100 C-190 -100 190 -100 228 100 Q226 122 190 122 L-190 122 Q-226 122 -228 100Z',
      '#fad470',
    ),
  ];
}

export const drawTacos = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  arrangeAtPoses(
    [
      [-20, -215, -6, 1],
      [-165, 25, -24, 0.98],
      [130, 100, 12, 1.02],
    ],
    drawTaco,
  ),
  arrangeAtPoses(
    [
      [-130, 280, 25],
      [290, -150, -115],
    ],
    () => drawCitrusWedge(LIME),
  ),
  positionShape(50, 315, drawCilantroSprig(), 80, 1.2),
];

const drawQuesadillaWedge = (): Shape => [
  drawSolid(createWedge(345, 66), FLATBREAD),
  [-33, 33].map((rotation) =>
    positionShape(
      0,
      0,
      [
        positionShape(0, -175, drawFillingEdge(290, 32, '#ffbe26', 12), 90),
        scatterShapes(8, [0, -185, 7, 140], () => drawCube(25, ['#e23a26', '#48a032', '#b8682c'])),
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

const drawEnchilada = (): Shape => [
  drawSolid(
    createBox(138, 545, 44, 4),
    { ...FLATBREAD, color: '#f7d98e', bevel: 20 },
    [-250, 250].map((y) =>
      positionShape(0, y, scaleShape(1, 0.34, strokePath(createSpiral(58, 2), '#c4822e', 9))),
    ),
  ),
  drawSolid(createBox(148, 410, 50, 14), {
    color: '#d9481c',
    bevel: 24,
    elevation: 4,
    gloss: 0.5,
    texture: [50, 0.3, 16],
    mottle: ['#b02c0e', 40, 0.4],
  }),
];

export const drawEnchiladas = (): Shape => [
  drawPlate(RIM_COLORS.mustard),
  drawSauce(createBlob(365, 320, 0.05, 18), '#b92f14'),
  positionShape(
    0,
    -5,
    [
      arrangeInRow(4, [213, 0, 0], [-213, 0, 0], drawEnchilada),
      drawSolid(createBlob(272, 100, 0.16, 26), MELTED_CHEESE),
      scatterShreddedCheese(50, [0, 0, 265, 135]),
      scatterShapes(5, [0, 0, 230, 110], () => drawRedOnionSlice(36)),
      scatterShapes(5, [0, -20, 240, 130], drawChiliSlice),
      scatterShapes(8, [0, 0, 250, 150], drawCilantroLeaf),
    ],
    24,
  ),
];

export const drawFajitas = () =>
  drawBowl(
    RIM_COLORS.terracotta,
    [
      fillBlurredPath(createEllipse(365), '#5e3012', 14),
      scatterShapes(130, [0, 0, 335], () =>
        drawBellPepperStrip(['#f6dca4', '#e6b468', '#f0c880', '#e5341f', '#48a032']),
      ),
      scatterShapes(44, [0, 0, 300], () => positionShape(0, 0, drawBellPepperStrip(), 0, 1.2)),
      arrangeInRow(5, [-25, -175, 28, 1.1], [-255, -65, -4], drawSteakSlice),
      positionShape(
        180,
        -75,
        drawSlicedFillet(5, 175, 115, GRILLED_CHICKEN, () =>
          positionShape(0, 0, drawGrillMarks(4, 54, 12), 90),
        ),
        52,
      ),
      arrangeInRow(3, [-50, 140, 205], [30, 135, 150], () =>
        drawSolid(createWedge(250, 78), FLATBREAD, scatterCharSpots(10, [0, -160, 100, 75], 10)),
      ),
      positionShape(-30, 60, drawCitrusWedge(LIME), -15),
      scatterHerbs(36, [0, -90, 300, 190]),
    ],
    '#45403d',
  );
