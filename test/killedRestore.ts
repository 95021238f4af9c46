// A process that dies in the middle of a restore: killedRestore.ts <folder> <step>. The folder holds app.db, store.json
// and backup.json. It is killed right after the first statement, or write of a store key, that starts with <step>.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { restoreText } from './backups';
import { createTestPhone } from './testPhone';

const [folder, lastStep] = process.argv.slice(2);
const { sqlite, connection, services, storedKeys, launch } = createTestPhone({ file: join(folder, 'app.db') });
const storeFile = join(folder, 'store.json');

function dieAfterLastStep(target, method) {
  const original = target[method];
  target[method] = (step, ...rest) => {
    const result = original(step, ...rest);
    if (step.startsWith(lastStep)) {
      writeFileSync(storeFile, JSON.stringify([...storedKeys]));
      process.kill(process.pid, 'SIGKILL');
    }
    return result;
  };
}

JSON.parse(readFileSync(storeFile, 'utf8')).forEach(([key, value]) => storedKeys.set(key, value));
// With so small a cache, uncommitted pages reach the disk.
sqlite.pragma('cache_size = 5');

launch().then((core) => {
  dieAfterLastStep(connection, 'execAsync');
  dieAfterLastStep(connection, 'runAsync');
  dieAfterLastStep(services.keyValueStore, 'setItem');
  return restoreText(core, readFileSync(join(folder, 'backup.json'), 'utf8'));
});
