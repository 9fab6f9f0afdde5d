import { drawBasilLeaf } from '../ingredients/garnishes';
import { drawCheckeredNapkin, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import {
  createEllipse,
  createSeries,
  drawSolid,
  drawStrand,
  fillPath,
  positionShape,
  strokeBlurredPath,
  type Material,
  type Shape,
} from '../primitives';

const STEEL: Material = { color: '#cfd5da', shadeColor: '#6f7a85', bevel: 7, elevation: 7, gloss: 0.9 };
const FORK_HEAD = `M-11 40 L-11 -90 Q-48 -110 -48 -160 L-43 -280 L-33 -280 L-29 -175 L-21 -175 L-18 -284 L-7 -284
  L-4 -175 L4 -175 L7 -284 L18 -284 L21 -175 L29 -175 L33 -280 L43 -280 L48 -160 Q48 -110 11 -90 L11 40Z`;
const KNIFE_BLADE = 'M16 40 L18 -280 Q14 -298 -2 -282 C-44 -230 -52 -110 -44 -40 Q-14 -30 -12 40Z';
const SPOON_HEAD = 'M-11 40 L-10 -100 C-86 -130 -66 -286 0 -286 C66 -286 86 -130 10 -100 L11 40Z';

const drawUtensil = (headPath: string): Shape => [
  drawSolid(headPath, STEEL, [
    strokeBlurredPath('M-22 -250 Q-40 -190 -14 -125', '#ffffff', 18, 0.9),
    strokeBlurredPath('M22 -250 Q40 -190 10 -120', '#7f8a96', 20, 0.6),
  ]),
  drawSolid(
    'M-17 20 L17 20 L25 255 C25 292 -25 292 -25 255Z',
    { color: '#a9632c', bevel: 10, gloss: 0.35 },
    [70, 235].map((y) => positionShape(0, y, fillPath(createEllipse(5), '#f6dfa8'))),
  ),
];

const drawBasilSprig = (): Shape => [
  drawStrand('M0 130 Q-10 20 0 -80', '#6fae45', 9),
  createSeries(3, (index) =>
    [-1, 1].map((side) =>
      positionShape(
        side * (52 - index * 9) - 4,
        50 - index * 62,
        drawBasilLeaf(),
        side * 58 - 90,
        1.1 - index * 0.16,
      ),
    ),
  ),
  positionShape(0, -118, drawBasilLeaf('#55a83c'), -90, 0.8),
];

export const drawOtherDish = (): Shape => [
  drawPlate(RIM_COLORS.sage),
  positionShape(
    0,
    0,
    [
      drawCheckeredNapkin('#ec8632', 0),
      [FORK_HEAD, KNIFE_BLADE, SPOON_HEAD].map((headPath, index) =>
        positionShape(index * 135 - 110, -15, drawUtensil(headPath)),
      ),
    ],
    12,
  ),
  positionShape(-255, -40, drawBasilSprig(), -6, 1.2),
];
