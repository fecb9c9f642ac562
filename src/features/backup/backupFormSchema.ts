import { z } from 'zod';
import { normalizePassphrase } from '../../formats/backup/passphraseKey';

export const MIN_PASSPHRASE_LENGTH = 12;

/** The output `passphrase` is null for an unencrypted backup. */
export const backupFormSchema = z
  .object({
    isEncrypted: z.boolean(),
    passphrase: z.string().overwrite(normalizePassphrase),
    repeatedPassphrase: z.string().overwrite(normalizePassphrase),
  })
  .refine(
    // Counts code points, so that six emoji are not twelve characters.
    ({ isEncrypted, passphrase }) =>
      !isEncrypted || [...passphrase].length >= MIN_PASSPHRASE_LENGTH,
    { path: ['passphrase'], error: `Use at least ${MIN_PASSPHRASE_LENGTH} characters` },
  )
  .refine((form) => !form.isEncrypted || form.passphrase === form.repeatedPassphrase, {
    path: ['repeatedPassphrase'],
    error: 'The passphrases don’t match',
  })
  .transform(({ isEncrypted, passphrase }) => ({ passphrase: isEncrypted ? passphrase : null }));

export type BackupFormValues = z.input<typeof backupFormSchema>;
export type BackupFormOutput = z.output<typeof backupFormSchema>;
