import { pathToFileURL } from 'node:url';
import buildPhoneSqlite from '../../scripts/build-phone-sqlite.mjs';

/** Jest's global set-up. The variable reaches the scripts that tests start. */
export default function setUpPhoneSqlite() {
  process.env.SQLITE_DRIVER = pathToFileURL(buildPhoneSqlite()).href;
}
