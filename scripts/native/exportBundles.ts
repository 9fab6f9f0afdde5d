import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { runExpoCli, runInTemporaryDirectory } from './expoCli';

export const PLATFORMS = ['ios', 'android'] as const;
export const MAX_BUNDLE_SIZE_MB = 6;
/** React Native ships no Hermes compiler for Linux on Arm, so the bundles there are minified JavaScript. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface NativeBundle {
  platform: (typeof PLATFORMS)[number];
  content: Buffer;
  sizeMb: number;
  /** Relative to the project root, with a leading slash. */
  modulePaths: string[];
}

/** Exports the production entry point for iOS and Android in one Metro run. */
export function exportBundles(): Promise<NativeBundle[]> {
  return runInTemporaryDirectory(async (outputDirectory) => {
    await runExpoCli([
      'export',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
      // Metro's default is a single worker on 2 cores.
      `--max-workers=${Math.min(4, availableParallelism())}`,
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ]);
    const readOutput = (filePath: string) => readFile(path.join(outputDirectory, filePath));
    const { fileMetadata } = JSON.parse(String(await readOutput('metadata.json')));
    return Promise.all(
      PLATFORMS.map(async (platform) => {
        const bundlePath: string = fileMetadata[platform].bundle;
        const content = await readOutput(bundlePath);
        const modulePaths: string[] = JSON.parse(String(await readOutput(`${bundlePath}.map`))).sources;
        return { platform, content, sizeMb: content.length / 1e6, modulePaths };
      }),
    );
  });
}
