/** SVG markup. Array elements are painted in order. */
export type Shape = string | Shape[];

let definitionCount = 0;
const createDefinitionId = () => `definition${definitionCount++}`;

export const serializeShape = (shape: Shape): string =>
  typeof shape === 'string' ? shape : shape.map(serializeShape).join('');

export const fillPath = (path: string, color: string, opacity = 1) =>
  `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;

export const strokePath = (path: string, color: string, width: number, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"
    stroke-linecap="round" stroke-linejoin="round"/>`;

/** Scales, rotates clockwise by `rotation` degrees, then moves the origin of `shape` to (x, y). */
export const positionShape = (x: number, y: number, shape: Shape, rotation = 0, scale = 1) =>
  `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${serializeShape(shape)}</g>`;

export const scaleShape = (scaleX: number, scaleY: number, shape: Shape) =>
  `<g transform="scale(${scaleX} ${scaleY})">${serializeShape(shape)}</g>`;

export function clipShape(path: string, shape: Shape): string {
  const id = createDefinitionId();
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${serializeShape(shape)}</g>`;
}

/** Filters `shape` within the bounding box of `path` plus `margin`. `path` may use only M, L, Q, C and Z. */
export function filterShape(shape: Shape, path: string, margin: number, primitives: Shape): string {
  const coordinates = Array.from(path.matchAll(/-?[\d.]+(e-\d+)?/g), ([text]) => Number(text));
  const measureAxis = (axis: number) => {
    const values = coordinates.filter((_, index) => index % 2 === axis);
    const start = Math.min(...values) - margin;
    return [start, Math.max(...values) + margin - start];
  };
  const [x, width] = measureAxis(0);
  const [y, height] = measureAxis(1);
  const id = createDefinitionId();
  return `<filter id="${id}" filterUnits="userSpaceOnUse" x="${x}" y="${y}" width="${width}" height="${height}"
    color-interpolation-filters="sRGB">${serializeShape(primitives)}</filter>
    <g filter="url(#${id})">${serializeShape(shape)}</g>`;
}

const createBlur = (deviation: number) => `<feGaussianBlur stdDeviation="${deviation}"/>`;

export const fillBlurredPath = (path: string, color: string, deviation: number, opacity = 1) =>
  filterShape(fillPath(path, color, opacity), path, deviation * 3, createBlur(deviation));

export const strokeBlurredPath = (path: string, color: string, width: number, opacity = 1) =>
  filterShape(strokePath(path, color, width, opacity), path, width * 1.5, createBlur(width / 4));
