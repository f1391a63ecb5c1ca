const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const bytes = (...values) => new Uint8Array(values);
const outcome = (promise) =>
  promise.then(
    () => 'resolved',
    () => 'rejected',
  );

async function appendTo(files, path, ...chunks) {
  const file = await files.append(path);
  for (const chunk of chunks) await file.write(chunk);
  await file.close();
}

/** What every `FileStore` must do. It uses no test library, so that it also runs inside a browser's page. */
export const FILE_STORE_CONTRACT = [
  {
    name: 'writes text into new folders, and replaces it whole',
    expected: ['ñ ≤', 6],
    async run(files) {
      await files.writeText('text/deep/a.txt', 'a much longer text');
      await files.writeText('text/deep/a.txt', 'ñ ≤');
      return [await files.readText('text/deep/a.txt'), await files.size('text/deep/a.txt')];
    },
  },
  {
    name: 'appends across openings, reads slices and hashes',
    expected: [[98], [98, 99], [], ABC_SHA256],
    async run(files) {
      await appendTo(files, 'bytes/a.bin', bytes(97), bytes(98));
      await appendTo(files, 'bytes/a.bin', bytes(99));
      const slice = async (offset, length) => Array.from(await files.read('bytes/a.bin', offset, length));
      return [await slice(1, 1), await slice(1, 50), await slice(9, 1), await files.sha256('bytes/a.bin')];
    },
  },
  {
    name: 'lists a folder, and removes files and whole folders',
    expected: [['a.txt', 'b.txt', 'inner'], ['b.txt'], 0],
    async run(files) {
      for (const path of ['tree/a.txt', 'tree/b.txt', 'tree/inner/c.txt']) await files.writeText(path, 'x');
      const before = (await files.list('tree')).sort();
      await files.remove('tree/inner');
      await files.remove('tree/a.txt');
      return [before, await files.list('tree'), await files.size('tree/inner/c.txt')];
    },
  },
  {
    name: 'takes what is missing as empty, except to read it',
    expected: [0, [], 'resolved', 'rejected', 'rejected'],
    run: (files) =>
      Promise.all([
        files.size('none/a'),
        files.list('none'),
        outcome(files.remove('none/a')),
        outcome(files.readText('none/a')),
        outcome(files.read('none/a', 0, 1)),
      ]),
  },
  { name: 'knows the free space', expected: true, run: async (files) => (await files.freeBytes()) > 1024 ** 2 },
];
