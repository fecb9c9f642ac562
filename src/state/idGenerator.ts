import { v4 as createUuid } from 'uuid';
import type { RandomService } from '../services/services';

const UUID_BYTE_COUNT = 16;

/** On a phone, each request for random bytes is a native call, and an import needs many IDs. */
const POOL_BYTE_COUNT = 128 * UUID_BYTE_COUNT;

export function createIdGenerator(random: RandomService): () => string {
  let pool: Uint8Array = new Uint8Array();
  let usedByteCount = 0;
  return () => {
    if (usedByteCount === pool.length) {
      pool = random.getBytes(POOL_BYTE_COUNT);
      usedByteCount = 0;
    }
    const bytes = pool.subarray(usedByteCount, usedByteCount + UUID_BYTE_COUNT);
    usedByteCount += UUID_BYTE_COUNT;
    return createUuid({ random: bytes });
  };
}
