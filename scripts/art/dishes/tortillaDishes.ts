import {
  drawChiliSlice,
  drawCilantroLeaf,
  drawCitrusWedge,
  drawDollop,
  drawDrizzle,
  drawSauce,
  LEMON,
  LIME,
  scatterHerbs,
  scatterShreddedCheese,
} from '../ingredients/garnishes';
import { drawBeefStrip, drawChickenSlice, drawSteakSlice, scatterGroundBeef } from '../ingredients/proteins';
import {
  drawBellPepperStrip,
  drawLettuceLeaf,
  drawRedOnionSlice,
  drawTomatoSlice,
} from '../ingredients/saladVegetables';
import { drawFillingEdge } from '../ingredients/sandwichLayers';
import { createWedge, drawRice, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { drawBowl, drawDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import {
  drawBean,
  drawCornKernel,
  drawCube,
  drawCucumberSlice,
  drawGuacamole,
  drawShred,
  scatterPicoDeGallo,
} from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  clipShape,
  convertPolarToPoint,
  createBlob,
  createBox,
  createEllipse,
  createSeries,
  drawSolid,
  fillPath,
  positionShape,
  scaleShape,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Area,
  type Material,
  type Shape,
} from '../primitives';

const FOIL: Material = {
  color: '#d5dade',
  shadeColor: '#77828d',
  bevel: 22,
  texture: [44, 0.6, 8],
  gloss: 0.9,
};

const scatterShreddedLettuce = (count: number, area: Area) =>
  scatterShapes(count, area, () => drawShred(70, 15, ['#8cc84b', '#b7de78', '#68b03a']));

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
      [150, 105, 14, 1.02],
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
  scatterShapes(4, [40, 325, 70, 25], drawCilantroLeaf),
];

const drawBurritoHalf = (): Shape => [
  drawSolid(
    'M-150 -130 L150 -130 L146 200 C140 300 -140 300 -146 200Z',
    { ...FLATBREAD, bevel: 28, elevation: 14 },
    [
      scatterCharSpots(16, [0, 70, 130, 130], 10),
      strokeBlurredPath('M-150 -20 Q-20 60 150 90', '#b9803a', 7, 0.7),
    ],
  ),
  drawSolid(
    'M-156 110 L-90 150 L-40 132 L30 164 L90 130 L156 120 L152 210 C146 312 -146 312 -152 210Z',
    FOIL,
  ),
  positionShape(0, -130, [
    drawSolid(createEllipse(156, 136), { ...FLATBREAD, color: '#fcecc4', bevel: 6, elevation: 4 }),
    clipShape(createEllipse(138, 118), [
      drawRice([0, 0, 145, 125]),
      positionShape(78, 52, drawGuacamole(56)),
      scatterShapes(13, [-72, 48, 48], () => drawBean(['#3a242b', '#4a2c31'])),
      scatterGroundBeef(26, [-5, -35, 90, 42]),
      scatterPicoDeGallo(9, [85, -48, 40]),
      scatterShapes(8, [0, 70, 26, 36], drawCornKernel),
      scatterShreddedCheese(10, [-75, -70, 40, 24]),
      strokeBlurredPath(createEllipse(141, 121), '#6b3a12', 14, 0.6),
    ]),
  ]),
];

export const drawBurrito = (): Shape => [
  drawPlate(RIM_COLORS.terracotta, '#f0a868'),
  arrangeAtPoses(
    [
      [-140, -25, -14, 1.04],
      [150, 5, 16, 1.04],
    ],
    drawBurritoHalf,
  ),
  positionShape(-20, 325, drawCitrusWedge(LIME), 5),
  scatterShapes(3, [20, -335, 50, 20], drawCilantroLeaf),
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
  drawPlate(RIM_COLORS.navy),
  arrangeAtPoses(
    [
      [-50, 40, -82],
      [50, 40, 82],
      [0, -35, 0],
    ],
    drawQuesadillaWedge,
  ),
  drawDipCup(0, 265, 112, '#d5361c', scatterPicoDeGallo(14, [0, 0, 55])),
  positionShape(-180, 280, drawGuacamole(68)),
  positionShape(180, 280, drawDollop(66)),
  scatterShapes(6, [0, -90, 290, 160], drawCilantroLeaf),
];

