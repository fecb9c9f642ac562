import { z } from 'zod';
import { COLLECTION_NAMES, type CollectionName } from '../domain/journal/journal';
import type { StorageService } from '../services/services';
import { readValue, type StorageEntry } from './batches';
import { getIndexKey, getRecordKey, listRecordIds } from './keys';
import { parseJson } from './serialization';

/** The IDs that each collection's stored index lists, including those of unreadable records. */
export type Indexes = ReadonlyMap<CollectionName, readonly string[]>;

export const EMPTY_INDEXES: Indexes = new Map(COLLECTION_NAMES.map((name) => [name, []]));

const indexSchema = z.compile(z.array(z.string()));

export function serializeIndex(name: CollectionName, ids: readonly string[]): StorageEntry {
  return [getIndexKey(name), JSON.stringify(ids)];
}

interface IndexReadResult {
  index: string[];
  repairedEntries: StorageEntry[];
  orphanKeys: string[];
}

/**
 * A record is written before its index lists it, and removed after. So an intact index lists only
 * stored records, each once, and a record that it omits was never committed, or was deleted.
 *
 * Any other index is no evidence against a record: it is rebuilt from `storedKeys`.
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
  const listedIdSet = new Set(listedIds);
  const unlistedIds = storedIds.filter((id) => !listedIdSet.has(id));
  const isIntact = listedIds?.length === storedIds.length - unlistedIds.length;
  if (isIntact) {
    return {
      index: listedIds,
      repairedEntries: [],
      orphanKeys: unlistedIds.map((id) => getRecordKey(name, id)),
    };
  }

  // An absent record is lost unless an unlisted one accounts for it. A placeholder keeps it counted.
  const storedIdSet = new Set(storedIds);
  const lostIds =
    unlistedIds.length === 0 ? [...listedIdSet].filter((id) => !storedIdSet.has(id)) : [];
  const rebuiltIndex = [...storedIds, ...lostIds];
  const placeholders = lostIds.map((id): StorageEntry => [getRecordKey(name, id), 'null']);
  return {
    index: rebuiltIndex,
    repairedEntries: [...placeholders, serializeIndex(name, rebuiltIndex)],
    orphanKeys: [],
  };
}
