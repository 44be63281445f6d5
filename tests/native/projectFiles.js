import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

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

/** The files under these paths that git holds or would take. */
export const projectFiles = (...paths) =>
  run('git', 'ls-files', '-z', '-co', '--exclude-standard', '--', ...paths)
    .split('\0')
    .filter(file => file && exists(file));

export const APP = {
  ...JSON.parse(readText('app.json')),
  id: 'com.evcosttracker',
  version: JSON.parse(readText('package.json')).version,
};
