import {
  createArc,
  createBox,
  createEllipse,
  convertPolarToPoint,
  fillPath,
  positionShape,
  strokePath,
  type Shape,
} from './primitives';

const GREEN = '#296C24';
const LIGHT_GREEN = '#ABF59C';
const ORANGE = '#EC8632';
const WHITE = '#FFFFFF';

const EGG_WHITE = `M-30 -160 C20 -188 84 -176 108 -122 C118 -98 136 -90 154 -68 C190 -22 182 36 146 70
  C128 88 124 102 112 124 C86 176 16 186 -28 158 C-48 146 -66 146 -90 140 C-158 122 -184 56 -162 4
  C-154 -16 -158 -34 -156 -58 C-150 -112 -108 -142 -68 -147 C-54 -149 -42 -153 -30 -160Z`;

/** Draws the C of Cookback: a pan rim that is also a counter-clockwise arrow. */
function drawArrow(color: string): Shape {
  const head = 'M-80 6 L0 -108 L80 6Z';
  return [
    strokePath(createArc(284, 318, 58), color, 100),
    positionShape(...convertPolarToPoint(284, 58), [fillPath(head, color), strokePath(head, color, 40)], 51),
  ];
}

const drawMark = (): Shape => [
  drawArrow(LIGHT_GREEN),
  fillPath(EGG_WHITE, WHITE),
  fillPath(createEllipse(84), ORANGE),
  strokePath(createArc(50, 198, 252), WHITE, 18, 0.75),
];

const drawMonochromeMark = (): Shape => [
  drawArrow(WHITE),
  `<path d="${EGG_WHITE} ${createEllipse(94)} ${createEllipse(68)}" fill="${WHITE}" fill-rule="evenodd"/>`,
];

const drawLogo = (): Shape => [
  fillPath(createBox(1000, 1000, 320), GREEN),
  positionShape(0, 0, drawMark(), 0, 1.06),
];

/** Stays within the central two thirds of the canvas, which is Android 12's circular mask at full width. */
const drawSplash = (textColor: string): Shape => [
  positionShape(0, -92, drawLogo(), 0, 0.3),
  `<text y="172" text-anchor="middle" font-family="Epilogue" font-weight="800" font-size="98" letter-spacing="-2"
    fill="${textColor}">Cookback</text>`,
];

// Android's safe zone is a circle of 66/108 of the canvas. At this scale the mark fits inside it.
const ADAPTIVE_SCALE = 0.66;

export const IDENTITY_IMAGES = [
  {
    name: 'icon',
    size: 1024,
    shape: [fillPath(createBox(1000, 1000, 0), GREEN), drawMark()],
    isOpaque: true,
  },
  { name: 'adaptive-icon', size: 1024, shape: positionShape(0, 0, drawMark(), 0, ADAPTIVE_SCALE) },
  {
    name: 'adaptive-icon-monochrome',
    size: 1024,
    shape: positionShape(0, 0, drawMonochromeMark(), 0, ADAPTIVE_SCALE),
  },
  { name: 'splash-light', size: 1152, shape: drawSplash(GREEN) },
  { name: 'splash-dark', size: 1152, shape: drawSplash(LIGHT_GREEN) },
  { name: 'logo', size: 192, shape: drawLogo() },
  { name: 'favicon', size: 64, shape: drawLogo() },
];
