// Two processes in one embedded database lose rows without any error, so the folder is locked. The system frees the
// lock when its holder dies, and keeps it while the holder is merely frozen.
import { tryLock } from 'fs-native-extensions';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { cannotStart } from '../messages';

export function lockFolder(folder: string): () => void {
  let file: number;
  try {
    mkdirSync(folder, { recursive: true, mode: 0o700 });
    file = openSync(join(folder, 'lock'), 'a+');
  } catch (error) {
    throw cannotStart(`The data folder ${folder} cannot be written (${(error as NodeJS.ErrnoException).code})`);
  }
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  throw cannotStart(`Another traffic process is using ${folder}; stop it first, or choose another folder with --data`);
}
