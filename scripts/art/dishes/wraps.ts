import {
  drawCilantroSprig,
  drawCitrusWedge,
  LEMON,
  LIME,
  scatterHerbs,
  scatterShreddedCheese,
} from '../ingredients/garnishes';
import { drawBeefStrip, scatterGroundBeef } from '../ingredients/proteins';
import { drawLettuceLeaf, drawRedOnionSlice, drawTomatoSlice } from '../ingredients/saladVegetables';
import { drawDollop } from '../ingredients/sauces';
import { drawRice, FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { drawDipCup, drawPlate, LIGHT_BLUE_COLOR, RIM_COLORS } from '../ingredients/tableware';
import {
  drawBean,
  drawCornKernel,
  drawCucumberSlice,
  drawGuacamole,
  scatterPicoDeGallo,
} from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRow,
  clipShape,
  createEllipse,
  drawSolid,
  fillPath,
  positionShape,
  sampleItem,
  sampleOffset,
  scaleShape,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Shape,
} from '../primitives';

const drawFoil = (path: string) =>
  drawSolid(
    path,
    { color: '#ccd3d9', shadeColor: '#6f7b87', bevel: 18, elevation: 4 },
    scatterShapes(90, [0, 210, 170, 110], () =>
      fillPath(
        `M-34 0 L${sampleOffset(24)} -24 L36 ${sampleOffset(14)}Z`,
        sampleItem(['#ffffff', '#f1f4f6', '#9aa5b0']),
        0.6,
      ),
    ),
  );

const drawBurritoHalf = (hasMeat: boolean): Shape => [
  drawSolid(
    'M-150 -130 L150 -130 L146 200 C140 300 -140 300 -146 200Z',
    { ...FLATBREAD, bevel: 28, elevation: 14 },
    [
      scatterCharSpots(16, [0, 70, 130, 130], 10),
      strokeBlurredPath('M-150 -20 Q-20 60 150 90', '#b9803a', 7, 0.7),
    ],
  ),
  drawFoil('M-156 110 L-90 150 L-40 132 L30 164 L90 130 L156 120 L152 210 C146 312 -146 312 -152 210Z'),
  positionShape(0, -130, [
    drawSolid(createEllipse(156, 136), { ...FLATBREAD, color: '#fcecc4', bevel: 6, elevation: 4 }),
    clipShape(createEllipse(138, 118), [
      drawRice([0, 0, 145, 125], ['#f6c77c', '#fbe2ae', '#f2b060']),
      positionShape(78, 52, drawGuacamole(56)),
      scatterShapes(13, [-72, 48, 48], () => drawBean(['#3a242b', '#4a2c31'])),
      hasMeat
        ? scatterGroundBeef(26, [-5, -35, 90, 42])
        : [
            scatterShreddedCheese(30, [-5, -35, 90, 48]),
            scatterShapes(9, [-5, -30, 80, 42], () => drawBean(['#3a242b', '#4a2c31'])),
          ],
      scatterPicoDeGallo(9, [85, -48, 40]),
      scatterShapes(8, [0, 70, 26, 36], drawCornKernel),
      scatterShreddedCheese(10, [-75, -70, 40, 24]),
      strokeBlurredPath(createEllipse(141, 121), '#6b3a12', 14, 0.6),
    ]),
  ]),
];

export const drawBurrito = ({ hasMeat = true } = {}): Shape => [
  drawPlate(RIM_COLORS.teal, '#6fb5b4'),
  arrangeAtPoses(
    [
      [-155, -60, 6, 1.05],
      [125, 15, 30, 1.08],
    ],
    () => drawBurritoHalf(hasMeat),
  ),
  drawDipCup(215, 235, 98, '#d5361c', scatterPicoDeGallo(10, [0, 0, 44])),
  positionShape(185, -290, drawCitrusWedge(LIME), -150, 0.95),
  positionShape(-185, 295, drawCilantroSprig(), -110, 1.1),
];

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
  drawPlate(RIM_COLORS.navy, LIGHT_BLUE_COLOR),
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
