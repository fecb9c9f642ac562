import { shallow } from 'zustand/vanilla/shallow';
import { createSnapshot, toJournal, type JournalSnapshot } from '../domain/journal/snapshot';
import type { AppLock } from '../domain/schemas/appLock';
import type { Draft } from '../domain/schemas/drafts';
import type { SubstanceMerge } from '../domain/substances/mergeSubstance';
import type { LocalDate } from '../domain/time/localDate';
import { getLocalDate } from '../domain/time/localTime';
import { createFormatter, type Formatter } from '../locale/formatter';
import type { LocaleSettings, Services } from '../services/services';
import type { StoredData } from '../storage/readStoredData';

export type StoreServices = Pick<Services, 'storage' | 'clock' | 'locale' | 'random'>;

export interface StoreState {
  journal: JournalSnapshot;
  /** Refreshed each minute, on each commit and on return to the foreground. */
  nowMs: number;
  today: LocalDate;
  locale: LocaleSettings;
  formatter: Formatter;
  unreadableRecordCount: number;
  appLock: AppLock | null;
  isLocked: boolean;
  drafts: readonly Draft[];
  /** The drafts that an earlier launch stored. */
  recoveredDraftIds: readonly string[];
  /** The merges since this launch, oldest first. */
  completedMerges: readonly SubstanceMerge[];
}

export function readClock(
  { clock }: StoreServices,
  timeZone: string,
): Pick<StoreState, 'nowMs' | 'today'> {
  const nowMs = clock.getNowMs();
  return { nowMs, today: getLocalDate(nowMs, timeZone) };
}

export function createInitialState(
  { journal, appLock, drafts, unreadableKeys }: StoredData,
  services: StoreServices,
): StoreState {
  const timeZone = services.clock.getTimeZone();
  const locale = services.locale.getSettings();
  return {
    journal: createSnapshot(journal, timeZone),
    ...readClock(services, timeZone),
    locale,
    formatter: createFormatter({ ...locale, timeZone }),
    unreadableRecordCount: unreadableKeys.length,
    appLock,
    isLocked: appLock !== null,
    drafts,
    recoveredDraftIds: drafts.map(({ id }) => id),
    completedMerges: [],
  };
}

/** Reads the clock, zone and locale again. What has not changed keeps its identity. */
export function readDeviceState(state: StoreState, services: StoreServices): Partial<StoreState> {
  const timeZone = services.clock.getTimeZone();
  const locale = services.locale.getSettings();
  const hasSameZone = timeZone === state.journal.timeZone;
  if (hasSameZone && shallow(locale, state.locale)) {
    return readClock(services, timeZone);
  }
  return {
    ...readClock(services, timeZone),
    locale,
    formatter: createFormatter({ ...locale, timeZone }),
    journal: hasSameZone ? state.journal : createSnapshot(toJournal(state.journal), timeZone),
  };
}
