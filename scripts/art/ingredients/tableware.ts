import {
  arrangeInRow,
  clipShape,
  createArc,
  createBox,
  createEllipse,
  darkenColor,
  drawSolid,
  fillBlurredPath,
  fillPath,
  lightenColor,
  positionShape,
  strokeBlurredPath,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';
import { scatterChiliFlakes, scatterFlakes } from './garnishes';

/** 92% of the 1000-unit canvas, which leaves 40 units for the shadow. */
const PLATE_RADIUS = 460;
const PORCELAIN_COLOR = '#fbf8f1';
export const SLATE_COLOR = '#525c66';
export const CELADON_COLOR = '#a9d2cf';
export const LIGHT_BLUE_COLOR = '#8fb4d6';

export const RIM_COLORS = {
  teal: '#2f7479',
  navy: '#2d4a7e',
  blue: '#5b93bd',
  terracotta: '#c25c2e',
  red: '#a3342a',
  sage: '#6f9e78',
  mustard: '#dfa42f',
  charcoal: '#625d5a',
};

const drawRim = (rimColor: string): Shape => [
  positionShape(5, 13, fillBlurredPath(createEllipse(PLATE_RADIUS - 3), '#1c1208', 9, 0.36)),
  fillPath(createEllipse(PLATE_RADIUS), rimColor),
  strokeBlurredPath(createArc(450, 190, 280), '#ffffff', 7, 0.4),
  strokeBlurredPath(createArc(452, 0, 110), '#000000', 8, 0.18),
];

export const drawPlate = (rimColor: string, surfaceColor = PORCELAIN_COLOR): Shape => [
  drawRim(rimColor),
  fillPath(createEllipse(440), surfaceColor),
  strokeBlurredPath(createEllipse(392), darkenColor(surfaceColor), 30, 0.25),
  strokeBlurredPath(createArc(384, 160, 310), darkenColor(surfaceColor), 30, 0.3),
  strokeBlurredPath(createArc(396, 10, 100), lightenColor(surfaceColor), 14, 0.5),
  strokePath(createEllipse(428), rimColor, 2.5, 0.5),
];

/** Draws a bowl whose wall casts a shadow on `contents`, which should fill a radius of 400. */
export const drawBowl = (rimColor: string, contents: Shape, wallColor = PORCELAIN_COLOR): Shape => [
  drawRim(rimColor),
  fillPath(createEllipse(438), wallColor),
  clipShape(createEllipse(438), [
    fillBlurredPath(createEllipse(412), darkenColor(wallColor), 12, 0.8),
    contents,
    positionShape(16, 24, strokeBlurredPath(createEllipse(472), '#3a1a05', 60, 0.24)),
  ]),
];

/** Draws a small cup of sauce with optional `toppings`. */
export const drawDipCup = (x: number, y: number, radius: number, color: string, toppings: Shape = '') =>
  positionShape(x, y, [
    drawSolid(createEllipse(radius), { color: '#ffffff', shadeColor: '#cfc6b6', bevel: 6, elevation: 10 }),
    fillPath(createEllipse(radius * 0.87), '#e2dacb'),
    drawSolid(
      createEllipse(radius * 0.8),
      { color, bevel: 9, elevation: 0, gloss: 0.6, texture: [70, 0.25] },
      [
        strokeBlurredPath(createArc(radius * 0.46, -30, 170), darkenColor(color), 9, 0.5),
        strokeBlurredPath(createArc(radius * 0.22, 120, 380), darkenColor(color), 8, 0.45),
        strokeBlurredPath(createArc(radius * 0.52, 195, 265), '#ffffff', 7, 0.65),
      ],
    ),
    toppings,
  ]);

export function drawCheckeredNapkin(color: string, rotation: number): Shape {
  const stripes = arrangeInRow(7, [-264, 0, 0], [264, 0, 0], () =>
    fillPath(createBox(44, 640, 1), color, 0.48),
  );
  const material: Material = { color: '#fffaf0', bevel: 3, texture: [6, 0.12] };
  return positionShape(
    0,
    0,
    drawSolid(createBox(610, 610, 16, 3), material, [stripes, positionShape(0, 0, stripes, 90)]),
    rotation,
  );
}

export const drawKetchupCup = (x: number, y: number) => drawDipCup(x, y, 105, '#cf2618');

export const drawHerbDipCup = (x: number, y: number) =>
  drawDipCup(x, y, 112, '#faf3dc', scatterFlakes(34, [0, 0, 66], ['#3f9433', '#2f7d2c'], 4.5));

export const drawChiliDipCup = (x: number, y: number) =>
  drawDipCup(x, y, 112, '#f0641c', scatterChiliFlakes(26, [0, 0, 66]));
