import { getBottom, getRight } from '@/domain/order/geometry';
import type { TextFrame } from '@/domain/order/types';

/** Indexes frames by the grid cells that they cover, so that a photo's many components take linear time. */
export function createSpatialIndex<Frame extends TextFrame>(cellSize: number) {
  const cells = new Map<number, Set<Frame>>();
  const listKeys = (frame: TextFrame, marginX: number) => {
    const keys: number[] = [];
    for (let row = Math.floor(frame.top / cellSize); row * cellSize <= getBottom(frame); row++) {
      const firstColumn = Math.floor((frame.left - marginX) / cellSize);
      for (let column = firstColumn; column * cellSize <= getRight(frame) + marginX; column++) {
        keys.push(row * 4096 + column);
      }
    }
    return keys;
  };
  return {
    addFrame(frame: Frame, area: TextFrame = frame) {
      for (const key of listKeys(area, 0)) cells.set(key, (cells.get(key) ?? new Set<Frame>()).add(frame));
    },
    findNeighbors(frame: TextFrame, marginX: number): Frame[] {
      const neighbors = new Set<Frame>();
      for (const key of listKeys(frame, marginX)) cells.get(key)?.forEach((other) => neighbors.add(other));
      return Array.from(neighbors).filter((other) => other !== frame);
    },
  };
}
