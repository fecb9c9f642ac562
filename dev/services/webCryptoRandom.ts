import type { RandomService } from '../../src/services/services';

export const webCryptoRandom: RandomService = {
  getBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
};
