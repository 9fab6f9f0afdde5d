import { drawFriedEgg } from '../ingredients/eggs';
import {
  drawBasilLeaf,
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterHerbs,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawBeefStrip, drawGrilledChunk, drawSalmonCube, drawSlicedFillet } from '../ingredients/proteins';
import {
  drawCarrotSlice,
  drawLeafStrip,
  drawLettuceLeaf,
  drawMushroomSlice,
  scatterShreddedLettuce,
} from '../ingredients/saladVegetables';
import { drawDollop, drawDrizzle } from '../ingredients/sauces';
import { drawRice } from '../ingredients/starches';
import { drawBowl, LIGHT_BLUE_COLOR, RIM_COLORS } from '../ingredients/tableware';
import {
  drawAvocadoFan,
  drawBean,
  drawBeanSprout,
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
  createBlob,
  createWave,
  drawStrand,
  fillBlurredPath,
  positionShape,
  scatterShapes,
  type Area,
  type Shape,
} from '../primitives';

export const drawPokeBowl = () =>
  drawBowl(RIM_COLORS.charcoal, [
    drawRice([0, 0, 392]),
    scatterShapes(8, [-255, -105, 78, 100], drawCucumberSlice),
    scatterShapes(70, [-200, 210, 95], () => drawLeafStrip(105, 12, ['#7d2a7a', '#a3479f', '#bd6fb8'])),
    scatterShapes(70, [20, 295, 90, 62], () => drawShred(105, 10, ['#f67d1f', '#ff9a38'])),
    scatterShapes(22, [235, 165, 105], () => drawCube(56, ['#ffbe2b', '#ffcb3d'])),
    scatterShapes(56, [255, -105, 105, 125], () => drawPea(25, 17)),
    positionShape(0, -255, drawAvocadoFan(6), 8, 1.2),
    scatterShapes(25, [0, 10, 155], drawSalmonCube),
    positionShape(0, 10, drawStrand(createWave(250, 190, 9), '#ffd3a1', 10), 30),
    scatterSesame(60, [0, -90, 170, 250], '#2b2522'),
    scatterScallions(11, [0, 10, 135]),
  ]);

export const drawBurritoBowl = (drawTopping: () => Shape = drawGrilledChunk, toppingCount = 22) =>
  drawBowl(RIM_COLORS.terracotta, [
    drawRice([0, 0, 392]),
    scatterHerbs(110, [0, 0, 380]),
    scatterShreddedLettuce(110, [10, 265, 145, 95]),
    scatterShapes(85, [-235, 150, 120, 130], () => drawBean(['#3a242b', '#4a2c31'])),
    scatterShapes(135, [-240, -125, 120, 130], drawCornKernel),
    scatterPicoDeGallo(80, [250, -105, 115, 135]),
    positionShape(230, 155, drawGuacamole(128)),
    scatterShapes(toppingCount, [0, -190, 140, 165], drawTopping),
    positionShape(-10, 75, drawDollop(88)),
    positionShape(105, 0, drawCitrusWedge(LIME), -50),
    positionShape(-75, -5, drawCilantroSprig(), -30, 1.1),
  ]);

export const drawRiceBowl = () =>
  drawBowl(
    RIM_COLORS.navy,
    [
      drawRice([0, 0, 388]),
      scatterShapes(9, [-190, 175, 135, 115], drawBroccoli),
      scatterShapes(16, [25, 250, 85, 95], drawCarrotSlice),
      scatterShapes(54, [230, 150, 105, 115], () => drawPea(25, 17)),
      positionShape(
        -5,
        -110,
        [
          fillBlurredPath(createBlob(300, 160, 0.06, 16), '#a85418', 8, 0.85),
          drawSlicedFillet(7, 320, 190, {
            color: '#c8641e',
            shadeColor: '#66240a',
            bevel: 9,
            gloss: 0.85,
            texture: [42, 0.35, 5],
            mottle: ['#7d300c', 50, 0.5],
          }),
          drawDrizzle(500, 130, '#7a3012'),
          scatterSesame(64, [0, 0, 270, 150]),
          scatterScallions(15, [0, 0, 230, 120]),
        ],
        -10,
      ),
    ],
    LIGHT_BLUE_COLOR,
  );

export function drawBibimbap(drawProtein: () => Shape = () => drawBeefStrip('#a2562a')): Shape {
  const area: Area = [0, 0, 92, 105];
  const toppings = [
    scatterShapes(24, area, () => positionShape(0, 0, drawProtein(), 0, 0.8)),
    scatterShapes(90, area, () => drawShred(105, 11, ['#f67d1f', '#ff9a38']), 40),
    scatterShapes(26, area, () => drawBasilLeaf('#2f7d2c')),
    scatterShapes(16, area, drawMushroomSlice),
    scatterShapes(9, [0, 0, 72, 88], drawCucumberSlice),
    scatterShapes(22, area, () => positionShape(0, 0, drawLettuceLeaf(['#e2481c', '#ea6428']), 0, 0.52)),
    scatterShapes(64, area, drawBeanSprout),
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
