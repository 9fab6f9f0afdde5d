import {
  applyMaterial,
  createArc,
  createBlob,
  createBox,
  createEllipse,
  createSeries,
  createWave,
  darkenColor,
  drawSolid,
  fillBlurredPath,
  positionShape,
  sampleItem,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Area,
  type Shape,
} from '../primitives';
import { scatterPepper } from './garnishes';

export const drawGrillMarks = (count: number, spacing: number, width: number, color = '#4a1f0a'): Shape =>
  createSeries(count, (index) => {
    const [x, reach] = [(index - (count - 1) / 2) * spacing, (count * spacing) / 2];
    return strokeBlurredPath(`M${x - reach * 0.4} ${reach} L${x + reach * 0.4} ${-reach}`, color, width, 0.8);
  });

export const drawGrilledChunk = (color = '#dc9a4e') =>
  drawSolid(
    createBox(88, 70, 26, 9),
    { color, bevel: 11, gloss: 0.4, texture: [26, 0.4, 6], mottle: [darkenColor(color), 30, 0.4] },
    drawGrillMarks(3, 28, 9),
  );

export const drawGlazedChunk = () =>
  drawSolid(createBlob(58, 48, 0.2, 10), {
    color: sampleItem(['#e8801e', '#df6f17', '#ee8f26']),
    shadeColor: '#9c3008',
    bevel: 17,
    gloss: 0.9,
    texture: [30, 0.5, 10],
  });

export const drawShrimpTail = (): Shape =>
  [-20, 18].map((rotation) =>
    positionShape(
      0,
      0,
      drawSolid(
        'M-6 -9 Q36 -24 66 0 Q36 22 -6 9Z',
        { color: '#ea5428', bevel: 5, gloss: 0.5 },
        strokePath('M0 -3 L54 -6 M0 3 L54 6', '#b92f12', 2, 0.6),
      ),
      rotation,
    ),
  );

export const drawShrimp = (): Shape => [
  positionShape(26, 46, drawShrimpTail(), -22, 0.75),
  drawSolid(
    'M40 -52 C0 -84 -70 -58 -68 0 C-66 52 -10 72 32 56 L28 34 C0 40 -24 26 -22 0 C-20 -22 6 -24 30 -14 C52 -12 58 -38 40 -52Z',
    { color: '#ffd2b0', shadeColor: '#ea6a38', bevel: 8, gloss: 0.7 },
    [
      strokeBlurredPath(createArc(64, 60, 310), '#f4662e', 26),
      createSeries(7, (index) =>
        positionShape(0, 0, strokePath('M20 0 Q44 10 74 0', '#e8562a', 5, 0.7), 78 + index * 34),
      ),
    ],
  ),
];

export const drawScrambledEgg = () =>
  drawSolid(createBlob(28, 20, 0.35), {
    color: '#ffd84f',
    bevel: 6,
    texture: [20, 0.3, 6],
    mottle: ['#fff3bd', 22, 0.45],
  });

export const drawSalmonCube = () =>
  drawSolid(
    createBox(72, 66, 15, 6),
    { color: sampleItem(['#fa7a48', '#f56a3c']), bevel: 8, gloss: 0.6 },
    [-36, -14, 8, 30].map((x) =>
      strokePath(`M${x - 10} 40 Q${x + 14} 0 ${x + 10} -40`, '#ffd5bb', 3.5, 0.75),
    ),
  );

export const drawBeefStrip = (color = '#8f4a24') =>
  drawSolid(createBlob(72, 30, 0.24, 11), {
    color,
    bevel: 9,
    gloss: 0.55,
    texture: [26, 0.4, 6],
    mottle: [darkenColor(color), 28, 0.45],
  });

export const scatterGroundBeef = (count: number, area: Area) =>
  scatterShapes(count, area, () =>
    drawSolid(createBlob(21, 17, 0.3), {
      color: sampleItem(['#8a4420', '#9f5428', '#773718']),
      bevel: 6,
      gloss: 0.3,
      texture: [13, 0.5, 5],
    }),
  );

export const drawSteakSlice = () =>
  drawSolid(
    createBox(62, 230, 30, 7),
    { color: '#6e3417', bevel: 6, elevation: 8, gloss: 0.4, texture: [17, 0.3, 5] },
    [
      fillBlurredPath(createBox(44, 204, 22), '#b8785a', 3),
      fillBlurredPath(createBox(28, 165, 14), '#e0645c', 6),
    ],
  );

export const drawChickenSlice = (crustColor = '#cf7d2c') =>
  drawSolid(
    createBox(74, 220, 38, 7),
    { color: '#f9e6c4', bevel: 7, elevation: 8, gloss: 0.65, texture: [28, 0.3, 5] },
    positionShape(
      14,
      0,
      drawSolid(
        createBox(66, 240, 20),
        { color: crustColor, bevel: 6, elevation: 0, mottle: [darkenColor(crustColor), 30, 0.5] },
        positionShape(0, 0, drawGrillMarks(4, 50, 11), 90),
      ),
    ),
  );

const drawYolk = (radius: number) =>
  drawSolid(
    createEllipse(radius),
    { color: '#ffb41c', shadeColor: '#ee7d0a', bevel: radius / 3.5, elevation: 3 },
    strokeBlurredPath(createArc(radius * 0.6, 200, 255), '#ffffff', radius / 7, 0.85),
  );

export function drawFriedEgg(): Shape {
  const outline = createBlob(145, 135, 0.12, 13);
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

export function drawBaconStrip(): Shape {
  const path = createWave(360, 17, 8);
  return applyMaterial(
    [
      strokePath(path, '#b53a22', 64),
      positionShape(0, -12, strokePath(path, '#f6c596', 13)),
      positionShape(6, 16, strokePath(path, '#eba274', 8)),
    ],
    createBox(440, 110, 0),
    {
      color: '#b53a22',
      bevel: 6,
      elevation: 7,
      gloss: 0.5,
      texture: [26, 0.4, 7],
      mottle: ['#8c2812', 36, 0.3],
    },
  );
}

export const drawSimmeredChunk = (color: string) =>
  drawSolid(createBox(92, 72, 30, 12), {
    color,
    bevel: 13,
    elevation: 6,
    gloss: 0.55,
    texture: [32, 0.35, 7],
    mottle: [darkenColor(color, 0.7), 34, 0.35],
  });
