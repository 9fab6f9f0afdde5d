import { getBottom, getRight, measureHorizontalGap, measureVerticalOverlap } from '@/domain/order/geometry';
import type { TextFrame } from '@/domain/order/types';
import { calculateMedian } from '@/domain/statistics';
import type { EdgeComponent } from './edgeComponents';
import { createSpatialIndex } from './spatialIndex';

/** In pixels. */
export const MIN_GLYPH_HEIGHT = 6;
/** In median glyph heights. */
const MAX_GLYPH_HEIGHT = 4.2;

const isInside = (inner: TextFrame, outer: TextFrame) =>
  inner.left > outer.left &&
  inner.top > outer.top &&
  getRight(inner) < getRight(outer) &&
  getBottom(inner) < getBottom(outer);

/** Tells a button, stepper or quantity box from a large "O", which has another letter right beside it. */
function isOutline(component: EdgeComponent, neighbors: readonly EdgeComponent[]): boolean {
  if (component.width > 1.5 * component.height) return true;
  const hasAdjacentLetter = neighbors.some(
    (other) =>
      !isInside(other, component) &&
      !isInside(component, other) &&
      measureVerticalOverlap(other, component) > 0.6 * component.height &&
      measureHorizontalGap(other, component) < 0.25 * component.height,
  );
  return !hasAdjacentLetter && component.width > 0.8 * component.height;
}

/** Splits a component in which a descender touches a letter of the next line. */
function splitTouchingLines(
  component: TextFrame,
  neighbors: readonly TextFrame[],
  glyphHeight: number,
): TextFrame[] {
  const tolerance = 0.45 * glyphHeight;
  const letters = neighbors.filter(
    (other) =>
      other.height > 0.7 * glyphHeight &&
      other.height < 0.6 * component.height &&
      !isInside(other, component) &&
      measureHorizontalGap(other, component) < tolerance,
  );
  const upper = letters.find((other) => Math.abs(other.top - component.top) < tolerance);
  const lower = letters.find((other) => Math.abs(getBottom(other) - getBottom(component)) < tolerance);
  if (!upper || !lower || lower.top < getBottom(upper)) return [component];
  const height = Math.round(Math.min(lower.top - component.top, 0.54 * component.height));
  return [
    { ...component, height: height - 1 },
    { ...component, top: component.top + height, height: component.height - height },
  ];
}

/** Drops rules, outlines and large graphics. */
export function selectGlyphs(components: readonly EdgeComponent[], glyphHeight: number): TextFrame[] {
  const candidates = components.filter(({ width, height }) => {
    const isHorizontalRule = height < 0.5 * glyphHeight && width > 2.5 * glyphHeight;
    return height <= MAX_GLYPH_HEIGHT * glyphHeight && !isHorizontalRule;
  });
  const index = createSpatialIndex<EdgeComponent>(2 * glyphHeight);
  candidates.forEach((component) => index.addFrame(component));
  return candidates.flatMap((component) => {
    if (component.height < 1.3 * glyphHeight) return component;
    const neighbors = index.findNeighbors(component, glyphHeight);
    return component.isHollow && isOutline(component, neighbors)
      ? []
      : splitTouchingLines(component, neighbors, glyphHeight);
  });
}

/** Returns the median height of the components that share a baseline with a neighbor, which few in a photo do. */
export function estimateGlyphHeight(components: readonly EdgeComponent[]): number {
  const sorted = components
    .filter((component) => component.height >= MIN_GLYPH_HEIGHT)
    .sort((first, second) => getBottom(first) - getBottom(second) || first.left - second.left);
  const aligned = sorted.filter((component, index) => {
    const next = sorted[index + 1];
    return (
      next && getBottom(next) === getBottom(component) && next.left - getRight(component) < 0.5 * next.height
    );
  });
  return calculateMedian(aligned.map((component) => component.height));
}
