import { createHash } from 'node:crypto';

/** A `FileStore` in memory. `hooks.before` runs ahead of every operation, and may throw or never settle. */
export function memoryFiles(disk = new Map(), hooks = {}) {
  const bytesOf = (path) => {
    if (!disk.has(path)) throw new Error(`No such file: ${path}`);
    return disk.get(path);
  };
  const under = (folder) => [...disk.keys()].filter((path) => path.startsWith(`${folder}/`));
  const step =
    (name, operation) =>
    async (...args) => {
      await hooks.before?.(name, ...args);
      return operation(...args);
    };

  return {
    size: step('size', (path) => disk.get(path)?.length ?? 0),
    read: step('read', (path, offset, length) => new Uint8Array(bytesOf(path).subarray(offset, offset + length))),
    readText: step('readText', (path) => bytesOf(path).toString()),
    // In two halves, because a real write can be cut short.
    writeText: step('writeText', async (path, text) => {
      disk.set(path, Buffer.from(text.slice(0, text.length / 2)));
      await hooks.before?.('finishText', path);
      disk.set(path, Buffer.from(text));
    }),
    append: step('append', (path) => {
      disk.set(path, disk.get(path) ?? Buffer.alloc(0));
      return {
        write: step('write', (bytes) => void disk.set(path, Buffer.concat([bytesOf(path), bytes]))),
        close: step('close', () => undefined),
      };
    }),
    sha256: step('sha256', (path) => createHash('sha256').update(bytesOf(path)).digest('hex')),
    list: step('list', (folder) => [
      ...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ]),
    remove: step('remove', (path) => [path, ...under(path)].forEach((each) => disk.delete(each))),
    freeBytes: step('freeBytes', () => hooks.freeBytes?.() ?? 1024 ** 3),
  };
}
