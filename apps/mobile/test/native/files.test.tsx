import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { files } from '@/data/platform/files';

import { FILE_STORE_CONTRACT } from '../file-store-contract';
import { memoryFiles } from '../memory-files';

describe.each([
  ['expo-file-system', files],
  ["the tests' own store", memoryFiles()],
])('%s', (_name, store) => {
  test.each(FILE_STORE_CONTRACT)('$name', async ({ run, expected }) => expect(await run(store)).toEqual(expected));
});

test("the app's folder is kept out of iCloud's backup", async () => {
  await files.writeText('notes/a.txt', 'x');
  const marked = BlobUtil.ios.excludeFromBackupKey.mock.lastCall;
  expect(marked).toEqual(Platform.OS === 'ios' ? [expect.stringMatching(/^\/mock\/document\/store\/?$/)] : undefined);
});
