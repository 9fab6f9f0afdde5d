import { drawScrambledEgg } from '../ingredients/eggs';
import { BREADING } from '../ingredients/friedFoods';
import {
  drawCilantroSprig,
  drawCitrusWedge,
  LIME,
  scatterHerbs,
  scatterShreddedCheese,
} from '../ingredients/garnishes';
import { scatterGroundBeef } from '../ingredients/proteins';
import { drawLeafStrip, scatterShreddedLettuce } from '../ingredients/saladVegetables';
import { FLATBREAD, scatterCharSpots } from '../ingredients/starches';
import { drawPlate, RIM_COLORS } from '../ingredients/tableware';
import { drawCube, scatterPicoDeGallo } from '../ingredients/vegetables';
import {
  arrangeAtPoses,
  convertPolarToPoint,
  createBlob,
  createSeries,
  drawSolid,
  positionShape,
  scatterShapes,
  type Area,
  type Shape,
} from '../primitives';

/** One ingredient, repeated along an arc of `radius` inside the shell. */
type FillingLayer = [radius: number, drawFilling: (area: Area) => Shape];

const BEEF_TACO_LAYERS: FillingLayer[] = [
  [192, (area) => scatterShreddedLettuce(9, area)],
  [158, (area) => scatterGroundBeef(9, area)],
  [192, (area) => [scatterPicoDeGallo(2, area), scatterShreddedCheese(3, area)]],
];

export const EGG_TACO_LAYERS: FillingLayer[] = [
  [208, (area) => scatterShapes(5, area, () => drawCube(38, ['#8fb93c', '#6fa832', '#e23a26']))],
  [
    172,
    (area) => [
      scatterShapes(3, area, () => positionShape(0, 0, drawScrambledEgg(), 0, 1.4)),
      scatterHerbs(2, area),
    ],
  ],
];

export const FISH_TACO_LAYERS: FillingLayer[] = [
  [195, (area) => scatterShreddedLettuce(7, area)],
  [165, (area) => scatterShapes(16, area, () => drawLeafStrip(90, 13, ['#7d2a7a', '#a3479f', '#bd6fb8']))],
  [
    182,
    ([x, y]) =>
      positionShape(x, y, [
        drawSolid(createBlob(42, 36), { ...BREADING, bevel: 9 }),
        scatterHerbs(3, [0, 0, 26]),
      ]),
  ],
];

function drawTaco(layers: FillingLayer[]): Shape {
  const drawShell = (path: string, color: string) =>
    drawSolid(
      path,
      { ...FLATBREAD, color, shadeColor: '#cf8a26', bevel: 14, elevation: 12, mottle: ['#c98428', 9, 0.22] },
      scatterCharSpots(12, [0, 10, 180, 80], 8),
    );
  const drawAlongOpening = ([radius, drawFilling]: FillingLayer) =>
    createSeries(7, (_, fraction) => {
      const [x, y] = convertPolarToPoint(radius, 205 + fraction * 130, radius * 0.98);
      return drawFilling([x, y + 92, 32]);
    });
  return [
    drawShell('M-225 100 C-260 -240 260 -240 225 100Z', '#efbd55'),
    layers.map(drawAlongOpening),
    drawShell(
      'M-228 100 C-190 -100 190 -100 228 100 Q226 122 190 122 L-190 122 Q-226 122 -228 100Z',
      '#fad470',
    ),
  ];
}

export const drawTacos = (layers = BEEF_TACO_LAYERS): Shape => [
  drawPlate(RIM_COLORS.teal),
  arrangeAtPoses(
    [
      [-20, -215, -6, 1],
      [-165, 25, -24, 0.98],
      [130, 100, 12, 1.02],
    ],
    () => drawTaco(layers),
  ),
  arrangeAtPoses(
    [
      [-130, 280, 25],
      [290, -150, -115],
    ],
    () => drawCitrusWedge(LIME),
  ),
  positionShape(50, 315, drawCilantroSprig(), 80, 1.2),
];
