import {
  createBlob,
  createPolygon,
  darkenColor,
  drawSolid,
  fillPath,
  positionShape,
  sampleOffset,
  strokeBlurredPath,
  type Point,
  type Shape,
} from '../primitives';
import { scatterFlakes } from './garnishes';
import { drawGrillMarks, GRILLED_CHICKEN } from './proteins';

const CHICKEN_PIECE_OUTLINE: Point[] = [
  [-62, -22],
  [-14, -40],
  [56, -30],
  [64, 14],
  [10, 28],
  [-50, 30],
];

/** Draws a seared piece of chicken breast with the white meat showing along one side. */
export function drawChickenPiece(color = '#f7d08a'): Shape {
  const outline = createPolygon(
    CHICKEN_PIECE_OUTLINE.map(([x, y]) => [x + sampleOffset(11), y + sampleOffset(7)]),
    20,
  );
  return [
    positionShape(
      4,
      18,
      drawSolid(outline, {
        color: '#fff3da',
        shadeColor: '#d9a860',
        bevel: 4,
        elevation: 10,
        texture: [12, 0.2, 5],
      }),
    ),
    drawSolid(
      outline,
      {
        ...GRILLED_CHICKEN,
        color,
        bevel: 7,
        elevation: 0,
        gloss: 0.55,
        texture: [24, 0.3, 7],
        mottle: [darkenColor(color), 30, 0.45],
      },
      drawGrillMarks(2, 46, 11, '#6b2a0a'),
    ),
  ];
}

const CUBE_OUTLINE: Point[] = [
  [-42, -40],
  [22, -40],
  [42, -20],
  [42, 42],
  [-22, 42],
  [-42, 22],
];

const CUBE_FACE = 'M-44 -42 L22 -42 L22 22 L-44 22Z';

/** Draws a cube of curd with three visible faces, with `coating` painted over them. */
const drawCurdCube = (coating: Shape) =>
  drawSolid(
    createPolygon(CUBE_OUTLINE, 7),
    { color: '#fdf3d8', shadeColor: '#d3a45a', bevel: 4, elevation: 8, texture: [11, 0.14, 3] },
    [fillPath('M22 -40 L44 -20 L44 44 L22 22Z', '#ecd6a2'), fillPath(CUBE_FACE, '#fffdf4'), coating],
  );

const drawSearedFace = (details?: Shape) =>
  drawSolid(
    CUBE_FACE,
    {
      color: '#f6bc48',
      shadeColor: '#b45e14',
      bevel: 7,
      elevation: 0,
      texture: [12, 0.25],
      mottle: ['#d07c1e', 20, 0.5],
    },
    details,
  );

export const drawPlainTofuCube = () => drawCurdCube('');

export const drawFriedTofuCube = () => drawCurdCube(drawSearedFace());

export const drawGrilledPaneerCube = () =>
  drawCurdCube(drawSearedFace(positionShape(-10, -10, drawGrillMarks(3, 24, 7))));

export const drawSimmeredPaneerCube = (sauceColor: string) =>
  drawCurdCube([
    fillPath(createPolygon(CUBE_OUTLINE, 7), '#fbd070', 0.3),
    strokeBlurredPath(createBlob(54, 54, 0.3), sauceColor, 24, 0.85),
    scatterFlakes(9, [0, 0, 32], [sauceColor], 2.6),
  ]);
