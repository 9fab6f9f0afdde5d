import { Resvg } from '@resvg/resvg-js';
import sharp from 'sharp';
import { serializeShape, type Shape } from './primitives';

// Lighting filters take their normals from adjacent pixels, so the materials depend on this resolution.
const RENDER_SIZE = 1200;
const WORDMARK_FONT_PATH =
  require.resolve('@expo-google-fonts/epilogue/800ExtraBold/Epilogue_800ExtraBold.ttf');

/** Renders a 1000-unit canvas, whose origin is its center, to a square image of `size` pixels. */
export function renderSvg(shape: Shape, size: number) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-500 -500 1000 1000">${serializeShape(shape)}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: RENDER_SIZE },
    font: { loadSystemFonts: false, fontFiles: [WORDMARK_FONT_PATH] },
  });
  return sharp(renderer.render().asPng()).resize(size);
}
