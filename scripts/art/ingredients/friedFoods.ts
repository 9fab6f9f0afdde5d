import {
  convertPolarToPoint,
  createBox,
  createPolygon,
  createSeries,
  drawSolid,
  sampleItem,
  sampleOffset,
  sampleRange,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';

export const BREADING: Material = {
  color: '#efb048',
  shadeColor: '#a85612',
  bevel: 14,
  elevation: 10,
  texture: [12, 0.65, 7],
  mottle: ['#cf7c20', 30, 0.5],
};

export const BATTER: Material = {
  ...BREADING,
  color: '#eda63e',
  shadeColor: '#96440c',
  mottle: ['#c26a18', 34, 0.55],
  bevel: 20,
  texture: [23, 0.9, 17],
  gloss: 0.2,
};

export const drawFry = (length = 220, width = 34) =>
  drawSolid(
    createBox(length * sampleRange(0.75, 1.1), width, 8, 3),
    {
      color: sampleItem(['#fbd05c', '#f8c448', '#fdda74']),
      shadeColor: '#d1851e',
      bevel: 5,
      elevation: 7,
      texture: [22, 0.15, 2],
      mottle: ['#e89f2e', 70, 0.4],
    },
    [strokePath(`M${-length} ${width * 0.4} L${length} ${width * 0.3}`, '#dd9426', width * 0.3, 0.5)],
  );

export const drawTortillaChip = () =>
  drawSolid(
    createPolygon(
      createSeries(3, (index) =>
        convertPolarToPoint(sampleRange(98, 112), index * 120 - 90 + sampleOffset(7)),
      ),
      14,
    ),
    {
      color: sampleItem(['#f9cd5e', '#f5c04a', '#fbd875']),
      shadeColor: '#d68d24',
      bevel: 5,
      elevation: 8,
      texture: [46, 0.25, 5],
      mottle: ['#b9741f', 7, 0.2],
    },
  );

/** Draws a chicken leg with its bone pointing right. */
export const drawDrumstick = (material: Material): Shape => [
  drawSolid('M90 -17 L168 -14 C196 -46 226 -16 204 0 C226 18 196 46 168 14 L90 17Z', {
    color: '#f6e2bb',
    bevel: 7,
  }),
  drawSolid(
    'M-170 0 C-170 -104 -56 -110 16 -64 Q76 -28 140 -29 Q156 0 140 29 Q76 28 16 64 C-56 110 -170 104 -170 0Z',
    material,
  ),
];
