import { z } from 'zod';
import {
  DEFAULT_SETTINGS,
  readCollections,
  RECORD_SCHEMAS,
  type CollectionName,
  type Journal,
  type RecordTypes,
} from '../domain/journal/journal';
import { migrateValue, SCHEMA_VERSION } from '../domain/migrations/migrateValue';
import type { ValueKind } from '../domain/migrations/migration';
import { appLockSchema, type AppLock } from '../domain/schemas/appLock';
import { draftsSchema, type Draft } from '../domain/schemas/drafts';
import { settingsSchema, type Settings } from '../domain/schemas/settings';
import { REFERENCE } from '../domain/substances/reference';
import { splitIntoBatches } from '../lib/arrays/splitIntoBatches';
import type { StorageService } from '../services/services';
import { MAX_KEYS_PER_CALL, readValue, readValues, type StorageEntry } from './batches';
import { readIndex } from './indexes';
import {
  APP_LOCK_KEYS,
  DRAFTS_KEY,
  FILLER_KEY_PREFIX,
  getRecordKey,
  PENDING_EXPORT_KEY,
  SCHEMA_VERSION_KEY,
  SETTINGS_KEY,
  STAGED_KEY_PREFIX,
} from './keys';
import { parseJson } from './serialization';
import { createKeyResolver } from './stagedRecords';

export const SCHEMA_VERSION_ENTRY: StorageEntry = [SCHEMA_VERSION_KEY, String(SCHEMA_VERSION)];

export class NewerSchemaVersionError extends Error {}

export interface StoredData {
  journal: Journal;
  appLock: AppLock | null;
  drafts: readonly Draft[];
  /** The name of a file whose save has begun and not ended. */
  pendingExportName: string | null;
  /** The keys of values that are corrupt, in whole or in part. */
  unreadableKeys: readonly string[];
}

/** What the reads find out about storage itself. */
interface StorageStatus {
  indexes: Map<CollectionName, readonly string[]>;
  /** Rebuilt indexes and migrated values, then the schema version, which commits the migration. */
  pendingEntries: StorageEntry[];
  orphanKeys: string[];
  hasStagedRecords: boolean;
}

interface ReadContext extends StorageStatus {
  storage: StorageService;
  storedKeys: readonly string[];
  resolveKey: (recordKey: string) => string;
  version: number;
  unreadableKeys: string[];
}

/** Throws if a newer release wrote the data. */
async function readSchemaVersion(storage: StorageService): Promise<number | undefined> {
  const json = parseJson(await readValue(storage, SCHEMA_VERSION_KEY));
  const version = z.int().positive().safeParse(json).data;
  if (version !== undefined && version > SCHEMA_VERSION) {
    throw new NewerSchemaVersionError(
      `schemaVersion is ${version}, expected at most ${SCHEMA_VERSION}`,
    );
  }
  return version;
}

/** Returns the JSON of `text` in the current version. A changed value becomes a pending entry. */
function migrateEntry(
  { version, pendingEntries }: ReadContext,
  kind: ValueKind,
  key: string,
  text: string | null,
): unknown {
  const json = parseJson(text);
  const migratedJson =
    kind === 'drafts' && Array.isArray(json)
      ? json.map((draft) => migrateValue(kind, draft, version))
      : migrateValue(kind, json, version);
  if (migratedJson !== json) {
    const migratedText = JSON.stringify(migratedJson);
    if (migratedText !== text) {
      pendingEntries.push([key, migratedText]);
    }
  }
  return migratedJson;
}

async function readRecordBatch<Name extends CollectionName>(
  context: ReadContext,
  name: Name,
  keys: readonly string[],
): Promise<RecordTypes[Name][]> {
  const texts = await readValues(context.storage, keys.map(context.resolveKey));
  const records: RecordTypes[Name][] = [];
  keys.forEach((key, keyIndex) => {
    const json = migrateEntry(context, name, key, texts[keyIndex] ?? null);
    const record = RECORD_SCHEMAS[name].safeParse(json).data;
    if (record !== undefined && getRecordKey(name, record.id) === key) {
      records.push(record);
    } else {
      context.unreadableKeys.push(key);
    }
  });
  return records;
}

