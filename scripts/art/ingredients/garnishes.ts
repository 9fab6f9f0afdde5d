import {
  applyMaterial,
  arrangeInRing,
  convertPolarToPoint,
  createArc,
  createBlob,
  createEllipse,
  createSeries,
  createWave,
  darkenColor,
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
  const color = sampleItem(HERB_COLORS);
  const lobe = 'M0 0 L-14 -16 Q-20 -28 -10 -26 Q-12 -38 -4 -33 Q0 -44 4 -33 Q12 -38 10 -26 Q20 -28 14 -16Z';
  const lobes = [-68, 68, 0].map((rotation) =>
    positionShape(
      0,
      0,
      [fillPath(lobe, color), strokePath('M0 0 L0 -27', lightenColor(color), 1.6)],
      rotation,
    ),
  );
  return applyMaterial([strokePath('M0 0 Q2 14 8 24', '#7dba4e', 4), lobes], createEllipse(42), {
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

export const scatterShreddedCheese = (count: number, area: Area) =>
  scatterShapes(count, area, () => drawShred(52, 9, ['#ffb92e', '#ffcf4d', '#fff0bd']));

export const scatterGratedCheese = (count: number, area: Area) =>
  scatterFlakes(count, area, ['#fff8dc', '#fbecb9', '#fffdf2'], 6);

export const drawDrizzle = (width: number, amplitude: number, color = '#fffaec') =>
  drawStrand(createWave(width, amplitude, Math.round(width / 42) + 2), color, 12);

export const drawBasilCluster = () =>
  arrangeInRing(3, 44, () => positionShape(0, 0, drawBasilLeaf(), sampleOffset(20) - 90));

export const drawCilantroCluster = () => arrangeInRing(3, 22, drawCilantroLeaf);
