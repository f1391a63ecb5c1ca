import type { FileStore } from './file-store';
import { sha256 } from './hash';

async function folderAt(names: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function parentOf(path: string, create = false) {
  const names = path.split('/');
  const name = names.pop() ?? '';
  return { name, folder: await folderAt(names, create) };
}

async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const { folder, name } = await parentOf(path, create);
  return folder.getFileHandle(name, { create });
}

const fileAt = async (path: string) => (await handleAt(path)).getFile();

const ifMissing =
  <Value>(value: Value) =>
  (error: unknown): Value => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return value;
    throw error;
  };

async function namesIn(folder: FileSystemDirectoryHandle): Promise<string[]> {
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
}

/** The origin's private file system. */
export const files: FileStore = {
  size: (path) => fileAt(path).then(({ size }) => size, ifMissing(0)),
  read: async (path, offset, length) =>
    new Uint8Array(await (await fileAt(path)).slice(offset, offset + length).arrayBuffer()),
  readText: async (path) => (await fileAt(path)).text(),

  async writeText(path, text) {
    const stream = await (await handleAt(path, true)).createWritable();
    await stream.write(text);
    await stream.close();
  },

  async append(path) {
    const handle = await handleAt(path, true);
    const { size } = await handle.getFile();
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.seek(size);
    return stream;
  },

  sha256: async (path) => sha256(new Uint8Array(await (await fileAt(path)).arrayBuffer())),
  list: (folder) => folderAt(folder.split('/')).then(namesIn, ifMissing([])),
  remove: (path) =>
    parentOf(path)
      .then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
      .catch(ifMissing(undefined)),

  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
