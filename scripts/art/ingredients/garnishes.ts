import {
  applyMaterial,
  arrangeAtPoses,
  arrangeInRing,
  convertPolarToPoint,
  createArc,
  createBlob,
  createEllipse,
  createSeries,
  drawSolid,
  drawStrand,
  fillPath,
  lightenColor,
  positionShape,
  sampleItem,
  sampleOffset,
  sampleRange,
  scatterShapes,
  strokePath,
  type Area,
  type Shape,
} from '../primitives';
import { drawShred } from './vegetables';

const HERB_COLORS = ['#2f7d2c', '#3f9433', '#5aa93c'];

export const scatterFlakes = (count: number, area: Area, colors: string[], size: number) =>
  scatterShapes(count, area, () =>
    positionShape(
      size * 2,
      0,
      fillPath(createBlob(size * sampleRange(0.6, 1.3), size * 0.6, 0.5, 6), sampleItem(colors)),
    ),
  );

export const scatterHerbs = (count: number, area: Area) => scatterFlakes(count, area, HERB_COLORS, 7);

export const scatterPepper = (count: number, area: Area) =>
  scatterFlakes(count, area, ['#33241b', '#5a4030'], 2.8);

export const scatterChiliFlakes = (count: number, area: Area) =>
  scatterFlakes(count, area, ['#b52412', '#d9481c'], 4.5);

export const scatterSesame = (count: number, area: Area, color = '#fff3d4') =>
  scatterShapes(count, area, () => {
    const seed = 'M2 0 C8 -7 17 -4 17 0 C17 4 8 7 2 0Z';
    return [strokePath(seed, '#4a2408', 2.5, 0.25), fillPath(seed, color)];
  });

export const scatterScallions = (count: number, area: Area) =>
  scatterShapes(count, area, () =>
    drawStrand(createEllipse(14, sampleRange(8, 13)), sampleItem(['#3f9a34', '#66b840', '#a5d468']), 7.5),
  );

export const drawBasilLeaf = (color = '#3d9433') =>
  drawSolid('M-52 0 C-40 -46 24 -42 58 0 C24 40 -40 44 -52 0Z', { color, bevel: 8, gloss: 0.25 }, [
    strokePath('M-52 0 Q0 -5 52 0', lightenColor(color), 3, 0.8),
    [-32, -10, 12].map((x) =>
      strokePath(`M${x + 20} -22 L${x} -2 L${x + 20} 20`, lightenColor(color), 1.8, 0.55),
    ),
  ]);

export function drawCilantroLeaf(): Shape {
  const color = sampleItem(['#3f9433', '#4fa538', '#5fb23f']);
  const lobe = 'M0 2 L-10 -16 C-24 -24 -16 -36 -7 -30 C-10 -46 10 -46 7 -30 C16 -36 24 -24 10 -16Z';
  const lobes = [-72, 72, 0].map((rotation) =>
    positionShape(
      0,
      0,
      [fillPath(lobe, color), strokePath('M0 0 L0 -27', lightenColor(color), 1.6)],
      rotation + sampleOffset(8),
      rotation ? 0.86 : 1,
    ),
  );
  return applyMaterial([strokePath('M0 0 Q2 12 6 18', '#7dba4e', 3.5), lobes], createEllipse(44), {
    color,
    bevel: 2.5,
  });
}

export const LIME = { peelColor: '#4c9a2a', pulpColor: '#b4d94f' };
export const LEMON = { peelColor: '#f5c518', pulpColor: '#fbe267' };

export const drawCitrusWedge = ({ peelColor, pulpColor }: typeof LIME) =>
  drawSolid(`${createArc(90, 0, 180, 80)}Z`, { color: peelColor, bevel: 3, elevation: 7 }, [
    fillPath(createEllipse(81, 71), '#f9fadc'),
    createSeries(5, (index) =>
      drawSolid(
        `${createArc(74, index * 35 + 5, index * 35 + 35, 64)} L${convertPolarToPoint(9, index * 35 + 20)}Z`,
        {
          color: pulpColor,
          bevel: 3,
          elevation: 0,
          texture: [12, 0.35],
          gloss: 0.4,
        },
      ),
    ),
  ]);

export const drawChiliSlice = (color = '#3f8f2a'): Shape => [
  fillPath(createEllipse(22), lightenColor(color, 2), 0.8),
  arrangeInRing(4, 9, () => fillPath(createEllipse(4, 5.5), '#fdf3c8')),
  drawStrand(createBlob(25, 23, 0.06), color, 10),
];

export const scatterPeanuts = (count: number, area: Area) =>
  scatterShapes(count, area, () =>
    drawSolid(createBlob(13, 9, 0.3, 6), { color: sampleItem(['#e3b06a', '#f2d096']), bevel: 3 }),
  );

export const scatterShreddedCheese = (count: number, area: Area) =>
  scatterShapes(count, area, () => drawShred(52, 9, ['#ffb92e', '#ffcf4d', '#fff0bd']));

export const scatterGratedCheese = (count: number, area: Area) =>
  scatterFlakes(count, area, ['#fff8dc', '#fbecb9', '#fffdf2'], 6);

export const drawBasilCluster = () =>
  arrangeInRing(3, 44, () => positionShape(0, 0, drawBasilLeaf(), sampleOffset(20) - 90));

export const drawCilantroSprig = () =>
  arrangeAtPoses(
    [
      [0, 42, -52, 0.85],
      [0, 42, 48, 0.8],
      [0, 42, -4, 1.1],
    ],
    () => [drawStrand('M0 4 Q-4 -20 0 -48', '#86c450', 4.5), positionShape(0, -48, drawCilantroLeaf(), 14)],
  );
