import { drawBoiledEggHalf } from '../ingredients/eggs';
import {
  drawBasilCluster,
  drawBasilLeaf,
  drawChiliSlice,
  drawCitrusWedge,
  LIME,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawFriedTofuCube } from '../ingredients/proteinPieces';
import { drawMushroomSlice, drawRedOnionSlice } from '../ingredients/saladVegetables';
import { drawSoupBowl } from '../ingredients/sauces';
import { drawNoodles } from '../ingredients/starches';
import { RIM_COLORS } from '../ingredients/tableware';
import { drawBeanSprout, drawCornKernel } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  convertPolarToPoint,
  createBlob,
  createBox,
  createEllipse,
  createPolygon,
  createSeries,
  createSpiral,
  drawRibbon,
  drawSolid,
  fillBlurredPath,
  fillPath,
  positionShape,
  sampleOffset,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
} from '../primitives';

const drawChashuSlice = () =>
  drawSolid(
    createBlob(102, 90, 0.04, 12),
    { color: '#96501f', bevel: 6, elevation: 8, gloss: 0.4, texture: [22, 0.22, 4] },
    [
      fillBlurredPath(createEllipse(90, 78), '#e6b08e', 3),
      strokeBlurredPath(createSpiral(72, 1.7), '#fdecd4', 15),
    ],
  );

const drawFishCake = () =>
  drawSolid(
    createPolygon(createSeries(28, (index) => convertPolarToPoint(index % 2 ? 46 : 60, (index * 360) / 28))),
    { color: '#fffdf8', bevel: 4, elevation: 6 },
    strokePath(createSpiral(32, 2), '#f0609a', 8),
  );

export const drawRamen = ({ hasMeat = true } = {}) =>
  drawSoupBowl(
    RIM_COLORS.red,
    '#d9993f',
    drawNoodles([0, 20, 330], ['#f8d571'], 14),
    [
      drawNoodles([0, 60, 270, 250], ['#fadc7c', '#fde594', '#f5cd62'], 13),
      arrangeInRow(2, [-50, -290, -12], [50, -285, 12], () =>
        drawSolid(createBox(150, 200, 5, 3), { color: '#24402a', bevel: 4, elevation: 7, texture: [9, 0.6] }),
      ),
      hasMeat
        ? arrangeInRow(3, [-235, 90, 0], [-165, -150, 70], drawChashuSlice)
        : [
            scatterShapes(12, [-225, 120, 70], drawBasilLeaf),
            scatterShapes(7, [-205, -105, 90, 105], drawFriedTofuCube),
          ],
      scatterShapes(40, [170, 215, 72], drawCornKernel),
      arrangeAtPoses(
        [
          [165, -160, 25, 1.1],
          [260, -10, 65, 1.1],
        ],
        drawBoiledEggHalf,
      ),
      arrangeAtPoses(
        [
          [-60, 240, 0],
          [10, -135, 0],
        ],
        hasMeat ? drawFishCake : () => scatterShapes(3, [0, 0, 50], drawMushroomSlice),
      ),
      scatterScallions(46, [20, 10, 72]),
      scatterSesame(40, [0, 40, 260]),
    ],
    '#3a3331',
  );

const drawStarAnise = () =>
  arrangeInRing(8, 21, () =>
    drawSolid(
      'M0 20 Q-15 0 0 -24 Q15 0 0 20Z',
      { color: '#7d3f1c', bevel: 3 },
      fillPath(createEllipse(3, 7), '#dc9c54'),
    ),
  );

const drawBrisketSlice = () =>
  drawSolid(
    createBox(215, 120, 60, 18),
    { color: '#ad6f48', shadeColor: '#66361a', bevel: 6, elevation: 7, gloss: 0.3, texture: [50, 0.25, 14] },
    [
      fillBlurredPath(createBlob(72, 32), '#d08c70', 12),
      arrangeInRow(6, [-75, 0, 20], [75, 0, 20], () =>
        strokePath(`M0 -44 Q${sampleOffset(16)} 0 0 44`, '#7d4526', 2.5, 0.5),
      ),
      strokeBlurredPath('M-105 -40 Q0 -68 105 -40', '#f3dab4', 16, 0.9),
    ],
  );

export const drawPho = () =>
  drawSoupBowl(RIM_COLORS.blue, '#cf8c34', drawNoodles([0, 0, 320], ['#fff8e4'], 20, drawRibbon), [
    drawNoodles([-20, 60, 235, 215], ['#fdeec8', '#fff8e4'], 20, drawRibbon),
    createSeries(6, (index) =>
      positionShape(...convertPolarToPoint(225, 165 + index * 25), drawBrisketSlice(), 180 + index * 22),
    ),
    scatterShapes(26, [205, 165, 70], drawBeanSprout),
    scatterShapes(3, [-90, 110, 110], drawRedOnionSlice),
    arrangeAtPoses(
      [
        [235, -20, 20, 1.1],
        [170, -115, 70],
      ],
      drawBasilCluster,
    ),
    scatterScallions(30, [0, 30, 335]),
    scatterShapes(4, [20, 0, 95], () => drawChiliSlice('#e02d1b')),
    positionShape(-70, 275, drawCitrusWedge(LIME), 15, 1.1),
    positionShape(205, -245, drawStarAnise(), 0, 1.15),
  ]);
