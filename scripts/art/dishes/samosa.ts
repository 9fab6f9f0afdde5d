import { drawCilantroSprig, scatterFlakes, scatterHerbs } from '../ingredients/garnishes';
import { drawDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import {
  arrangeAtPoses,
  arrangeInRow,
  drawSolid,
  fillBlurredPath,
  strokeBlurredPath,
  type Shape,
} from '../primitives';

const drawSamosaPiece = () =>
  drawSolid(
    'M-18 -160 Q0 -184 18 -160 Q110 -40 160 84 Q168 112 138 116 Q0 140 -138 116 Q-168 112 -160 84 Q-110 -40 -18 -160Z',
    {
      color: '#f0b552',
      shadeColor: '#ac5c16',
      bevel: 20,
      elevation: 13,
      gloss: 0.2,
      texture: [15, 0.28, 3],
      mottle: ['#d58528', 60, 0.5],
    },
    [
      fillBlurredPath('M0 -175 L170 110 L10 30Z', '#b5651a', 6, 0.42),
      fillBlurredPath('M-165 115 L10 30 L170 115 L0 150Z', '#c9771f', 6, 0.35),
      strokeBlurredPath('M0 -165 L8 28 L-150 104', '#fde3a0', 10, 0.8),
      arrangeInRow(13, [-130, 112, 10], [130, 112, -10], () =>
        strokeBlurredPath('M0 -10 L0 20', '#9c5012', 5, 0.6),
      ),
      scatterFlakes(22, [0, 20, 100], ['#6b3a14'], 3),
    ],
  );

export const drawSamosa = (): Shape => [
  drawPlate(RIM_COLORS.teal),
  arrangeAtPoses(
    [
      [-215, -5, -32],
      [215, -5, 32],
      [0, -215, 4],
      [0, 50, -6],
    ],
    drawSamosaPiece,
  ),
  drawDipCup(-125, 280, 100, '#5fa534', scatterHerbs(14, [0, 0, 50])),
  drawDipCup(125, 280, 100, '#86300f'),
  arrangeAtPoses(
    [
      [-195, -235, -40, 1.4],
      [195, -235, 40, 1.4],
    ],
    drawCilantroSprig,
  ),
];
