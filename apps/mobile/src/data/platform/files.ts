import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileStore } from './file-store';

const root = () => new Directory(Paths.document, 'store');
const fileAt = (path: string) => new File(root(), path);
const isFolder = (path: string) => Paths.info(fileAt(path).uri).isDirectory === true;

async function created(path: string): Promise<File> {
  const file = fileAt(path);
  if (file.exists) return file;
  file.create({ intermediates: true });
  // The user's data stays on the device. The mark covers the whole folder, and the library adds the scheme itself.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(root().uri.replace('file://', ''));
  return file;
}

/** Where a file is today, for native views. Never store it. */
export const fileUri = (path: string): string => fileAt(path).uri;

export const files: FileStore = {
  size: async (path) => fileAt(path).size,

  async read(path, offset, length) {
    const handle = fileAt(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return await handle.readBytes(Math.max(0, Math.min(length, (handle.size ?? 0) - offset)));
    } finally {
      handle.close();
    }
  },

  readText: async (path) => fileAt(path).text(),
  writeText: async (path, text) => (await created(path)).write(text),

  async append(path) {
    const handle = (await created(path)).open(FileMode.Append);
    return { write: (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  sha256: async (path) => fileAt(path).digest('SHA-256'),
  list: async (folder) => (isFolder(folder) ? new Directory(root(), folder).list().map(({ name }) => name) : []),

  async remove(path) {
    const entry = isFolder(path) ? new Directory(root(), path) : fileAt(path);
    if (entry.exists) entry.delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,
};
