import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, runExpoCli, runInTemporaryDirectory } from '@/scripts/native/expoCli';
import { PLATFORMS } from '@/scripts/native/exportBundles';

const CONFIG_FILE_PATTERN = /\.(xml|plist|entitlements|pbxproj|properties)$/;

/** Runs `expo prebuild` on a temporary copy, and returns the text of each generated configuration file by path. */
export function prebuildProject() {
  return runInTemporaryDirectory(async (directory) => {
    for (const input of ['app.json', 'package.json', 'plugins', 'assets/identity'])
      cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
    symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'), 'junction');
    await runExpoCli(['prebuild', '--no-install'], directory);
    const filePaths = PLATFORMS.flatMap((platform) =>
      readdirSync(path.join(directory, platform), { recursive: true })
        .filter((filePath) => CONFIG_FILE_PATTERN.test(filePath))
        .map((filePath) => `${platform}/${filePath.replaceAll(path.sep, '/')}`),
    );
    return Object.fromEntries(
      filePaths.map((filePath) => [filePath, readFileSync(path.join(directory, filePath), 'utf8')]),
    );
  });
}
