// Copies the tesseract.js worker, engine and English model to dev/public, so the browser needs no CDN.
import { copyFileSync, mkdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';

const ASSET_SPECIFIERS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

const { resolve } = createRequire(import.meta.url);
const outputDirectory = new URL('../dev/public/tesseract/', import.meta.url);

mkdirSync(outputDirectory, { recursive: true });
for (const specifier of ASSET_SPECIFIERS) {
  copyFileSync(resolve(specifier), new URL(basename(specifier), outputDirectory));
}
