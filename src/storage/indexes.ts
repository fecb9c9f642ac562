import { z } from 'zod';
import { COLLECTION_NAMES, type CollectionName } from '../domain/journal/journal';
import type { StorageService } from '../services/services';
import { readValue, type StorageEntry } from './batches';
import { getIndexKey, getRecordKey, listRecordIds } from './keys';
import { parseJson } from './serialization';

/** The IDs that each collection's stored index lists, including those of unreadable records. */
export type Indexes = ReadonlyMap<CollectionName, ReadonlySet<string>>;

export const EMPTY_INDEXES: Indexes = new Map(COLLECTION_NAMES.map((name) => [name, new Set()]));

const indexSchema = z.compile(z.array(z.string()));

export function serializeIndex(name: CollectionName, ids: Iterable<string>): StorageEntry {
  return [getIndexKey(name), JSON.stringify([...ids])];
}

interface IndexReadResult {
  index: Set<string>;
  repairedEntries: StorageEntry[];
  orphanKeys: string[];
}

/**
 * A record that a valid index does not list was never committed, or was deleted. A missing or
 * corrupt index is rebuilt from `storedKeys`, which on first launch gives an empty one.
 */
export async function readIndex(
  storage: StorageService,
  name: CollectionName,
  storedKeys: readonly string[],
): Promise<IndexReadResult> {
  const storedIds = listRecordIds(name, storedKeys);
  const listedIds = indexSchema.safeParse(
    parseJson(await readValue(storage, getIndexKey(name))),
  ).data;
  if (listedIds === undefined) {
    return {
      index: new Set(storedIds),
      repairedEntries: [serializeIndex(name, storedIds)],
      orphanKeys: [],
    };
  }
  const index = new Set(listedIds);
  const orphanKeys = storedIds.filter((id) => !index.has(id)).map((id) => getRecordKey(name, id));
  return { index, repairedEntries: [], orphanKeys };
}
