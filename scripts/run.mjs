// Runs a script that imports the app's source: node scripts/run.mjs [node flags] ENTRY [arguments]
// Node knows neither the `@/` alias nor imports without extensions, so it is bundled first.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build } from 'rolldown';

const words = process.argv.slice(2);
const entryIndex = words.findIndex(word => !word.startsWith('--'));
// Node cannot import the polyline codec's names, and the tests give op-sqlite another driver.
const isLeftToNode = id =>
  /^(@[\w-]+\/)?[\w-]+$|^node:/.test(id) &&
  !/(polyline-codec|op-sqlite)$/.test(id);
const { SQLITE_DRIVER = 'better-sqlite3' } = process.env;

mkdirSync('out', { recursive: true });
const folder = mkdtempSync(join('out', 'script-'));
try {
  const file = join(folder, 'main.mjs');
  await build({
    input: words[entryIndex],
    platform: 'node',
    external: isLeftToNode,
    // op-sqlite's Node build has no `openAsync`, which src/db allows for.
    onLog: (level, log, print) =>
      log.message.includes('`openAsync`') || print(level, log),
    resolve: { alias: { '@': resolve('src') } },
    output: { file, paths: { 'better-sqlite3': SQLITE_DRIVER } },
  });
  const { status } = spawnSync(process.execPath, words.with(entryIndex, file), {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(folder, { recursive: true });
}
