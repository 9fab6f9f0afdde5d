import { BREADING } from '../ingredients/friedFoods';
import {
  drawChiliSlice,
  drawCilantroCluster,
  drawCitrusWedge,
  drawSauce,
  LIME,
  scatterFlakes,
  scatterGratedCheese,
  scatterHerbs,
  scatterPepper,
} from '../ingredients/garnishes';
import { drawLettuceLeaf, drawRedOnionSlice, drawTomatoSlice } from '../ingredients/saladVegetables';
import { drawButterPat } from '../ingredients/starches';
import { drawBowl, RIM_COLORS } from '../ingredients/tableware';
import {
  drawBean,
  drawCube,
  drawCucumberSlice,
  drawShred,
  scatterPicoDeGallo,
} from '../ingredients/vegetables';
import {
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createBox,
  createEllipse,
  drawMound,
  drawSolid,
  fillPath,
  positionShape,
  sampleItem,
  sampleOffset,
  sampleRange,
  scatterShapes,
} from '../primitives';

const drawCrouton = () =>
  drawSolid(createBox(54, 50, 9, 5), { ...BREADING, color: '#f5c970', bevel: 7, texture: [12, 0.45, 4] });

export const drawSalad = () =>
  drawBowl(
    '#b57a3e',
    [
      fillPath(createEllipse(365), '#2c6420'),
      arrangeInRing(15, 315, () => positionShape(0, 0, drawLettuceLeaf(), sampleOffset(40) - 90)),
      scatterShapes(44, [0, 0, 300], drawLettuceLeaf),
      scatterShapes(7, [0, 0, 310], drawCucumberSlice),
      scatterShapes(8, [0, 0, 300], drawRedOnionSlice),
      scatterShapes(10, [0, -10, 315], drawTomatoSlice),
      scatterShapes(12, [0, 0, 290], drawCrouton),
      scatterShapes(18, [0, 0, 300], () => drawCube(28, ['#fffaea'])),
      scatterPepper(60, [0, 0, 300]),
    ],
    '#e3b97f',
  );

export const drawSlaw = () =>
  drawBowl(RIM_COLORS.blue, [
    drawMound(760, [0, 0, 345], '#e9edbd', () =>
      drawShred(135, sampleRange(10, 17), [
        '#f9f8dc',
        '#eef4c6',
        '#fffcec',
        '#d3e89c',
        '#f9f8dc',
        '#b4d974',
        '#ff9433',
        '#a3479f',
      ]),
    ),
    scatterPepper(80, [0, 0, 320]),
    scatterHerbs(36, [0, 0, 300]),
    positionShape(0, -30, drawCilantroCluster(), 0, 1.5),
  ]);

const drawMacaroni = () =>
  drawSolid(
    'M-46 20 C-44 -44 44 -44 46 20 Q32 30 16 22 C14 -4 -14 -4 -16 22 Q-32 30 -46 20Z',
    {
      color: sampleItem(['#ffcb45', '#ffd65e', '#fcbf35']),
      shadeColor: '#e58f14',
      bevel: 7,
      elevation: 4,
      gloss: 0.6,
    },
    positionShape(31, 20, fillPath(createEllipse(9, 4), '#c9780f')),
  );

export const drawMacAndCheese = () =>
  drawBowl(RIM_COLORS.teal, [
    drawSauce(createBlob(392, 392, 0.02, 24), '#f7b428'),
    scatterShapes(210, [0, 0, 355], drawMacaroni),
    scatterFlakes(240, [0, -20, 220], ['#b9681c', '#d68c30', '#e9ac4c'], 5),
    scatterHerbs(40, [0, -20, 250]),
  ]);

export const drawMashedPotatoes = () =>
  drawBowl(
    RIM_COLORS.navy,
    [
      drawSolid(createBlob(365, 365, 0.05, 22), { color: '#fbe9b4', bevel: 30, texture: [60, 0.3, 12] }),
      [
        [10, 255],
        [7, 165],
      ].map(([count, radius]) =>
        arrangeInRing(count!, radius!, () =>
          drawSolid('M-140 40 C-110 -100 90 -110 150 30 C80 0 -20 90 -140 40Z', {
            color: '#fff2c8',
            shadeColor: '#e8c677',
            bevel: 17,
            elevation: 0,
            texture: [40, 0.2, 10],
          }),
        ),
      ),
      drawSolid(
        'M-170 -30 C-190 -190 120 -220 170 -70 C190 0 200 50 270 110 C320 170 240 230 190 170 C150 120 110 130 90 190 C70 280 -20 260 -20 190 C-30 120 -160 130 -170 -30Z',
        { color: '#b06c2c', bevel: 14, elevation: 3, gloss: 0.8, texture: [90, 0.2] },
      ),
      positionShape(-5, -45, drawButterPat(), 18, 1.2),
      scatterShapes(44, [0, -10, 290], () => drawShred(18, 8, ['#3f9433', '#5aa93c'])),
      scatterPepper(70, [0, 0, 300]),
    ],
    '#b7cfe6',
  );

export const drawBeans = () =>
  drawBowl(RIM_COLORS.mustard, [
    drawSauce(createBlob(396, 396, 0.015, 24), '#96481f'),
    scatterShapes(165, [0, 0, 360], () =>
      positionShape(0, 0, drawBean(['#b8643a', '#c67a4c', '#a3502c']), 0, 1.6),
    ),
    scatterGratedCheese(110, [0, -40, 140]),
    scatterPicoDeGallo(20, [0, -40, 95]),
    arrangeInRow(3, [130, -190, 0, 1.5], [215, -80, 60], () => drawChiliSlice()),
    positionShape(-80, -120, drawCilantroCluster(), 0, 1.5),
    positionShape(-260, -110, drawCitrusWedge(LIME), 110, 1.1),
  ]);
