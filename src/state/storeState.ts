import { shallow } from 'zustand/vanilla/shallow';
import type { JournalChange } from '../domain/journal/journal';
import { applyChange, createSnapshot, type JournalSnapshot } from '../domain/journal/snapshot';
import type { AppLock } from '../domain/schemas/appLock';
import type { Draft } from '../domain/schemas/drafts';
import type { Settings } from '../domain/schemas/settings';
import type { SubstanceRemoval } from '../domain/substances/replayRemovals';
import { getToday } from '../domain/time/journalDate';
import type { LocalDate } from '../domain/time/localDate';
import type { DeviceTime } from '../domain/time/localTime';
import { createFormatter, type Formatter } from '../locale/formatter';
import type { LocaleSettings, Services } from '../services/services';
import type { StoredData } from '../storage/readStoredData';

export type StoreServices = Pick<Services, 'storage' | 'clock' | 'locale' | 'random'>;

/** Refreshed each minute, on each commit and on return to the foreground. */
interface DeviceState extends DeviceTime {
  /** The journal date of `nowMs`. */
  today: LocalDate;
  locale: LocaleSettings;
  formatter: Formatter;
}

export interface StoreState extends DeviceState {
  journal: JournalSnapshot;
  unreadableRecordCount: number;
  appLock: AppLock | null;
  isLocked: boolean;
  drafts: readonly Draft[];
  /** The drafts that were stored before App was mounted. */
  recoveredDraftIds: readonly string[];
  /** The file that an earlier process was saving when it ended. */
  interruptedExportName: string | null;
  /** The latest merge or deletion of each custom substance since this launch, oldest first. */
  substanceRemovals: readonly SubstanceRemoval[];
}

/** Reads the clock, zone and locale. What equals `previousState` keeps its identity. */
export function readDeviceState(
  services: StoreServices,
  { dayStartHour }: Settings,
  previousState?: DeviceState,
): DeviceState {
  const nowMs = services.clock.getNowMs();
  const timeZone = services.clock.getTimeZone();
  const locale = services.locale.getSettings();
  const hasSameFormat =
    previousState?.timeZone === timeZone &&
    previousState.formatter.dayStartHour === dayStartHour &&
    shallow(previousState.locale, locale);
  return {
    nowMs,
    timeZone,
    today: getToday({ nowMs, timeZone }, dayStartHour),
    locale: hasSameFormat ? previousState.locale : locale,
    formatter: hasSameFormat
      ? previousState.formatter
      : createFormatter({ ...locale, timeZone, dayStartHour }),
  };
}

/** Returns the fields that mirror storage. */
export function toStoredState({
  journal,
  appLock,
  drafts,
  unreadableKeys,
}: StoredData): Pick<StoreState, 'journal' | 'appLock' | 'drafts' | 'unreadableRecordCount'> {
  return {
    journal: createSnapshot(journal),
    appLock,
    drafts,
    unreadableRecordCount: unreadableKeys.length,
  };
}

export function createInitialState(storedData: StoredData, services: StoreServices): StoreState {
  return {
    ...toStoredState(storedData),
    ...readDeviceState(services, storedData.journal.settings),
    isLocked: storedData.appLock !== null,
    recoveredDraftIds: storedData.drafts.map(({ id }) => id),
    interruptedExportName: storedData.pendingExportName,
    substanceRemovals: [],
  };
}

/** A change of drafts alone keeps the journal and the clock, so typing recomputes neither. */
export function applyChangeToState(
  state: StoreState,
  change: JournalChange,
  services: StoreServices,
): Partial<StoreState> {
  const journal = applyChange(state.journal, change);
  const { drafts } = change;
  return {
    ...(!shallow(journal, state.journal) && {
      journal,
      ...readDeviceState(services, journal.settings, state),
    }),
    ...(drafts !== undefined && {
      drafts,
      recoveredDraftIds: state.recoveredDraftIds.filter((id) =>
        drafts.some((draft) => draft.id === id),
      ),
    }),
  };
}
