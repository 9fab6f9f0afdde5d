import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';
import { DATA_DIRECTORY } from '@/server/dataDirectory';

/** Usage: buildServer.ts [OUTPUT_DIRECTORY]. The output runs on Node 20 without node_modules. */
const projectDirectory = path.join(__dirname, '..');
const outputDirectory = process.argv[2] ?? path.join(projectDirectory, 'dist', 'server');
const outputDataDirectory = path.join(outputDirectory, 'data');

buildSync({
  entryPoints: [path.join(projectDirectory, 'server', 'index.ts')],
  outfile: path.join(outputDirectory, 'index.js'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
});
rmSync(outputDataDirectory, { recursive: true, force: true });
cpSync(DATA_DIRECTORY, outputDataDirectory, { recursive: true });
