import { File } from 'expo-file-system';
import { createFiles } from './files';

// These run on the file system in memory that expo-file-system ships for Jest.
const files = createFiles();

afterEach(async () => {
  jest.restoreAllMocks();
  for (const name of await files.list()) await files.remove(name);
});

test('a file is replaced, and nothing is left beside it', async () => {
  await files.writeText('pack', 'first');
  await files.writeText('pack', 'दोस्रो');
  expect(await files.readText('pack')).toBe('दोस्रो');
  expect(await files.list()).toEqual(['pack']);
});

test.each([1, 2])('the earlier text outlives a replacement that stops at move %i', async (failing) => {
  await files.writeText('pack', 'first');
  const { moveSync } = File.prototype;
  let moves = 0;
  jest.spyOn(File.prototype, 'moveSync').mockImplementation(function (...args) {
    if (++moves === failing) throw new Error('stopped');
    moveSync.apply(this, args);
  });

  await expect(files.writeText('pack', 'second')).rejects.toThrow('stopped');
  expect(await files.readText('pack')).toBe('first');

  await files.remove('pack');
  expect(await files.list()).toEqual([]);
});
