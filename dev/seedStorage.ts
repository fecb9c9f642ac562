import type { Journal } from '../src/domain/journal/journal';
import { addMissingPreferences } from '../src/domain/substances/preferences';
import type { StorageService } from '../src/services/services';
import { openRepository } from '../src/storage/repository';

/** Writes `journal` into empty storage, through the real repository. */
export async function seedStorage(
  storage: StorageService,
  { settings, ...savedRecords }: Journal,
): Promise<void> {
  const { repository } = await openRepository(storage);
  await repository.writeChange(addMissingPreferences({ savedRecords, settings }, []));
}
