import { darkenColor, lightenColor, parseColor } from './color';
import { sampleRange } from './random';
import { clipShape, fillPath, filterShape, positionShape, strokePath, type Shape } from './svg';

export interface Material {
  color: string;
  /** Width of the shaded edge. */
  bevel: number;
  shadeColor?: string;
  /** Offset of the drop shadow; 0 omits it. */
  elevation?: number;
  /** Opacity of the specular highlights, from 0 to 1. */
  gloss?: number;
  /** Surface relief from fractal noise. `displacement` also roughens the outline. */
  texture?: readonly [wavelength: number, strength: number, displacement?: number];
  /** Patches of a second color, such as browning. `coverage` runs from 0 to 1. */
  mottle?: readonly [color: string, wavelength: number, coverage: number];
}

// resvg evaluates filters in device space, so the light stays at the upper left for rotated shapes too.
const LIGHT = '<feDistantLight azimuth="235" elevation="45"/>';
const FLAT_ILLUMINATION = Math.SQRT1_2;

const createNoise = (wavelength: number, octaveCount: number, result: string) =>
  `<feTurbulence type="fractalNoise" baseFrequency="${1 / wavelength}" numOctaves="${octaveCount}"
    seed="${Math.floor(sampleRange(1, 9999))}" result="${result}"/>`;

/** Paints `color` on the surface with opacity `slope * value + intercept`, from the previous result's `channel`. */
function createTint(color: string, channel: 'red' | 'alpha', slope: number, intercept: number): string {
  const colorRows = parseColor(color).map((value) => `0 0 0 0 ${value}`);
  const alphaRow = channel === 'red' ? `${slope} 0 0 0` : `0 0 0 ${slope}`;
  return `<feColorMatrix values="${colorRows.join(' ')} ${alphaRow} ${intercept}"/>
    <feComposite operator="atop" in2="surface" result="surface"/>`;
}

function createTexture(
  [wavelength, strength, displacement]: NonNullable<Material['texture']>,
  color: string,
): Shape {
  return [
    createNoise(wavelength, 2, 'relief'),
    displacement
      ? `<feColorMatrix values="1 0 0 0 0 0 1 0 0 0 0 0 0 0 0 0 0 0 0 1"/>
          <feDisplacementMap in="surface" scale="${displacement * 1.25}"
          xChannelSelector="R" yChannelSelector="G" result="surface"/>`
      : '',
    `<feDiffuseLighting in="relief" surfaceScale="${wavelength / 4}" result="illumination">${LIGHT}</feDiffuseLighting>`,
    createTint(darkenColor(color, 1.2), 'red', -3 * strength, 3 * strength * FLAT_ILLUMINATION),
    '<feOffset in="illumination"/>',
    createTint(lightenColor(color, 1.2), 'red', 4 * strength, -4 * strength * FLAT_ILLUMINATION),
  ];
}

function createBevel({ bevel, color, shadeColor = darkenColor(color) }: Material): Shape {
  return [
    `<feGaussianBlur in="surface" stdDeviation="${bevel * 0.7}" result="height"/>`,
    `<feOffset dx="${bevel * 0.7}" dy="${bevel}"/>`,
    createTint(lightenColor(color), 'alpha', -0.8, 0.8),
    `<feOffset in="height" dx="${-bevel * 0.3}" dy="${-bevel * 0.5}"/>`,
    createTint(shadeColor, 'alpha', -1.2, 1.2),
    // A thin dark contour separates overlapping shapes of one color.
    `<feGaussianBlur in="surface" stdDeviation="${Math.min(3.2, 1 + bevel * 0.14)}"/>`,
    createTint(shadeColor, 'alpha', -1.5, 1.5),
  ];
}

function createGloss({ bevel, texture }: Material, gloss: number): Shape {
  const reliefWeight = texture ? Math.min(0.6, (texture[0] / bevel) * 0.075) : 0;
  return [
    `<feComposite in="height" in2="${texture ? 'relief' : 'height'}" operator="arithmetic"
      k2="${1 - reliefWeight}" k3="${reliefWeight}"/>
    <feSpecularLighting surfaceScale="${(bevel * 3) / (1 - reliefWeight)}" specularExponent="${Math.min(45, bevel * 3 + (texture ? 20 : 4))}">${LIGHT}</feSpecularLighting>
    <feGaussianBlur stdDeviation="${Math.max(texture ? 1.5 : 1, bevel / 10)}"/>`,
    createTint('#fffaf0', 'alpha', gloss * 1.7, -gloss * 0.3),
  ];
}

// feDropShadow is avoided because resvg gamma-encodes its color twice, which makes the shadow gray.
const createShadow = (elevation: number) =>
  `<feGaussianBlur stdDeviation="${elevation * 0.8}"/><feOffset dx="${elevation * 0.4}" dy="${elevation * 0.8}"/>
    <feColorMatrix values="0 0 0 0 0.27 0 0 0 0 0.1 0 0 0 0 0 0 0 0 0.58 0"/><feComposite in="surface"/>`;

/** Lights `shape` as one body. `boundingPath` must enclose it. */
export function applyMaterial(shape: Shape, boundingPath: string, material: Material): string {
  const { color, bevel, elevation = Math.min(10, 2 + bevel * 0.45), gloss, texture, mottle } = material;
  return filterShape(shape, boundingPath, Math.max(bevel * 2, elevation * 3.5) + (texture?.[2] ?? 0), [
    '<feOffset in="SourceGraphic" result="surface"/>',
    mottle
      ? [createNoise(mottle[1], 3, 'mottle'), createTint(mottle[0], 'alpha', 3.5, mottle[2] * 1.6 - 2.4)]
      : '',
    texture ? createTexture(texture, color) : '',
    createBevel(material),
    gloss ? createGloss(material, gloss) : '',
    elevation ? createShadow(elevation) : '',
  ]);
}

/** Draws a lit body. `details` is painted on its surface before the lighting. */
export const drawSolid = (path: string, material: Material, details?: Shape) =>
  applyMaterial([fillPath(path, material.color), details ? clipShape(path, details) : ''], path, material);

/** Draws a round strand without a filter, which is fast enough for hundreds of noodles. */
export const drawStrand = (path: string, color: string, width: number): Shape => [
  strokePath(path, darkenColor(color, 2.2), width * 1.3 + 6, 0.13),
  strokePath(path, darkenColor(color, 0.7), width),
  strokePath(path, color, width * 0.74),
  positionShape(-width * 0.08, -width * 0.12, strokePath(path, lightenColor(color, 1.4), width * 0.22, 0.7)),
];

/** Draws a flat strand, such as a rice noodle. */
export const drawRibbon = (path: string, color: string, width: number): Shape => [
  strokePath(path, darkenColor(color, 2.4), width + 11, 0.17),
  strokePath(path, darkenColor(color, 0.8), width),
  positionShape(-1, -1.5, strokePath(path, lightenColor(color), width - 4)),
  strokePath(path, color, width - 6),
];
