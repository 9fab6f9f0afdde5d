import { Platform } from 'react-native';

/** An in-memory version of expo-file-system's native module, with each platform's directory layout. */

const APP_GROUP_PATH = '/var/mobile/Containers/Shared/AppGroup/5D1C';
export const CACHE_PATH = Platform.select({
  ios: '/var/mobile/Containers/Data/Application/A7F0/Library/Caches',
  android: '/data/user/0/app.cookback.mobile/cache',
});
/** The directory into which expo-share-intent copies a shared image. */
export const SHARE_PATH = Platform.OS === 'ios' ? APP_GROUP_PATH : CACHE_PATH;

export const filesByPath = new Map();

export const listFilePaths = () => [...filesByPath.keys()].sort();

export function writeFile(path, bytes, lastModified = Date.now()) {
  filesByPath.set(path, { bytes, lastModified });
}

// On iOS, /var is a symbolic link to /private/var.
const resolvePath = (uri) => decodeURIComponent(new URL(uri).pathname).replace(/^\/private|\/$/g, '');

class FileSystemFile {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  get size() {
    return filesByPath.get(resolvePath(this.uri))?.bytes.length ?? null;
  }
  get lastModified() {
    return filesByPath.get(resolvePath(this.uri))?.lastModified ?? null;
  }
  async bytes() {
    if (this.size === null) throw new Error(`${this.uri} does not exist`);
    return new Uint8Array(filesByPath.get(resolvePath(this.uri)).bytes);
  }
  write(content, { encoding }) {
    writeFile(resolvePath(this.uri), Buffer.from(content, encoding));
  }
  delete() {
    if (!filesByPath.delete(resolvePath(this.uri))) throw new Error(`${this.uri} does not exist`);
  }
}

class FileSystemDirectory {
  constructor(uri) {
    this.uri = `file://${uri.replace('file://', '').replace(/\/?$/, '/')}`;
  }
  validatePath() {}
  listAsRecords() {
    const prefix = `${resolvePath(this.uri)}/`;
    const paths = listFilePaths().filter((path) => path.startsWith(prefix));
    if (paths.length === 0) throw new Error(`${this.uri} does not exist`);
    return paths.map((path) => {
      const [name, ...descendants] = path.slice(prefix.length).split('/');
      return { uri: this.uri + encodeURIComponent(name), isDirectory: descendants.length > 0 };
    });
  }
}

export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  cacheDirectory: `file://${CACHE_PATH}/`,
  // iOS reports each container as a path without a scheme.
  appleSharedContainers: Platform.OS === 'ios' ? { 'group.app.cookback.mobile': APP_GROUP_PATH } : undefined,
};