const drawEnchilada = (): Shape => [
  drawSolid(createBox(138, 560, 44, 4), { ...FLATBREAD, color: '#f7d98e', bevel: 20 }),
  [-262, 262].map((y) => [
    positionShape(0, y, fillPath(createEllipse(50, 17), '#6b3014')),
    scatterGroundBeef(4, [0, y, 34, 4]),
  ]),
  drawSolid(createBox(146, 400, 50, 14), {
    color: '#cc3a18',
    bevel: 24,
    elevation: 4,
    gloss: 0.6,
    texture: [50, 0.3, 16],
    mottle: ['#a5260e', 40, 0.4],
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
      scatterShreddedCheese(170, [0, 0, 265, 105]),
      drawDrizzle(500, 150),
      scatterShapes(5, [0, 0, 230, 110], () => drawRedOnionSlice(36)),
      scatterShapes(5, [0, -20, 240, 130], drawChiliSlice),
      scatterShapes(8, [0, 0, 250, 150], drawCilantroLeaf),
    ],
    24,
  ),
];

export const drawFajitas = () =>
  drawBowl(
    RIM_COLORS.charcoal,
    [
      scatterShapes(60, [0, 0, 320], () => drawBellPepperStrip(['#f0cf92', '#dda85c', '#e5341f', '#48a032'])),
      scatterShapes(52, [0, 0, 315], drawBellPepperStrip),
      arrangeInRow(5, [-15, -185, 28], [-240, -60, -8], drawSteakSlice),
      arrangeInRow(4, [255, -20, 40, 0.95], [75, -90, 22], () => drawChickenSlice()),
      arrangeInRow(3, [-50, 120, 205], [30, 110, 150], () =>
        drawSolid(createWedge(265, 78), FLATBREAD, scatterCharSpots(12, [0, -165, 100, 80], 10)),
      ),
      positionShape(-40, 70, drawCitrusWedge(LIME), -15),
      scatterHerbs(46, [0, -90, 300, 190]),
    ],
    '#35312f',
  );

function drawGyro(): Shape {
  const drawFlap = (side: number) =>
    scaleShape(
      side,
      1,
      drawSolid(
        'M-178 -150 C-90 -130 60 -20 104 110 L30 310 L-30 310Z',
        { ...FLATBREAD, bevel: 16 },
        scatterCharSpots(13, [-40, 30, 90, 150], 11),
      ),
    );
  return [
    drawSolid('M-178 -150 C-200 -370 200 -370 178 -150 L30 300 L-30 300Z', {
      ...FLATBREAD,
      bevel: 14,
      elevation: 14,
    }),
    arrangeInRow(4, [-85, -185, -125, 0.85], [85, -185, -55], () => drawLettuceLeaf()),
    arrangeAtPoses(
      [
        [-95, -165, 0],
        [98, -165, 0],
        [10, -232, 0],
      ],
      () => drawTomatoSlice(48),
    ),
    scatterShapes(13, [0, -110, 70, 95], () => positionShape(0, 0, drawBeefStrip('#b3682f'), 90), 35),
    scatterShapes(3, [0, -170, 100, 50], () => drawRedOnionSlice(36)),
    positionShape(0, -105, [drawDollop(46), scatterHerbs(14, [0, 0, 50])]),
    [1, -1].map(drawFlap),
    drawSolid(
      'M-128 60 L122 110 L42 330 Q0 345 -42 330Z',
      { color: '#ffffff', bevel: 12, texture: [70, 0.15] },
      arrangeInRow(6, [0, 108, 11], [0, 320, 11], () => strokePath('M-140 0 L140 0', '#3f78b8', 14)),
    ),
  ];
}

export const drawWrap = (): Shape => [
  drawPlate(RIM_COLORS.navy, '#8fb4d6'),
  arrangeAtPoses(
    [
      [-135, -15, -15],
      [135, 10, 17],
    ],
    drawGyro,
  ),
  positionShape(-255, 190, drawCitrusWedge(LEMON), 60),
  arrangeInRow(2, [285, 150, 0], [240, 230, 0], drawCucumberSlice),
];
