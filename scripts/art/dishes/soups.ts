import {
  drawBasilLeaf,
  drawChiliSlice,
  drawCilantroLeaf,
  drawCitrusWedge,
  LIME,
  scatterHerbs,
  scatterScallions,
  scatterSesame,
} from '../ingredients/garnishes';
import { drawBoiledEggHalf, drawSimmeredChunk } from '../ingredients/proteins';
import {
  drawCarrotSlice,
  drawMushroomSlice,
  drawRedOnionSlice,
  drawTomatoSlice,
} from '../ingredients/saladVegetables';
import { drawNoodles } from '../ingredients/starches';
import { drawBowl, RIM_COLORS } from '../ingredients/tableware';
import { drawCornKernel, drawCube, drawShred } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  arrangeInRing,
  arrangeInRow,
  clipShape,
  convertPolarToPoint,
  createArc,
  createBlob,
  createBox,
  createEllipse,
  createPolygon,
  createSeries,
  createSpiral,
  drawSolid,
  fillBlurredPath,
  fillPath,
  lightenColor,
  positionShape,
  sampleOffset,
  sampleRange,
  scatterShapes,
  strokeBlurredPath,
  strokePath,
  type Material,
  type Shape,
} from '../primitives';

/** Draws a bowl of liquid. `submerged` shows through the surface and `toppings` lies on it. */
const drawSoupBowl = (
  rimColor: string,
  brothColor: string,
  submerged: Shape,
  toppings: Shape,
  wallColor?: string,
) =>
  drawBowl(
    rimColor,
    [
      drawSolid(createEllipse(394), {
        color: brothColor,
        bevel: 16,
        elevation: 0,
        mottle: [lightenColor(brothColor, 0.4), 130, 0.5],
      }),
      clipShape(createEllipse(392), submerged),
      fillPath(createEllipse(394), brothColor, 0.42),
      scatterShapes(80, [0, 0, 360], () => {
        const droplet = createEllipse(sampleRange(3, 12));
        return positionShape(16, 0, [
          fillPath(droplet, lightenColor(brothColor), 0.5),
          strokePath(droplet, '#fff6d8', 1.5, 0.45),
        ]);
      }),
      strokeBlurredPath(createArc(372, 15, 70), '#ffffff', 10, 0.5),
      toppings,
    ],
    wallColor,
  );

function drawWonton(): Shape {
  const material: Material = {
    color: '#fdeec6',
    shadeColor: '#dfae5c',
    bevel: 9,
    gloss: 0.5,
    texture: [44, 0.3, 6],
  };
  return [
    drawSolid(
      'M-44 10 L-104 -40 Q-70 -52 -62 -84 Q-26 -72 0 -104 Q26 -72 64 -86 Q68 -52 104 -38 L44 10Z',
      material,
      strokeBlurredPath('M-20 -10 L-60 -70 M0 -10 L0 -86 M20 -10 L60 -70', '#d9a552', 7, 0.7),
    ),
    positionShape(
      0,
      16,
      drawSolid(
        createBlob(62, 52, 0.07),
        { ...material, bevel: 15, elevation: 5 },
        fillBlurredPath(createBlob(34, 28), '#e9ac84', 10, 0.75),
      ),
    ),
  ];
}

export const drawClearSoup = () =>
  drawSoupBowl(
    RIM_COLORS.navy,
    '#e9b445',
    [
      scatterShapes(12, [0, 0, 340], () => drawBasilLeaf('#3f8f2f')),
      scatterShapes(18, [0, 0, 350], () => drawCube(44, ['#fffaea'])),
    ],
    [
      scatterShapes(9, [0, 0, 330], drawCarrotSlice),
      arrangeInRing(5, 225, () => positionShape(0, 0, drawWonton(), sampleOffset(70), 1.1)),
      positionShape(0, 10, drawWonton(), 20, 1.1),
      scatterScallions(32, [0, 0, 335]),
    ],
  );

export const drawRedSoup = () =>
  drawSoupBowl(
    RIM_COLORS.charcoal,
    '#dc4a1a',
    [
      scatterShapes(46, [0, 0, 355], () => drawCube(42, ['#e8452c', '#f9d9a8', '#b92a14'])),
      scatterShapes(9, [0, 0, 340], drawMushroomSlice),
    ],
    [
      scatterShapes(6, [0, 0, 310], drawTomatoSlice),
      scatterShapes(7, [0, -10, 280], drawMushroomSlice),
      scatterShapes(9, [0, -20, 220], () => drawSimmeredChunk('#f8d7a4')),
      scatterShapes(7, [0, 0, 300], drawChiliSlice),
      scatterHerbs(40, [0, 0, 330]),
      positionShape(215, -205, drawCitrusWedge(LIME), -135, 1.1),
      positionShape(0, -40, scatterShapes(6, [0, 0, 44], drawCilantroLeaf), 0, 1.5),
    ],
  );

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

export const drawRamen = () =>
  drawSoupBowl(
    RIM_COLORS.red,
    '#d9993f',
    drawNoodles([0, 20, 330], ['#f8d571'], 14),
    [
      drawNoodles([0, 60, 270, 250], ['#fadc7c', '#fde594', '#f5cd62'], 13),
      arrangeInRow(2, [-50, -290, -12], [50, -285, 12], () =>
        drawSolid(createBox(150, 200, 5, 3), { color: '#24402a', bevel: 4, elevation: 7, texture: [9, 0.6] }),
      ),
      arrangeInRow(3, [-235, 90, 0], [-165, -150, 70], drawChashuSlice),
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
        drawFishCake,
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

export const drawPho = () =>
  drawSoupBowl(RIM_COLORS.blue, '#cf9440', drawNoodles([0, 0, 345], ['#fff8e4'], 18), [
    drawNoodles([-20, 50, 260, 240], ['#fcf2d8', '#fffbee'], 17),
    createSeries(6, (index) =>
      positionShape(
        ...convertPolarToPoint(215, 160 + index * 29),
        drawSolid(
          createBlob(108, 66, 0.1, 12),
          {
            color: '#a87458',
            bevel: 6,
            elevation: 7,
            gloss: 0.3,
            texture: [22, 0.3, 6],
            mottle: ['#e9c4ac', 14, 0.22],
          },
          fillBlurredPath(createBlob(70, 36), '#dd7f78', 12),
        ),
        170 + index * 29,
      ),
    ),
    scatterShapes(36, [190, 170, 75], () => drawShred(115, 12, ['#fffbea', '#f6f0c4'])),
    scatterShapes(4, [-40, 90, 150], drawRedOnionSlice),
    scatterShapes(8, [215, -50, 70], drawBasilLeaf),
    scatterScallions(36, [0, 0, 290]),
    scatterShapes(5, [20, -30, 95], () => drawChiliSlice('#e02d1b')),
    positionShape(-90, 270, drawCitrusWedge(LIME), 15, 1.1),
    positionShape(245, -205, drawStarAnise()),
  ]);
