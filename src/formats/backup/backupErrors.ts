import { UserFacingError } from '../../lib/userFacingError';

export const DAMAGED_BACKUP_MESSAGE =
  'This backup is damaged and can’t be restored. Choose another copy of it.';

/** The file is an encrypted backup. Parse it again with `ParseOptions.passphrase`. */
export class PassphraseRequiredError extends UserFacingError {}

export class WrongPassphraseError extends UserFacingError {}
