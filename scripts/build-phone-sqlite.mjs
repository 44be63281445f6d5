// Builds a copy of better-sqlite3 on the SQLite source that op-sqlite ships, for the tests.
// Its own SQLite has math functions and FTS5, so SQL could pass here and fail on a phone.
import { execSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';

const DRIVER = 'node_modules/better-sqlite3';
const OP_SQLITE = 'node_modules/@op-engineering/op-sqlite';
const COPY = 'out/phone-sqlite';

const versionOf = folder =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8')).version;

function compile() {
  console.error('\nCompiling the phone’s SQLite. This takes a minute, once.');
  rmSync(COPY, { recursive: true, force: true });
  for (const part of ['package.json', 'binding.gyp', 'deps', 'lib', 'src']) {
    cpSync(join(DRIVER, part), join(COPY, part), { recursive: true });
  }
  // npm brings node-gyp, and knows where Node's headers are.
  execSync('npm exec -c "node-gyp rebuild --release --jobs max"', {
    cwd: COPY,
    env: { ...process.env, npm_config_sqlite3: resolve(OP_SQLITE, 'cpp') },
    stdio: 'pipe',
  });
}

/** Gives the copy's entry file. It compiles only when Node or either package has changed. */
export default function buildPhoneSqlite() {
  const { platform, arch, versions } = process;
  const finished = join(
    COPY,
    `built-${versionOf(DRIVER)}-${versionOf(OP_SQLITE)}-${platform}-${arch}-${versions.modules}`,
  );
  if (!existsSync(finished)) {
    compile();
    writeFileSync(finished, '');
  }
  return join(COPY, 'lib/index.js');
}
