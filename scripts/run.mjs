// Runs a script that imports the app's source: node scripts/run.mjs [node flags] ENTRY [arguments]
// Node knows neither the `@/` alias nor imports without extensions, so it is bundled first.
import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { build } from 'rolldown';

const words = process.argv.slice(2);
const entryIndex = words.findIndex(word => !word.startsWith('--'));
// Node cannot import the polyline codec's names, so that one is bundled too.
const isLeftToNode = id =>
  /^(@[\w-]+\/)?[\w-]+$|^node:/.test(id) && !id.endsWith('polyline-codec');

mkdirSync('out', { recursive: true });
const folder = mkdtempSync(join('out', 'script-'));
try {
  const file = join(folder, 'main.mjs');
  await build({
    input: words[entryIndex],
    platform: 'node',
    external: isLeftToNode,
    resolve: { alias: { '@': resolve('src') } },
    output: { file },
  });
  const { status } = spawnSync(process.execPath, words.with(entryIndex, file), {
    stdio: 'inherit',
  });
  process.exitCode = status ?? 1;
} finally {
  rmSync(folder, { recursive: true });
}
