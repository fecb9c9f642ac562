import { version } from 'uuid';
import { webCryptoRandom } from '../../dev/services/webCryptoRandom';
import { createIdGenerator } from './idGenerator';

function createIds(idCount, random = webCryptoRandom) {
  return Array.from({ length: idCount }, createIdGenerator(random));
}

test('creates distinct IDs across refills of its pool', () => {
  expect(new Set(createIds(300)).size).toBe(300);
});

test('creates version 4 UUIDs', () => {
  expect(createIds(2).map(version)).toEqual([4, 4]);
});

test('requests random bytes 3 times for 300 IDs', () => {
  const getBytes = jest.fn(webCryptoRandom.getBytes);
  createIds(300, { getBytes });
  expect(getBytes).toHaveBeenCalledTimes(3);
});
