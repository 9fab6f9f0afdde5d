import type { TextFrame } from './types';

export const getRight = (frame: TextFrame): number => frame.left + frame.width;

export const getBottom = (frame: TextFrame): number => frame.top + frame.height;

export const getCenterY = (frame: TextFrame): number => frame.top + frame.height / 2;

/** Negative when the frames are apart. */
export const measureVerticalOverlap = (first: TextFrame, second: TextFrame): number =>
  Math.min(getBottom(first), getBottom(second)) - Math.max(first.top, second.top);

/** Negative when the frames overlap. */
export const measureHorizontalGap = (first: TextFrame, second: TextFrame) =>
  Math.max(first.left, second.left) - Math.min(getRight(first), getRight(second));

export function mergeFrames(first: TextFrame, second: TextFrame): TextFrame {
  const left = Math.min(first.left, second.left);
  const top = Math.min(first.top, second.top);
  return {
    left,
    top,
    width: Math.max(getRight(first), getRight(second)) - left,
    height: Math.max(getBottom(first), getBottom(second)) - top,
  };
}
