import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { ImageFiles } from '../services';

/** A newer file can belong to a share that has not reached the app yet. */
const STALE_COPY_AGE_MS = 5 * 60_000;
/** expo-asset caches bundled pictures in the same directory, with the prefix "ExponentAsset". */
const IMAGE_COPY_NAME_PATTERN = /^(?!ExponentAsset).*\.(png|jpe?g|hei[cf]|webp|gif|bmp|avif)$/i;

const listAppGroupDirectories = () => Object.values(Paths.appleSharedContainers);

/** On iOS, `/var` is a link to `/private/var`, and libraries report either form. */
const normalizeUri = (uri: string) =>
  decodeURIComponent(uri).replace('file:///private/', 'file:///').replace(/\/$/, '');

function isAppOwnedUri(uri: string): boolean {
  const fileUri = normalizeUri(uri);
  return (
    !fileUri.split('/').includes('..') &&
    [Paths.cache, ...listAppGroupDirectories()].some((directory) =>
      fileUri.startsWith(`${normalizeUri(directory.uri)}/`),
    )
  );
}

function deleteAppOwnedFile(uri: string) {
  try {
    if (isAppOwnedUri(uri)) new File(uri).delete();
  } catch {
    // The file is already deleted, or `deleteStaleCopies` retries it later.
  }
}

function listStaleCopies(directory: Directory) {
  try {
    return directory
      .list()
      .filter(
        (entry) =>
          entry instanceof File &&
          IMAGE_COPY_NAME_PATTERN.test(entry.name) &&
          Date.now() - (entry.lastModified ?? 0) > STALE_COPY_AGE_MS,
      );
  } catch {
    // The directory does not exist yet or cannot be read.
    return [];
  }
}

export const deviceImageFiles: ImageFiles = {
  openImage: async (uri) => new File(uri),

  saveDataUri(dataUri) {
    const file = new File(Paths.cache, `pasted-${randomUUID()}.png`);
    file.write(dataUri.slice(dataUri.indexOf(',') + 1), { encoding: 'base64' });
    return file.uri;
  },

  deleteCopies({ uri, fileName }) {
    deleteAppOwnedFile(uri);
    // For image data, the iOS share extension writes a second copy and reports it as `fileName`.
    if (!fileName?.startsWith('screenshot_')) return;
    for (const directory of listAppGroupDirectories()) deleteAppOwnedFile(Paths.join(directory, fileName));
  },

  deleteStaleCopies() {
    const directories = [
      Paths.cache,
      new Directory(Paths.cache, 'ImagePicker'),
      ...listAppGroupDirectories(),
    ];
    for (const file of directories.flatMap(listStaleCopies)) deleteAppOwnedFile(file.uri);
  },
};
