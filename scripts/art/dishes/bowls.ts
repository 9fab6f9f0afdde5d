import {
  drawBasilLeaf,
  drawCilantroLeaf,
  drawCitrusWedge,
  drawDollop,
  drawSauce,
  LIME,
  scatterHerbs,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import {
  drawBeefStrip,
  drawChickenSlice,
  drawFriedEgg,
  drawGrilledChunk,
  drawSalmonCube,
} from '../ingredients/proteins';
import { drawCarrotSlice, drawLettuceLeaf, drawMushroomSlice } from '../ingredients/saladVegetables';
import { drawRice } from '../ingredients/starches';
import { drawBowl, RIM_COLORS } from '../ingredients/tableware';
import {
  drawAvocadoFan,
  drawBean,
  drawBroccoli,
  drawCornKernel,
  drawCube,
  drawCucumberSlice,
  drawGuacamole,
  drawPea,
  drawShred,
  scatterPicoDeGallo,
} from '../ingredients/vegetables';
import {
  arrangeInRing,
  arrangeInRow,
  createBlob,
  createWave,
  drawStrand,
  positionShape,
  scatterShapes,
  type Area,
  type Shape,
} from '../primitives';

export const drawPokeBowl = () =>
  drawBowl(RIM_COLORS.charcoal, [
    drawRice([0, 0, 392]),
    scatterShapes(8, [-255, -105, 78, 100], drawCucumberSlice),
    scatterShapes(70, [-200, 210, 95], () => drawShred(105, 12, ['#7d2a7a', '#a3479f', '#bd6fb8'])),
    scatterShapes(70, [20, 295, 90, 62], () => drawShred(105, 10, ['#f67d1f', '#ff9a38'])),
    scatterShapes(22, [235, 165, 105], () => drawCube(56, ['#ffbe2b', '#ffcb3d'])),
    scatterShapes(56, [255, -105, 105, 125], () => drawPea(25, 17)),
    positionShape(0, -255, drawAvocadoFan(6), 8, 1.2),
    scatterShapes(25, [0, 10, 155], drawSalmonCube),
    positionShape(0, 10, drawStrand(createWave(250, 190, 9), '#ffd3a1', 10), 30),
    scatterSesame(60, [0, -90, 170, 250], '#2b2522'),
    scatterScallions(11, [0, 10, 135]),
  ]);

export const drawBurritoBowl = () =>
  drawBowl(RIM_COLORS.terracotta, [
    drawRice([0, 0, 392]),
    scatterHerbs(110, [0, 0, 380]),
    scatterShapes(70, [20, 280, 135, 75], () => drawShred(110, 18, ['#8cc84b', '#b7de78', '#68b03a'])),
    scatterShapes(85, [-235, 150, 120, 130], () => drawBean(['#3a242b', '#4a2c31'])),
    scatterShapes(135, [-240, -125, 120, 130], drawCornKernel),
    scatterPicoDeGallo(80, [250, -105, 115, 135]),
    positionShape(230, 155, drawGuacamole(128)),
    scatterShapes(21, [0, -195, 125, 165], drawGrilledChunk),
    positionShape(-10, 75, drawDollop(88)),
    positionShape(105, 0, drawCitrusWedge(LIME), -50),
    scatterShapes(7, [0, -40, 230], drawCilantroLeaf),
  ]);

export const drawRiceBowl = () =>
  drawBowl(
    RIM_COLORS.navy,
    [
      drawRice([0, 0, 385]),
      scatterShapes(7, [-205, 170, 115, 105], drawBroccoli),
      scatterShapes(12, [20, 280, 85, 60], drawCarrotSlice),
      scatterShapes(40, [225, 175, 95], () => drawPea(25, 17)),
      positionShape(
        0,
        -105,
        [
          drawSauce(createBlob(290, 150, 0.1, 16), '#84380f'),
          arrangeInRow(7, [235, 15, 16, 1.3], [-235, 5, -4], () => drawChickenSlice('#b4561a')),
          scatterSesame(70, [0, 0, 260, 125]),
          scatterScallions(16, [0, 0, 230, 100]),
        ],
        -8,
      ),
    ],
    '#3a3331',
  );

export function drawBibimbap(): Shape {
  const area: Area = [0, 0, 92, 105];
  const toppings = [
    scatterShapes(24, area, () => positionShape(0, 0, drawBeefStrip(), 0, 0.8)),
    scatterShapes(90, area, () => drawShred(105, 11, ['#f67d1f', '#ff9a38']), 40),
    scatterShapes(26, area, () => drawBasilLeaf('#2f7d2c')),
    scatterShapes(16, area, drawMushroomSlice),
    scatterShapes(9, [0, 0, 72, 88], drawCucumberSlice),
    scatterShapes(22, area, () => positionShape(0, 0, drawLettuceLeaf(['#e2481c', '#ea6428']), 0, 0.52)),
    scatterShapes(64, area, () => [
      drawShred(90, 11, ['#fffbea']),
      positionShape(45, 0, drawShred(12, 17, ['#f8d548'])),
    ]),
  ];
  return drawBowl(
    RIM_COLORS.charcoal,
    [
      drawRice([0, 0, 380]),
      arrangeInRing(toppings.length, 262, (index) => toppings[index]!),
      positionShape(0, 0, drawFriedEgg(), 0, 1.15),
      positionShape(105, 105, drawDollop(50, '#bd2410')),
      scatterSesame(70, [0, 0, 340]),
    ],
    '#35312f',
  );
}
