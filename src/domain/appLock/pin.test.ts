import { hexToBytes } from '@noble/hashes/utils.js';
import { hashPin, isCorrectPin } from './pin';

// PIN 482916, computed with `pbkdf2Sync` of node:crypto. Later releases must still accept it.
const STORED_HASH = {
  saltHex: '000102030405060708090a0b0c0d0e0f',
  pinHashHex: '359e040e877996fbc59a4e2760beaa04ce1ff193a36286a02e5c2828fa0570df',
};

test('hashes a PIN with 5,000 iterations of PBKDF2-SHA256', () => {
  expect(hashPin('482916', hexToBytes(STORED_HASH.saltHex))).toEqual(STORED_HASH);
});

test('accepts the PIN of a stored hash', () => {
  expect(isCorrectPin('482916', STORED_HASH)).toBe(true);
});

test('rejects a PIN that differs in one digit', () => {
  expect(isCorrectPin('482917', STORED_HASH)).toBe(false);
});
