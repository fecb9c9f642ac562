const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. Results are stored.
 * With `prefixChecksum`, returns the hash of that prefix followed by `text`.
 */
export function computeChecksum(text: string, prefixChecksum = FNV_OFFSET_BASIS): number {
  let hash = prefixChecksum;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}
