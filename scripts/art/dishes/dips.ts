import { BREADING, drawTortillaChip } from '../ingredients/friedFoods';
import {
  drawChiliSlice,
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterChiliFlakes,
  scatterFlakes,
  scatterHerbs,
  scatterSesame,
  scatterShreddedCheese,
} from '../ingredients/garnishes';
import { scatterGroundBeef } from '../ingredients/proteins';
import { drawLettuceLeaf, drawOliveSlice } from '../ingredients/saladVegetables';
import { drawDollop, drawSauce } from '../ingredients/sauces';
import { drawPitaWedge } from '../ingredients/starches';
import { drawHerbDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawChickpea, drawCube, drawGuacamole, scatterPicoDeGallo } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createEllipse,
  createSpiral,
  darkenColor,
  drawSolid,
  fillPath,
  lightenColor,
  positionShape,
  sampleOffset,
  scatterShapes,
  strokeBlurredPath,
  type Material,
  type Shape,
} from '../primitives';

/** Draws a plate with a central bowl, whose `contents` should fill a radius of 225. */
const drawDipPlatter = (rimColor: string, drawDipper: () => Shape, contents: Shape): Shape => [
  drawPlate(rimColor),
  [15, 11].map((count) =>
    arrangeInRing(count, 225 + count * 6.5, () => positionShape(0, 0, drawDipper(), sampleOffset(22), 0.95)),
  ),
  drawSolid(createEllipse(258), { color: rimColor, bevel: 9, elevation: 14, gloss: 0.5 }),
  fillPath(createEllipse(236), darkenColor(rimColor)),
  contents,
];

export const drawGuacamoleDish = () =>
  drawDipPlatter(RIM_COLORS.charcoal, drawTortillaChip, [
    drawGuacamole(226),
    scatterShapes(20, [0, 0, 190], () => drawCube(16, ['#a8488f', '#f3dcec'])),
    scatterPicoDeGallo(16, [0, 0, 170]),
    positionShape(105, -110, drawCitrusWedge(LIME), -140, 0.9),
    positionShape(-15, -15, drawCilantroSprig(), 0, 1.25),
  ]);

const drawSwirledDip = (color: string, gloss: number) =>
  drawSolid(
    createBlob(228, 228, 0.015, 20),
    { color, bevel: 16, elevation: 0, gloss, texture: [80, 0.18] },
    [darkenColor(color, 0.8), lightenColor(color, 1.2)].map((swirlColor, index) =>
      positionShape(index * 10, index * 15, strokeBlurredPath(createSpiral(200, 3), swirlColor, 17, 0.75)),
    ),
  );

export const drawQueso = () =>
  drawDipPlatter(RIM_COLORS.red, drawTortillaChip, [
    drawSwirledDip('#ffd056', 0.7),
    scatterChiliFlakes(36, [0, 0, 195]),
    scatterPicoDeGallo(20, [0, -10, 72]),
    arrangeAtPoses(
      [
        [-115, -85, 0, 1.3],
        [-40, -140, 40, 1.3],
        [105, 70, 0, 1.3],
      ],
      () => drawChiliSlice(),
    ),
    positionShape(135, -125, drawTortillaChip(), 100),
  ]);

export const drawHummus = () =>
  drawDipPlatter(RIM_COLORS.navy, drawPitaWedge, [
    drawSwirledDip('#f3d9a2', 0.2),
    strokeBlurredPath(createSpiral(150, 2.25), '#e3b01e', 15, 0.85),
    drawSauce(createBlob(92, 84), '#dcb224'),
    scatterShapes(15, [0, -5, 66], drawChickpea),
    scatterFlakes(190, [0, 0, 165], ['#c93c16', '#dd5a20'], 2.8),
    scatterHerbs(26, [0, 0, 170]),
    positionShape(70, -75, drawCilantroSprig(), 40),
  ]);

export const drawNachos = ({ hasMeat = true } = {}): Shape => [
  drawPlate(RIM_COLORS.terracotta),
  scatterShapes(52, [0, 0, 318], drawTortillaChip),
  scatterShapes(11, [0, 0, 225], () => drawSauce(createBlob(78, 46, 0.4, 12), '#ffb31f')),
  hasMeat ? scatterGroundBeef(44, [0, 0, 245]) : scatterShreddedCheese(70, [0, 0, 245]),
  scatterShapes(11, [0, 0, 260], drawOliveSlice),
  scatterPicoDeGallo(36, [0, 0, 265]),
  scatterShapes(10, [0, 0, 275], () => positionShape(0, 0, drawChiliSlice(), 0, 1.25)),
  positionShape(60, 10, drawGuacamole(68)),
  positionShape(-40, -55, drawDollop(70)),
];

const FALAFEL_CRUST: Material = {
  ...BREADING,
  color: '#b9752e',
  shadeColor: '#5e2e0e',
  bevel: 20,
  mottle: ['#7d4416', 20, 0.5],
};

const drawFalafelBall = (isHalved: boolean): Shape => [
  drawSolid(createBlob(84, 82, 0.04), FALAFEL_CRUST),
  isHalved
    ? drawSolid(createEllipse(68), {
        color: '#a9bb48',
        bevel: 4,
        elevation: 0,
        texture: [11, 0.6, 5],
        mottle: ['#4f8a28', 12, 0.5],
      })
    : scatterSesame(12, [0, 0, 52]),
];

export const drawFalafel = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  arrangeInRow(3, [-250, 150, -110], [-120, 270, -165], drawPitaWedge),
  scatterShapes(17, [0, -100, 270, 200], drawLettuceLeaf),
  scatterShapes(52, [60, 270, 100, 85], () => drawCube(36, ['#e23a26', '#cfe8a0', '#7fbb4a', '#ee5034'])),
  arrangeAtPoses(
    [
      [-90, -255, 0],
      [85, -255, 0],
      [-235, -130, 0],
      [230, -125, 0],
      [-150, 35, 0],
      [25, 70, 0],
      [-70, -105, 0],
      [90, -80, 0],
    ],
    (index) => drawFalafelBall(index > 5),
  ),
  drawHerbDipCup(255, 130),
];
