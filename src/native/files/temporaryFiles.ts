import { Platform } from 'react-native';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import { random } from '../random';

/** Creates a cache directory that is named with a UUID, as the picker library's directories are. */
export async function createTemporaryDirectory(): Promise<string> {
  const directory = `${Dirs.CacheDir}/${createUuid({ random: random.getBytes(16) })}`;
  await FileSystem.mkdir(directory);
  return directory;
}

async function listPaths(directory: string): Promise<string[]> {
  const names = await FileSystem.ls(directory);
  return names.map((name) => `${directory}/${name}`);
}

/** iOS copies each picked file to `tmp/<bundle identifier>-Inbox`, and the library keeps it. */
async function listInboxFiles(): Promise<string[]> {
  const paths = await listPaths(`${Util.dirname(Dirs.DocumentDir)}/tmp`);
  const inboxDirectory = paths.find((path) => path.endsWith('-Inbox'));
  return inboxDirectory === undefined ? [] : listPaths(inboxDirectory);
}

export async function deleteTemporaryFiles(): Promise<void> {
  const cachePaths = await listPaths(Dirs.CacheDir);
  const temporaryDirectories = cachePaths.filter((path) => isUuid(Util.basename(path)));
  const inboxFiles = Platform.OS === 'ios' ? await listInboxFiles() : [];
  await Promise.all(
    [...temporaryDirectories, ...inboxFiles].map((path) => FileSystem.unlink(path)),
  );
}
