import { COOKED_EGG } from '../ingredients/eggs';
import { BATTER, BREADING } from '../ingredients/friedFoods';
import { scatterFlakes, scatterSesame } from '../ingredients/garnishes';
import { drawBaconStrip } from '../ingredients/proteins';
import {
  createDisc,
  drawBottomBun,
  drawCheeseLayer,
  drawLettuceLayer,
  drawPatty,
  drawSliceLayer,
  drawTopBun,
  stackLayers,
} from '../ingredients/sandwichLayers';
import { drawSauce } from '../ingredients/sauces';
import { CELADON_COLOR, drawCheckeredNapkin, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawCube } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  createBlob,
  createEllipse,
  drawSolid,
  fillBlurredPath,
  positionShape,
  scaleShape,
  scatterShapes,
  type Shape,
} from '../primitives';

export const drawVegetablePatty = (): Shape =>
  drawSolid(
    createDisc(290, 88, 3),
    { ...BREADING, color: '#c4983c', mottle: ['#6f8f2c', 22, 0.55] },
    scatterShapes(70, [0, 85, 300, 65], () => drawCube(21, ['#6db83a', '#ffd43b', '#f5761c', '#3a242b'])),
  );

export const drawBurger = (drawFilling: () => Shape = () => drawPatty(88)): Shape => [
  drawPlate(RIM_COLORS.red),
  drawCheckeredNapkin('#dc4536', 14),
  stackLayers([
    [165, drawBottomBun()],
    [135, drawSliceLayer(4, '#6f9428', 18)],
    [45, drawFilling()],
    [28, drawCheeseLayer()],
    [-22, drawSliceLayer(2, '#e2301e', 36)],
    [-48, drawSliceLayer(3, '#963a78', 16, '#f6e2ec')],
    [-88, drawLettuceLayer()],
    [-110, [drawTopBun(), positionShape(0, -92, scatterSesame(46, [0, 0, 150, 55]), 0, 1.4)]],
  ]),
];

export const drawChickenSandwich = (): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawCheckeredNapkin('#4a7fb8', -12),
  stackLayers([
    [165, drawBottomBun()],
    [125, drawLettuceLayer()],
    [55, drawSolid(createBlob(335, 112, 0.1, 20), { ...BATTER, color: '#e89c34' })],
    [-62, drawSauce(createDisc(255, 22, 20), '#ffe3b8')],
    [-82, drawSliceLayer(4, '#5f8f26', 22, '#bccf62')],
    [-105, drawTopBun()],
  ]),
];

const drawMuffinHalf = () =>
  drawSolid(
    createDisc(275, 62, 2, 118),
    { color: '#f7dfa8', bevel: 14, elevation: 12, texture: [14, 0.3, 4] },
    [
      fillBlurredPath(createEllipse(245, 100), '#e2a04a', 10),
      fillBlurredPath(createBlob(180, 66), '#c4762a', 20, 0.8),
      scatterFlakes(260, [0, 0, 255, 105], ['#fff0c4', '#fbdc8c'], 2.6),
    ],
  );

export const drawBreakfastSandwich = ({ hasMeat = true } = {}): Shape => [
  drawPlate(RIM_COLORS.teal, CELADON_COLOR),
  scaleShape(
    1.1,
    1.1,
    stackLayers([
      [130, drawMuffinHalf()],
      [
        105,
        hasMeat
          ? drawPatty(62)
          : drawSolid(createDisc(295, 62, 9), { ...COOKED_EGG, color: '#ffe680', bevel: 12 }),
      ],
      [88, drawCheeseLayer()],
      [
        20,
        drawSolid(createDisc(312, 42, 7), {
          color: '#fffdf7',
          shadeColor: '#e3bd7c',
          bevel: 10,
          texture: [60, 0.15, 8],
        }),
      ],
      [
        20,
        drawSolid('M-130 0 L90 0 C110 70 40 70 30 110 C30 190 -34 190 -34 116 C-44 76 -140 90 -130 0Z', {
          color: '#ffa514',
          bevel: 13,
          gloss: 0.9,
        }),
      ],
      [
        -20,
        hasMeat
          ? arrangeAtPoses(
              [
                [-115, 8, 10],
                [120, 6, -12],
              ],
              drawBaconStrip,
            )
          : scaleShape(0.95, 0.6, drawCheeseLayer()),
      ],
      [-180, drawMuffinHalf()],
    ]),
  ),
];
