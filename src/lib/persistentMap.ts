/** Above this, an update merges the changes into a new base. */
const MAX_CHANGE_COUNT = 200;

/** An undefined value marks a deleted key. */
type Entries<Key, Value> = ReadonlyMap<Key, Value | undefined>;

function mergeEntries<Key, Value>(
  entries: Entries<Key, Value>,
  laterEntries: Entries<Key, Value>,
): Entries<Key, Value> {
  return entries.size === 0 ? laterEntries : new Map([...entries, ...laterEntries]);
}

/** An immutable map. Its versions share one base, so an update copies only the recent changes. */
export class PersistentMap<Key, Value> {
  constructor(
    private readonly base: Entries<Key, Value> = new Map(),
    private readonly changes: Entries<Key, Value> = new Map(),
  ) {}

  get(key: Key): Value | undefined {
    return this.changes.has(key) ? this.changes.get(key) : this.base.get(key);
  }

  has(key: Key): boolean {
    return this.get(key) !== undefined;
  }

  /** Returns a copy with `entries`, which the caller must not modify afterward. */
  withEntries(entries: Entries<Key, Value>): PersistentMap<Key, Value> {
    const changes = mergeEntries(this.changes, entries);
    return changes.size > MAX_CHANGE_COUNT
      ? new PersistentMap(mergeEntries(this.base, changes))
      : new PersistentMap(this.base, changes);
  }
}
