import type { ComponentType } from 'react';
import type { ByteSource } from '../lib/byteSource';

/** A key-value store. Each call is one transaction. */
export interface StorageService {
  getAllKeys(): Promise<string[]>;
  /** Maps an absent key to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface PickedFile {
  name: string | null;
  /** An Android document provider can omit or understate it. */
  reportedByteCount: number | null;
  /** Makes a temporary copy, which can take seconds for a large file. */
  openSource(): Promise<ByteSource>;
}

export type FileSaveStatus = 'saved' | 'canceled';

export interface OutputFile {
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

/** File access through the system pickers. No temporary copy outlives a call. */
export interface FilesService {
  /**
   * Resolves to the result of `readFile`, or to null when canceled. The file can be read only until
   * `readFile` settles.
   */
  pickFile<Result>(readFile: (file: PickedFile) => Promise<Result>): Promise<Result | null>;
  /**
   * Pass `assertUnlocked` if the app has a PIN. It runs wherever the app can have locked since the
   * call. If it throws, no content leaves the app, and the call rejects with its error.
   */
  saveFile(file: OutputFile, assertUnlocked?: () => void): Promise<FileSaveStatus>;
  /** Deletes the temporary copies that a killed process left behind. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DialogsService {
  /** A system alert stays above the lock screen, so `options` must not hold journal content. */
  requestConfirmation(options: ConfirmOptions): Promise<boolean>;
}

/** Dates are `YYYY-MM-DD`. */
export interface DatePickOptions {
  initialDate: string;
  maximumDate: string;
}

export interface PickedTime {
  hour: number;
  minute: number;
}

/** Picks wall-clock values, which have no time zone. Resolves to null when canceled. */
export interface DatePickerService {
  pickDate(options: DatePickOptions): Promise<string | null>;
  pickTime(initialTime: PickedTime): Promise<PickedTime | null>;
}

export interface ClockService {
  getNowMs(): number;
  /** Returns the device's current IANA time zone. */
  getTimeZone(): string;
}

export interface LocaleSettings {
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  uses24HourClock: boolean;
  dateOrder: 'monthFirst' | 'dayFirst' | 'yearFirst';
  decimalSeparator: string;
  groupingSeparator: string;
}

export interface LocaleService {
  getSettings(): LocaleSettings;
}

export interface LinksService {
  /** Opens `url` in the system browser. Rejects if no app can open it. */
  openUrl(url: string): Promise<void>;
}

export interface RandomService {
  /** Returns cryptographically secure bytes. */
  getBytes(byteCount: number): Uint8Array;
}

export type LifecycleState = 'foreground' | 'background';

export interface LifecycleService {
  /**
   * Returns a function that unsubscribes. A `background` event can arrive late, so measure the
   * time in the background from `changedAtMs`, not from the clock.
   */
  subscribe(listener: (state: LifecycleState, changedAtMs: number) => void): () => void;
}

export interface BackButtonService {
  /** Consumes Android Back until the returned function is called. The latest handler wins. */
  subscribe(handler: () => void): () => void;
  /** Leaves the app, as Back does on its first screen. */
  exitApp(): void;
}

export interface ErrorLogService {
  /** Records a programming error. Its message can hold journal content, so a phone omits it. */
  recordError(error: unknown): void;
}

/** Everything that only a phone has. An entry point passes one implementation to `App`. */
export interface Services {
  storage: StorageService;
  files: FilesService;
  dialogs: DialogsService;
  datePicker: DatePickerService;
  clock: ClockService;
  locale: LocaleService;
  links: LinksService;
  random: RandomService;
  lifecycle: LifecycleService;
  backButton: BackButtonService;
  errorLog: ErrorLogService;
  /** Renders the service UI that has no imperative system API, such as the iOS date picker. */
  ModalHost: ComponentType;
}
