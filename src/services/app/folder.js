// Files on their way in or out. All of it goes after each use, and at each launch.
const TRANSIT = 'transit';

const replacementOf = name => `${name}.restored`;

/** The folder that holds the databases. A file is `{ name, location, path }`. */
export function createAppFolder({ location, fileSystem }) {
  const root = location.startsWith('/')
    ? location
    : `${fileSystem.databasesFolder}/${location}`;
  const pathOf = name => `${root}/${name}`;
  const file = name => ({ name, location, path: pathOf(name) });
  const has = name => fileSystem.exists(pathOf(name));

  async function remove(...names) {
    for (const name of names) {
      if (await has(name)) {
        await fileSystem.unlink(pathOf(name));
      }
    }
  }

  // The journal goes second: a file that has lost its journal may be half written.
  const removeDatabase = name => remove(name, `${name}-journal`);

  return {
    file,
    transitFile: name => file(`${TRANSIT}/${name}`),
    clearTransit: () => remove(TRANSIT),

    async openTransit() {
      await remove(TRANSIT);
      await fileSystem.mkdir(pathOf(TRANSIT));
    },

    /** This one rename decides a restore. From then on, any launch finishes it. */
    commitReplacement: (name, { path }) =>
      fileSystem.mv(path, pathOf(replacementOf(name))),

    async finishReplacement(name) {
      if (await has(replacementOf(name))) {
        await removeDatabase(name);
        await fileSystem.mv(pathOf(replacementOf(name)), pathOf(name));
      }
    },

    /** It reads and writes nothing, so a damaged file or a full disk cannot stop it. */
    async erase(name) {
      await remove(replacementOf(name));
      await removeDatabase(name);
    },
  };
}
