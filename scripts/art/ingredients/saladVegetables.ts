import {
  arrangeInRing,
  arrangeInRow,
  createArc,
  createBlob,
  createBox,
  createEllipse,
  darkenColor,
  drawSolid,
  drawStrand,
  fillBlurredPath,
  fillPath,
  lightenColor,
  positionShape,
  sampleItem,
  sampleOffset,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Area,
  type Shape,
} from '../primitives';

export function drawLettuceLeaf(colors = ['#6db83a', '#86c846', '#4f9f30', '#a2d45a']): Shape {
  const color = sampleItem(colors);
  const veinColor = lightenColor(color, 2);
  return drawSolid(
    createBlob(96, 66, 0.17, 30),
    { color, bevel: 7, elevation: 7, texture: [34, 0.4], gloss: 0.2 },
    [
      strokeBlurredPath('M-96 0 L30 0', veinColor, 44, 0.6),
      fillPath('M-110 -9 Q0 -10 78 0 Q0 2 -110 9Z', veinColor),
      [-70, -35, 0, 30].map((x) =>
        strokePath(`M${x + 44} -44 Q${x + 30} -14 ${x} -2 Q${x + 30} 12 ${x + 44} 42`, veinColor, 2.6, 0.8),
      ),
    ],
  );
}

export const drawTomatoSlice = (radius = 44) =>
  drawSolid(
    createEllipse(radius),
    { color: '#e2301e', bevel: 5, elevation: 6, gloss: 0.5 },
    positionShape(
      0,
      0,
      [
        fillPath(createEllipse(39), '#f45e42'),
        arrangeInRing(4, 20, () => [
          fillPath('M-17 -5 Q0 -21 17 -5 Q6 13 0 13 Q-6 13 -17 -5Z', '#cc2a14'),
          [-7, 0, 7].map((x) => strokePath(`M${x} -5 L${x * 0.7} -1`, '#ffd470', 3.4)),
        ]),
      ],
      0,
      radius / 44,
    ),
  );

export const drawRedOnionSlice = (radius = 52): Shape => [
  drawStrand(createArc(radius, 0, 250), '#9c3a86', 13),
  strokePath(createArc(radius - 4, 0, 250), '#f8e6f3', 6),
];

export const drawOliveSlice = () => drawStrand(createEllipse(15, 13), '#3b3034', 13);

export function drawBellPepperStrip(colors = ['#e5341f', '#48a032', '#ffc226']): Shape {
  const color = sampleItem(colors);
  return drawSolid(
    'M-80 34 Q-84 -6 -44 -14 Q20 -24 84 4 L62 24 Q10 6 -38 16 Q-54 20 -56 38Z',
    { color, bevel: 4, elevation: 5, gloss: 0.5 },
    strokeBlurredPath('M66 26 Q10 6 -38 16 Q-54 20 -56 40', lightenColor(color, 1.3), 22, 0.85),
  );
}

export const drawCarrotSlice = () =>
  drawSolid(
    createBlob(36, 31, 0.05),
    { color: '#f77f1e', bevel: 5, gloss: 0.3 },
    fillBlurredPath(createBlob(16), '#ffb050', 2),
  );

export const drawMushroomSlice = () =>
  drawSolid(
    'M-48 10 C-56 -52 56 -52 48 10 Q34 22 15 12 L18 44 Q0 52 -18 44 L-15 12 Q-34 22 -48 10Z',
    { color: '#efd6ac', bevel: 5, gloss: 0.3 },
    [
      strokePath('M-48 10 C-56 -52 56 -52 48 10', '#8d5a2e', 14),
      strokePath('M-33 10 Q-24 -6 -16 8 M33 10 Q24 -6 16 8', '#7a4a26', 9),
    ],
  );

export const drawSnowPea = () =>
  drawSolid(
    'M-80 6 C-40 -36 44 -34 82 -6 C44 30 -40 30 -80 6Z',
    { color: '#6dba38', bevel: 7, gloss: 0.7 },
    arrangeInRow(5, [-46, 0, 0], [46, -4, 0], () => fillBlurredPath(createEllipse(9), '#b5e070', 2.5)),
  );

export const drawAsparagusSpear = (): Shape => [
  drawSolid(
    createBox(28, 380, 10, 2),
    { color: '#72b23a', bevel: 7, gloss: 0.6, mottle: ['#3d6f1e', 36, 0.35] },
    arrangeInRow(4, [-4, -120, 0], [5, 130, 0], () => fillPath('M-8 8 L0 -12 L8 8Z', '#3a7325')),
  ),
  arrangeInRow(7, [0, -172, 0], [0, -228, 0], (index) =>
    positionShape(
      (index % 2 ? 1 : -1) * (9 - index * 1.4),
      0,
      drawSolid(createEllipse(11, 20), { color: '#4f9230', bevel: 4, elevation: 2 }),
    ),
  ),
];

export const drawCornCob = (): Shape => [
  drawSolid(createBox(290, 128, 40), { color: '#d9951a', bevel: 10, elevation: 10 }),
  [-52, 52, -28, 28, 0].map((y) =>
    arrangeInRow(11, [-130 + Math.abs(y) / 6, y, 0], [130 - Math.abs(y) / 6, y, 0], () =>
      drawSolid(createBox(26, 29 - Math.abs(y) / 9, 10), {
        color: sampleItem(['#ffd43b', '#ffd43b', '#ffe066', '#fbc324', '#fbc324', '#e09a24']),
        bevel: 5,
        elevation: 0,
        gloss: 0.6,
      }),
    ),
  ),
];

/** Draws a tapered strip of a leaf, such as shredded cabbage. */
export function drawLeafStrip(length: number, width: number, colors: string[]): Shape {
  const [end, bend] = [length / 2, sampleOffset(length / 2.5)];
  const path = `M${-end} 0 Q0 ${bend - width} ${end} 0 L${end} 5 Q0 ${bend + width} ${-end} 7Z`;
  const color = sampleItem(colors);
  return [
    strokePath(path, darkenColor(color, 2), 9, 0.1),
    strokePath(path, darkenColor(color, 0.7), 3),
    fillPath(path, color),
  ];
}

export const scatterShreddedLettuce = (count: number, area: Area) =>
  scatterShapes(count, area, () => drawLeafStrip(92, 20, ['#8cc84b', '#bfe384', '#6db83a']));
