import {
  createArc,
  createBlob,
  createBox,
  createSeries,
  darkenColor,
  drawSolid,
  positionShape,
  sampleItem,
  strokeBlurredPath,
  strokePath,
  type Shape,
} from '../primitives';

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