async function readRecords<Name extends CollectionName>(
  context: ReadContext,
  name: Name,
): Promise<RecordTypes[Name][]> {
  const { index, repairedEntries, orphanKeys } = await readIndex(
    context.storage,
    name,
    context.storedKeys,
  );
  context.indexes.set(name, index);
  context.pendingEntries = context.pendingEntries.concat(repairedEntries);
  context.orphanKeys = context.orphanKeys.concat(orphanKeys);

  // All batches are requested at once, so that storage reads one while another is validated.
  const keys = index.map((id) => getRecordKey(name, id));
  const batches = splitIntoBatches(keys, MAX_KEYS_PER_CALL);
  return (await Promise.all(batches.map((batch) => readRecordBatch(context, name, batch)))).flat();
}

async function readSettings(context: ReadContext): Promise<Settings> {
  const text = await readValue(context.storage, SETTINGS_KEY);
  if (text === null) {
    return DEFAULT_SETTINGS;
  }
  const json = migrateEntry(context, 'settings', SETTINGS_KEY, text);
  const result = settingsSchema.safeParse(json);
  if (!result.success) {
    context.unreadableKeys.push(SETTINGS_KEY);
  }
  return {
    ...(result.data ?? recoverSettings(json)),
    referenceVersion: REFERENCE.referenceVersion,
  };
}

/** Keeps each valid field, and each valid item of a list. The other fields get their defaults. */
function recoverSettings(json: unknown): Settings {
  let settings = DEFAULT_SETTINGS;
  for (const [field, value] of Object.entries(z.looseObject({}).catch({}).parse(json))) {
    const applyValue = (candidate: unknown): Settings | undefined =>
      settingsSchema.safeParse({ ...settings, [field]: candidate }).data;
    const validValue = Array.isArray(value)
      ? value.filter((item) => applyValue([item]) !== undefined)
      : value;
    settings = applyValue(validValue) ?? settings;
  }
  return settings;
}

async function readDrafts(context: ReadContext): Promise<Draft[]> {
  const text = await readValue(context.storage, DRAFTS_KEY);
  const json = text === null ? [] : migrateEntry(context, 'drafts', DRAFTS_KEY, text);
  const result = draftsSchema.safeParse(json);
  if (result.success) {
    return result.data;
  }
  context.unreadableKeys.push(DRAFTS_KEY);
  return Array.isArray(json)
    ? json.flatMap((draft) => draftsSchema.safeParse([draft]).data ?? [])
    : [];
}

async function readAppLock({ storage, unreadableKeys }: ReadContext): Promise<AppLock | null> {
  let appLock: AppLock | null = null;
  for (const key of APP_LOCK_KEYS) {
    const text = await readValue(storage, key);
    const result = appLockSchema.nullable().safeParse(parseJson(text));
    if (result.success) {
      appLock ??= result.data;
    } else if (text !== null) {
      unreadableKeys.push(key);
    }
  }
  return appLock;
}

async function readPendingExportName(storage: StorageService): Promise<string | null> {
  const json = parseJson(await readValue(storage, PENDING_EXPORT_KEY));
  return typeof json === 'string' ? json : null;
}

/** Reads, migrates and validates everything in one pass. It writes nothing. */
export async function readStoredData(
  storage: StorageService,
): Promise<StorageStatus & { storedData: StoredData }> {
  const storedVersion = await readSchemaVersion(storage);
  const storedKeys = await storage.getAllKeys();
  const context: ReadContext = {
    storage,
    storedKeys,
    resolveKey: createKeyResolver(storedKeys),
    // A migration can change the meaning of a current record, so it needs a readable version.
    version: storedVersion ?? SCHEMA_VERSION,
    indexes: new Map(),
    pendingEntries: [],
    orphanKeys: storedKeys.filter((key) => key.startsWith(FILLER_KEY_PREFIX)),
    hasStagedRecords: storedKeys.some((key) => key.startsWith(STAGED_KEY_PREFIX)),
    unreadableKeys: [],
  };
  const records = await readCollections((name) => readRecords(context, name));
  const storedData = {
    journal: { ...records, settings: await readSettings(context) },
    drafts: await readDrafts(context),
    appLock: await readAppLock(context),
    pendingExportName: await readPendingExportName(storage),
    unreadableKeys: context.unreadableKeys,
  };
  const { indexes, pendingEntries, orphanKeys, hasStagedRecords } = context;
  if (storedVersion !== SCHEMA_VERSION) {
    pendingEntries.push(SCHEMA_VERSION_ENTRY);
  }
  return { storedData, indexes, pendingEntries, orphanKeys, hasStagedRecords };
}
