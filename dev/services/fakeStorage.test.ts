import { createFakeStorage } from './fakeStorage';

const KEYS = Array.from({ length: 1000 }, (_, index) => `key-${index}`);

test.each([
  ['getMany', KEYS],
  ['removeMany', KEYS],
  ['setMany', Object.fromEntries(KEYS.map((key) => [key, '']))],
])('%s rejects more than 999 keys', async (method, argument) => {
  await expect(createFakeStorage()[method](argument)).rejects.toThrow('expected at most 999');
});

test('setMany rejects a value over 2 MB', async () => {
  await expect(createFakeStorage().setMany({ key: 'µ'.repeat(1_000_001) })).rejects.toThrow(
    'has 2000002 bytes',
  );
});
