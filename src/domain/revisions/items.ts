// An item is the smallest part of a journal that has its own revisions. An empty field and a default
// setting are no items, so filling one in adds an item, and clearing it deletes one.

import { isSameValue } from '../../lib/changedFields';
import { removeWrittenName } from '../import/importText';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Journal,
  type JournalRecords,
  type RecordTypes,
} from '../journal/journal';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Experience, Rating } from '../schemas/experience';
import type { Goal } from '../schemas/goal';
import type { Ingestion } from '../schemas/ingestion';
import type { MoodEntry } from '../schemas/moodEntry';
import type { Pin } from '../schemas/pin';
import type { ItemKind } from '../schemas/revisionLog';
import type { SubstancePreference } from '../schemas/substancePreference';
import type { TimedNote } from '../schemas/timedNote';
import { listSettingValues, type SettingValue } from './settingValues';

interface ExperienceValues {
  ingestion: Ingestion;
  timedNote: TimedNote;
  title: string;
  notes: string;
  rating: Rating;
  favorite: true;
}

interface ItemValues extends ExperienceValues {
  moodEntry: MoodEntry;
  customSubstance: CustomSubstance;
  preference: SubstancePreference;
  goal: Goal;
  pin: Pin;
  setting: SettingValue;
}

export type Item<Kind extends ItemKind = ItemKind> = {
  [Key in Kind]: {
    kind: Key;
    /** The ID of its record or entry. For a mood entry, its date. */
    id: string;
    value: ItemValues[Key];
  } & (Key extends keyof ExperienceValues ? { experience: Experience } : { experience?: never });
}[Kind];

/** An item that can move between experiences. */
export type EntryItem = Item<'ingestion' | 'timedNote'>;

export function isEntryItem(item: Item | undefined): item is EntryItem {
  return item?.kind === 'ingestion' || item?.kind === 'timedNote';
}

export type TextItem = EntryItem | Item<'notes'>;

export function isTextItem(item: Item): item is TextItem {
  return isEntryItem(item) || item.kind === 'notes';
}

/** Returns what the user wrote in `item`. */
export function getText({ kind, value }: TextItem): string {
  switch (kind) {
    case 'notes':
      return value.trim();
    case 'timedNote':
      return value.text.trim();
    case 'ingestion':
      return removeWrittenName(value.note).trim();
  }
}

export function getItemKey({ kind, id }: Pick<Item, 'kind' | 'id'>): string {
  return `${kind} ${id}`;
}

export function listEntryItems(experience: Experience): EntryItem[] {
  return [
    ...experience.ingestions.map((value): EntryItem => ({
      kind: 'ingestion',
      id: value.id,
      value,
      experience,
    })),
    ...experience.timedNotes.map((value): EntryItem => ({
      kind: 'timedNote',
      id: value.id,
      value,
      experience,
    })),
  ];
}

function listExperienceItems(experience: Experience): Item[] {
  const { id, title, notes, rating, isFavorite } = experience;
  const fieldItems: (Item | false)[] = [
    title !== '' && { kind: 'title', id, value: title, experience },
    notes !== '' && { kind: 'notes', id, value: notes, experience },
    rating !== null && { kind: 'rating', id, value: rating, experience },
    isFavorite && { kind: 'favorite', id, value: true, experience },
  ];
  return [...listEntryItems(experience), ...fieldItems.filter((item) => item !== false)];
}

const ITEM_LISTERS: { [Name in CollectionName]: (record: RecordTypes[Name]) => Item[] } = {
  experiences: listExperienceItems,
  moodEntries: (value) => [{ kind: 'moodEntry', id: value.date, value }],
  customSubstances: (value) => [{ kind: 'customSubstance', id: value.id, value }],
  substancePreferences: (value) => [{ kind: 'preference', id: value.id, value }],
  goals: (value) => [{ kind: 'goal', id: value.id, value }],
  pins: (value) => [{ kind: 'pin', id: value.id, value }],
  revisionShards: () => [],
};

export function listItems({ settings, ...collections }: Partial<Journal>): Item[] {
  const records: Partial<JournalRecords> = collections;

  function listCollectionItems<Name extends CollectionName>(name: Name): Item[] {
    const collection: JournalRecords[Name] | undefined = records[name];
    return collection?.flatMap(ITEM_LISTERS[name]) ?? [];
  }

  const settingValues = settings === undefined ? [] : listSettingValues(settings);
  return COLLECTION_NAMES.flatMap(listCollectionItems).concat(
    settingValues.map((value) => ({ kind: 'setting', id: value.id, value })),
  );
}

export function indexByKey<Value extends Pick<Item, 'kind' | 'id'>>(
  values: readonly Value[],
): Map<string, Value> {
  return new Map(values.map((value) => [getItemKey(value), value]));
}

export function listValues<Kind extends ItemKind>(
  items: readonly Pick<Item, 'kind' | 'value'>[],
  kind: Kind,
): ItemValues[Kind][] {
  return items
    .filter((item): item is { kind: Kind; value: ItemValues[Kind] } => item.kind === kind)
    .map(({ value }) => value);
}

/** Returns what the user can change in `item`. */
export function getContent(item: Item): unknown {
  switch (item.kind) {
    case 'ingestion':
    case 'timedNote':
      return [item.experience.id, item.value];
    case 'moodEntry':
    case 'pin':
      return { ...item.value, id: undefined, updatedAt: undefined };
    default:
      return item.value;
  }
}

export function hasSameContent(first: Item | undefined, second: Item | undefined): boolean {
  return isSameValue(first && getContent(first), second && getContent(second));
}
