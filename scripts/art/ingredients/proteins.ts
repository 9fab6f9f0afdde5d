import {
  applyMaterial,
  arrangeInRow,
  createArc,
  createBlob,
  createBox,
  createPolygon,
  createSeries,
  createWave,
  darkenColor,
  drawSolid,
  fillBlurredPath,
  lightenColor,
  positionShape,
  sampleItem,
  sampleOffset,
  sampleRange,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Area,
  type Material,
  type Point,
  type Shape,
} from '../primitives';

export const drawGrillMarks = (count: number, spacing: number, width: number, color = '#4a1f0a'): Shape =>
  createSeries(count, (index) => {
    const [x, reach] = [(index - (count - 1) / 2) * spacing, (count * spacing) / 2];
    return strokeBlurredPath(`M${x - reach * 0.4} ${reach} L${x + reach * 0.4} ${-reach}`, color, width, 0.8);
  });

export const drawGrilledChunk = (color = '#e8a654') =>
  drawSolid(
    createBox(88, 70, 26, 9),
    { color, bevel: 11, gloss: 0.4, texture: [26, 0.4, 6], mottle: [darkenColor(color), 30, 0.4] },
    drawGrillMarks(3, 28, 9),
  );

export const drawGlazedChunk = () =>
  drawSolid(createBlob(60, 48, 0.28, 9), {
    color: sampleItem(['#e8801e', '#df6f17', '#ee8f26']),
    shadeColor: '#8f2806',
    bevel: 17,
    gloss: 0.9,
    texture: [28, 0.6, 13],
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
    { color: '#ffdcb8', shadeColor: '#d8481a', bevel: 8, elevation: 8, gloss: 0.7 },
    [
      strokeBlurredPath(createArc(64, 60, 310), '#f4561a', 32),
      createSeries(7, (index) =>
        positionShape(0, 0, strokePath('M20 0 Q44 10 74 0', '#e8562a', 5, 0.7), 78 + index * 34),
      ),
    ],
  ),
];

export const drawSalmonCube = () =>
  drawSolid(
    createBox(72, 66, 15, 6),
    { color: sampleItem(['#fa7a48', '#f56a3c']), bevel: 8, gloss: 0.6 },
    [-36, -14, 8, 30].map((x) =>
      strokePath(`M${x - 10} 40 Q${x + 14} 0 ${x + 10} -40`, '#ffd5bb', 3.5, 0.75),
    ),
  );

export const drawBeefStrip = (color = '#a85628') =>
  drawSolid(
    createBox(118, 62, 16, 11),
    { color, bevel: 4, elevation: 6, gloss: 0.25, texture: [40, 0.25, 12] },
    [
      fillBlurredPath(createBox(88, 32, 14), lightenColor(color, 0.5), 7, 0.8),
      arrangeInRow(6, [-48, 0, 24], [48, 0, 24], () =>
        strokePath(`M0 -34 Q${sampleOffset(10)} 0 0 ${sampleRange(6, 34)}`, darkenColor(color), 3, 0.6),
      ),
      strokeBlurredPath('M-64 30 L64 30', darkenColor(color, 1.5), 18, 0.9),
    ],
  );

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

export const GRILLED_CHICKEN: Material = {
  color: '#e6a24c',
  shadeColor: '#9c4c14',
  bevel: 9,
  gloss: 0.4,
  texture: [30, 0.3, 3],
  mottle: ['#a85418', 30, 0.45],
};

export const SPICED_CHICKEN: Material = {
  color: '#dc6a22',
  bevel: 22,
  elevation: 13,
  gloss: 0.45,
  texture: [28, 0.5, 8],
  mottle: ['#7a2a0c', 34, 0.42],
};

/** Draws a tapered fillet cut crosswise, with the white meat showing beside each slice. */
export function drawSlicedFillet(
  sliceCount: number,
  radius: number,
  radiusY: number,
  crust: Material,
  drawDetails: () => Shape = () => '',
): Shape {
  const sliceWidth = (radius * 2) / sliceCount;
  return createSeries(sliceCount, (index) => {
    const centerX = radius - (index + 0.5) * sliceWidth;
    const lowerEdge = createSeries(5, (_, fraction): Point => {
      const x = (fraction - 0.5) * (sliceWidth - 14);
      return [x, radiusY * Math.sqrt(1 - ((centerX + x) / radius) ** 4) * (0.92 - (0.16 * centerX) / radius)];
    });
    const outline = createPolygon([...lowerEdge, ...lowerEdge.map(([x, y]): Point => [x, -y]).reverse()], 12);
    return positionShape(
      centerX,
      sampleOffset(12),
      [
        positionShape(
          13,
          3,
          drawSolid(outline, { color: '#fbe8c8', bevel: 4, elevation: 9, texture: [14, 0.2, 3] }),
        ),
        drawSolid(outline, { ...crust, bevel: 9, elevation: 0 }, drawDetails()),
      ],
      sampleOffset(2) + (5 * centerX) / radius,
    );
  });
}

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
