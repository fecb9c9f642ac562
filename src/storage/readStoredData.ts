import { DEFAULT_SETTINGS, type CollectionName, type Journal } from '../domain/journal/journal';
import { appLockSchema, type AppLock } from '../domain/schemas/appLock';
import { draftsSchema, type Draft } from '../domain/schemas/drafts';
import { settingsSchema } from '../domain/schemas/settings';
import { REFERENCE } from '../domain/substances/reference';
import type { StorageService } from '../services/services';
import { readValues } from './batches';
import { RECORD_SCHEMAS, type Indexes, type StoredRecord } from './collections';
import { APP_LOCK_KEYS, DRAFTS_KEY, getRecordKey, SETTINGS_KEY } from './keys';
import { parseValue, readValue } from './serialization';

export interface StoredData {
  journal: Journal;
  appLock: AppLock | null;
  drafts: readonly Draft[];
  /** The keys of records that are corrupt, or indexed but absent. */
  unreadableKeys: readonly string[];
}

/** Reads and validates everything that `indexes` list. It writes nothing. */
export async function readStoredData(
  storage: StorageService,
  indexes: Indexes,
): Promise<StoredData> {
  const settings = await readValue(storage, SETTINGS_KEY, settingsSchema);
  const drafts = await readValue(storage, DRAFTS_KEY, draftsSchema);
  const appLocks = await Promise.all(
    APP_LOCK_KEYS.map((key) => readValue(storage, key, appLockSchema)),
  );
  const unreadableKeys = [settings, drafts, ...appLocks]
    .filter(({ isCorrupt }) => isCorrupt)
    .map(({ key }) => key);

  async function readCollection<Name extends CollectionName>(
    name: Name,
  ): Promise<StoredRecord<Name>[]> {
    const keys = [...indexes[name]].map((id) => getRecordKey(name, id));
    const values = await readValues(storage, keys);
    const records: StoredRecord<Name>[] = [];
    keys.forEach((key, index) => {
      const record = parseValue(values[index] ?? null, RECORD_SCHEMAS[name]);
      if (record !== null && getRecordKey(name, record.id) === key) {
        records.push(record);
      } else {
        unreadableKeys.push(key);
      }
    });
    return records;
  }

  return {
    journal: {
      experiences: await readCollection('experiences'),
      moodEntries: await readCollection('moodEntries'),
      customSubstances: await readCollection('customSubstances'),
      substancePreferences: await readCollection('substancePreferences'),
      settings: {
        ...(settings.value ?? DEFAULT_SETTINGS),
        referenceVersion: REFERENCE.referenceVersion,
      },
    },
    appLock: appLocks.find(({ value }) => value !== null)?.value ?? null,
    drafts: drafts.value ?? [],
    unreadableKeys,
  };
}
