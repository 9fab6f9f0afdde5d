import {
  clipShape,
  createArc,
  createBlob,
  createEllipse,
  createWave,
  darkenColor,
  drawSolid,
  drawStrand,
  fillPath,
  lightenColor,
  positionShape,
  sampleOffset,
  sampleRange,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';
import { drawBowl } from './tableware';

export const MARINARA: Material = {
  color: '#d4381c',
  bevel: 10,
  elevation: 4,
  gloss: 0.5,
  texture: [26, 0.5, 14],
  mottle: ['#a82210', 26, 0.45],
};

export const MELTED_CHEESE: Material = {
  color: '#ffe28c',
  shadeColor: '#eea030',
  bevel: 8,
  elevation: 3,
  gloss: 0.4,
  texture: [48, 0.25, 18],
  mottle: ['#f2a430', 42, 0.45],
};

export const drawSauce = (path: string, color: string) =>
  drawSolid(path, { color, bevel: 7, elevation: 2.5, gloss: 0.6, texture: [46, 0.35] });

/** Draws a spoonful of a thick sauce, such as sour cream. */
export const drawDollop = (radius: number, color = '#fffdf6'): Shape =>
  [1, 0.68, 0.34].map((scale) =>
    positionShape(
      sampleOffset(5),
      (scale - 1) * 10,
      drawSolid(createBlob(radius * scale, radius * scale * 0.92, 0.12), {
        color,
        shadeColor: darkenColor(color, 0.6),
        bevel: radius / 6,
        elevation: scale === 1 ? 5 : 0,
        gloss: 0.4,
      }),
    ),
  );

export const drawDrizzle = (width: number, amplitude: number, color = '#fffaec') =>
  drawStrand(createWave(width, amplitude, Math.round(width / 42) + 2), color, 12);

/** Draws a bowl of liquid. `submerged` shows through the surface and `toppings` lies on it. */
export const drawSoupBowl = (
  rimColor: string,
  brothColor: string,
  submerged: Shape,
  toppings: Shape,
  wallColor?: string,
) =>
  drawBowl(
    rimColor,
    [
      drawSolid(createEllipse(394), {
        color: brothColor,
        bevel: 16,
        elevation: 0,
        mottle: [lightenColor(brothColor, 0.4), 130, 0.5],
      }),
      clipShape(createEllipse(392), submerged),
      fillPath(createEllipse(394), brothColor, 0.42),
      scatterShapes(80, [0, 0, 360], () => {
        const droplet = createEllipse(sampleRange(3, 12));
        return positionShape(16, 0, [
          fillPath(droplet, lightenColor(brothColor), 0.5),
          strokePath(droplet, '#fff6d8', 1.5, 0.45),
        ]);
      }),
      strokeBlurredPath(createArc(372, 15, 70), '#ffffff', 10, 0.5),
      toppings,
    ],
    wallColor,
  );
