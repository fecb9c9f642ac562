import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import type { AppLock } from '../schemas/appLock';

export const PIN_LENGTH = 6;
export const PIN_SALT_BYTE_COUNT = 16;

/** About 250 ms on Hermes. Changing it invalidates every stored `pinHashHex`. */
const PBKDF2_ITERATION_COUNT = 5000;

type PinHash = Pick<AppLock, 'saltHex' | 'pinHashHex'>;

export function hashPin(pin: string, salt: Uint8Array): PinHash {
  const hash = pbkdf2(sha256, pin, salt, { c: PBKDF2_ITERATION_COUNT, dkLen: sha256.outputLen });
  return { saltHex: bytesToHex(salt), pinHashHex: bytesToHex(hash) };
}

export function isCorrectPin(pin: string, { saltHex, pinHashHex }: PinHash): boolean {
  return hashPin(pin, hexToBytes(saltHex)).pinHashHex === pinHashHex;
}
