import { computeChecksum } from './checksum';

// Stored revisions depend on these values.
test.each([
  ['', 0x811c9dc5],
  ['foobar', 0xbf9cf968],
])('gives the FNV-1a hash of "%s"', (text, expected) => {
  expect(computeChecksum(text)).toBe(expected);
});

test('continues the checksum of a prefix', () => {
  expect(computeChecksum('bar', computeChecksum('foo'))).toBe(0xbf9cf968);
});
