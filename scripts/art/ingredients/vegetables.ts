import {
  arrangeInRing,
  createBlob,
  createBox,
  createEllipse,
  createSeries,
  drawSolid,
  drawStrand,
  fillBlurredPath,
  fillPath,
  positionShape,
  sampleItem,
  sampleOffset,
  scatterShapes,
  strokeBlurredPath,
  type Area,
  type Shape,
} from '../primitives';
import { scatterFlakes, scatterHerbs } from './garnishes';

export const drawCube = (size: number, colors: string[]) =>
  drawSolid(createBox(size, size * 0.9, size / 4, size / 9), {
    color: sampleItem(colors),
    bevel: size / 7,
    gloss: 0.5,
  });

export const drawShred = (length: number, width: number, colors: string[]) =>
  drawStrand(`M${-length / 2} 0 Q0 ${sampleOffset(length / 2.5)} ${length / 2} 0`, sampleItem(colors), width);

export const drawPea = (radius = 14, radiusY = radius) =>
  drawSolid(createEllipse(radius, radiusY), {
    color: sampleItem(['#7dbd3c', '#8fca48']),
    bevel: 6,
    gloss: 0.6,
  });

export const drawBean = (colors: string[]) =>
  drawSolid('M-23 0 C-24 -18 -8 -15 0 -12 C8 -15 24 -18 23 0 C21 19 -21 19 -23 0Z', {
    color: sampleItem(colors),
    bevel: 6,
    gloss: 0.6,
  });

export const drawChickpea = () =>
  drawSolid(createBlob(20, 18, 0.1), { color: '#e6b566', bevel: 7, gloss: 0.4 });

export const drawCornKernel = () => drawCube(24, ['#ffd43b', '#fbc324', '#ffe066']);

export const drawCucumberSlice = () =>
  drawSolid(createEllipse(56), { color: '#2f7330', bevel: 3, elevation: 5 }, [
    fillPath(createEllipse(50), '#c5e392'),
    fillBlurredPath(createEllipse(42), '#ecf7cf', 4),
    arrangeInRing(3, 17, () => fillPath(createEllipse(19, 14), '#c6e29a')),
    arrangeInRing(9, 20, () => fillPath(createEllipse(2.8, 7), '#fbfdea')),
  ]);

const drawFloret = (stemColor: string, budColors: string[]): Shape => [
  drawSolid('M-34 0 L34 0 Q12 40 16 78 L-16 78 Q-12 40 -34 0Z', { color: stemColor, bevel: 7 }),
  scatterShapes(7, [0, -8, 44, 26], () =>
    drawSolid(createBlob(28), {
      color: sampleItem(budColors),
      bevel: 9,
      elevation: 3,
      texture: [9, 0.9, 6],
    }),
  ),
];

export const drawBroccoli = () => drawFloret('#a3cf62', ['#3d8f2f', '#4c9f35']);

export const drawCauliflower = () => drawFloret('#f6e6ac', ['#fff3cc', '#fde9ac']);

export const drawAvocadoFan = (sliceCount: number): Shape =>
  createSeries(sliceCount, (_, fraction) =>
    positionShape(
      (0.5 - fraction) * sliceCount * -26,
      0,
      drawSolid(
        'M10 -100 C-62 -70 -62 70 10 100 C22 60 -2 40 -2 0 C-2 -40 22 -60 10 -100Z',
        { color: '#dbe77f', shadeColor: '#a8c24a', bevel: 4, elevation: 4 },
        strokeBlurredPath('M10 -100 C-62 -70 -62 70 10 100', '#5c9e2c', 26),
      ),
      (fraction - 0.5) * 24,
    ),
  );

export const scatterPicoDeGallo = (count: number, area: Area): Shape => [
  scatterShapes(count, area, () => drawCube(30, ['#e23a26', '#ee5034', '#d9301f', '#e8452c', '#fcf3e8'])),
  scatterHerbs(Math.ceil(count / 2), area),
];

export const drawGuacamole = (radius: number): Shape => [
  drawSolid(createBlob(radius, radius, 9 / radius, 18), {
    color: '#a3c447',
    bevel: radius / 7,
    texture: [40, 0.6, 18],
    mottle: ['#cfdf72', 36, 0.45],
    gloss: 0.2,
  }),
  scatterShapes(Math.round(radius / 9), [0, 0, radius * 0.78], () =>
    drawCube(18 + radius / 11, ['#cbde70', '#8fb93c', '#b9d35c']),
  ),
  scatterFlakes(Math.round(radius / 6), [0, 0, radius * 0.72], ['#2f7d2c', '#3f9433', '#e23a26'], 7),
];

export const drawBeanSprout = (): Shape => [
  drawShred(100, 11, ['#fffbea']),
  positionShape(50, 0, drawShred(12, 15, ['#efdc62'])),
];
