import {
  applyMaterial,
  createArc,
  createBlob,
  createEllipse,
  createLobedCircle,
  drawSolid,
  positionShape,
  strokeBlurredPath,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';
import { scatterPepper } from './garnishes';

export const COOKED_EGG: Material = {
  color: '#ffd84f',
  bevel: 6,
  texture: [20, 0.3, 6],
  mottle: ['#fff3bd', 22, 0.45],
};

export const drawScrambledEgg = () => drawSolid(createBlob(28, 20, 0.35), COOKED_EGG);

const drawYolk = (radius: number) =>
  drawSolid(
    createEllipse(radius),
    { color: '#ffb41c', shadeColor: '#ee7d0a', bevel: radius / 3.5, elevation: 3 },
    strokeBlurredPath(createArc(radius * 0.6, 200, 255), '#ffffff', radius / 7, 0.85),
  );

export function drawFriedEgg(): Shape {
  const outline = createLobedCircle(138, 0.075);
  return [
    applyMaterial(strokePath(outline, '#e2a445', 14), outline, {
      color: '#e2a445',
      bevel: 3,
      elevation: 6,
      texture: [14, 0.5, 9],
    }),
    drawSolid(outline, {
      color: '#fffdf7',
      shadeColor: '#efd7a4',
      bevel: 10,
      elevation: 0,
      texture: [64, 0.16],
    }),
    positionShape(6, -6, drawYolk(60)),
    scatterPepper(22, [0, 0, 105]),
  ];
}

export const drawBoiledEggHalf = (): Shape => [
  drawSolid('M0 -88 C50 -88 70 -16 68 18 C64 100 -64 100 -68 18 C-70 -16 -50 -88 0 -88Z', {
    color: '#fffaf0',
    shadeColor: '#dcb67c',
    bevel: 6,
    elevation: 8,
  }),
  positionShape(0, 12, drawYolk(42)),
];
