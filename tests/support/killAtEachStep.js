// node scripts/run.mjs tests/support/killAtEachStep.js SCENE FOLDER
// Plays a scene on copies of FOLDER/start, named 0, 1, 2 and so on. Each runs in
// a process of its own, which is killed one step later than the one before.
import { spawnSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { Database } from '@op-engineering/op-sqlite';
import { systemClock } from '@/services/phone/clock';
import { createAppService } from '@/services/app';
import { FileSystem } from './fileAccessMock';
import { NOW } from './records';

const [sceneName, folder, lastStep] = process.argv.slice(2);

const SCENES = {
  launch: {
    isStep: sql => !/^(SELECT|PRAGMA (?!user))/.test(sql),
    play: app => app.launch(),
  },
  restore: {
    isStep: sql => /^(COMMIT|INSERT INTO main.drives)/.test(sql),
    async play(app) {
      const { contents } = await app.transfers.pickBackup();
      await app.transfers.restore(contents);
      await app.launch();
    },
  },
};

async function playUntilKilled({ isStep, play }) {
  let steps = 0;
  const step = () =>
    steps++ === Number(lastStep) && process.kill(process.pid, 'SIGKILL');

  const { execute } = Database.prototype;
  Database.prototype.execute = function (sql, params) {
    if (sql === 'BEGIN IMMEDIATE') {
      // With no cache to hide in, an unfinished change reaches the file.
      this.executeSync('PRAGMA cache_size = 1');
    }
    if (isStep(sql)) {
      step();
    }
    return execute.call(this, sql, params);
  };
  for (const name of ['mkdir', 'cp', 'mv', 'unlink']) {
    const call = FileSystem[name];
    FileSystem[name] = (...paths) => {
      step();
      return call(...paths);
    };
  }

  const app = createAppService({
    location: join(folder, lastStep),
    fileSystem: FileSystem,
    documents: {
      open: read => read({ uri: join(folder, 'backup') }).then(() => true),
    },
    secrets: { has: async () => false, clear: async () => {} },
    clock: { ...systemClock, now: () => NOW },
  });
  await play(app);
  await app.close();
}

function playEachStep() {
  for (let step = 0; ; step++) {
    cpSync(join(folder, 'start'), join(folder, String(step)), {
      recursive: true,
    });
    const { signal, status } = spawnSync(
      process.execPath,
      [...process.argv.slice(1), step],
      { stdio: 'inherit' },
    );
    if (signal !== 'SIGKILL') {
      process.exitCode = status;
      return;
    }
  }
}

await (lastStep ? playUntilKilled(SCENES[sceneName]) : playEachStep());
