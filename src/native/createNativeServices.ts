import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Services } from '../services/services';
import { backButton } from './backButton';
import { clock } from './clock';
import { datePicker } from './datePicker/datePicker';
import { dialogs } from './dialogs';
import { errorLog } from './errorLog';
import { pickFile } from './files/pickFile';
import { saveFile } from './files/saveFile';
import { deleteTemporaryFiles } from './files/temporaryFiles';
import { lifecycle } from './lifecycle';
import { links } from './links';
import { locale } from './locale';
import { ModalHost } from './ModalHost';
import { random } from './random';

/** Names the database file. Changing it would orphan every existing journal. */
const DATABASE_NAME = 'journal';

export function createNativeServices(): Services {
  return {
    storage: createAsyncStorage(DATABASE_NAME),
    files: { pickFile, saveFile, deleteTemporaryFiles },
    dialogs,
    datePicker,
    clock,
    locale,
    links,
    random,
    lifecycle,
    backButton,
    errorLog,
    ModalHost,
  };
}
