import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import ignore from 'ignore';

const ROOT = path.resolve(__dirname, '../..');

export const fromRoot = file => path.resolve(ROOT, file);

export const exists = file => existsSync(fromRoot(file));

export const readBytes = file => readFileSync(fromRoot(file));

export const readText = file => readBytes(file).toString();

/** Source without its comments, so that a line commented out does not count. */
export const readCode = file =>
  readText(file).replace(/^\s*\/\*[\s\S]*?\*\/|^\s*(\/\/|# ).*$/gm, '');

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name, jPath, isLeaf, isAttribute) => !isAttribute,
});

/** Throws on malformed XML. Elements come as arrays, attributes as strings. */
export const readXml = file => xmlParser.parse(readText(file), true);

export const run = (command, ...args) =>
  execFileSync(command, args, { cwd: ROOT, encoding: 'utf8' });

// Read without git, which a source archive lacks.
const ignored = ignore().add(['.git', readText('.gitignore')].join('\n'));

export const isIgnored = file => ignored.ignores(file);

const filesUnder = folder =>
  readdirSync(fromRoot(folder), { withFileTypes: true }).flatMap(entry => {
    const file = path.posix.join(folder, entry.name);
    if (entry.isDirectory()) {
      return isIgnored(`${file}/`) ? [] : filesUnder(file);
    }
    return entry.isFile() && !isIgnored(file) ? [file] : [];
  });

/** The files under a folder that git would take, whose paths match. */
export const projectFiles = (folder, pattern = /./) =>
  filesUnder(folder)
    .filter(file => pattern.test(file))
    .sort();

export const APP = {
  ...JSON.parse(readText('app.json')),
  id: 'com.evcosttracker',
  version: JSON.parse(readText('package.json')).version,
};
