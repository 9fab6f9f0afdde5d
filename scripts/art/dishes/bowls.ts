import {
  drawCilantroLeaf,
  drawCitrusWedge,
  drawDollop,
  LIME,
  scatterHerbs,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawGrilledChunk, drawSalmonCube } from '../ingredients/proteins';
import { drawRice } from '../ingredients/starches';
import { drawBowl, RIM_COLORS } from '../ingredients/tableware';
import {
  drawAvocadoFan,
  drawBean,
  drawCornKernel,
  drawCube,
  drawCucumberSlice,
  drawGuacamole,
  drawPea,
  drawShred,
  scatterPicoDeGallo,
} from '../ingredients/vegetables';
import { createWave, drawStrand, positionShape, scatterShapes } from '../primitives';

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
