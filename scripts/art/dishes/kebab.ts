import { drawCitrusWedge, LEMON, scatterHerbs } from '../ingredients/garnishes';
import { drawGrilledChunk } from '../ingredients/proteins';
import { drawRice } from '../ingredients/starches';
import { drawHerbDipCup, drawPlate, RIM_COLORS } from '../ingredients/tableware';
import {
  arrangeInRow,
  createBox,
  drawSolid,
  drawStrand,
  positionShape,
  sampleItem,
  sampleOffset,
  type Shape,
} from '../primitives';

const drawSkewer = (drawPiece: () => Shape): Shape => [
  drawStrand('M-375 0 L375 0', '#dcb273', 12),
  arrangeInRow(9, [-265, 0, 0], [265, 0, 0], (index) =>
    index % 2
      ? [-13, 13].map((x) =>
          positionShape(
            x,
            0,
            drawSolid(createBox(28, 104, 13, 5), {
              color: sampleItem(x < 0 ? ['#e5341f', '#48a032'] : ['#a8488f', '#ffc226']),
              bevel: 7,
              gloss: 0.7,
              mottle: ['#4a1f0a', 30, 0.15],
            }),
          ),
        )
      : positionShape(0, 0, drawPiece(), 90 + sampleOffset(10), 1.3),
  ),
];

export const drawKebab = (drawPiece: () => Shape = () => drawGrilledChunk('#dc8434')): Shape => [
  drawPlate(RIM_COLORS.navy),
  drawRice([0, 0, 325], ['#fbe08a', '#fff6d8', '#fffbf0']),
  arrangeInRow(3, [-75, -160, -26, 0.98], [55, 105, -26], () => drawSkewer(drawPiece)),
  scatterHerbs(50, [0, -20, 290]),
  drawHerbDipCup(170, 255),
  positionShape(-30, 305, drawCitrusWedge(LEMON), 5),
];
