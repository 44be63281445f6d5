import { SECOND } from '@/config/constants';
import { SYNC_BOOKKEEPING_TABLES } from '@/config/syncTables';

const BETWEEN_RELOADS = SECOND;

const isBookkeeping = table => SYNC_BOOKKEEPING_TABLES.includes(table);

/**
 * Decides when the screen reads again. An edit shows at once. A sync's records
 * show once a second, and its bookkeeping with them or at its end.
 */
export function createChangePacer(reload) {
  let syncing = false;
  let recordsUnshown = false;
  let pause = null;

  function show() {
    recordsUnshown = false;
    reload();
  }

  function showRecords() {
    pause = null;
    if (recordsUnshown) {
      pause = setTimeout(showRecords, BETWEEN_RELOADS);
      show();
    }
  }

  return {
    written(tables, writer) {
      if (writer !== 'sync') {
        show();
        return;
      }
      recordsUnshown ||= !tables.every(isBookkeeping);
      if (pause === null) {
        showRecords();
      }
    },

    setSyncing(running) {
      const ended = syncing && !running;
      syncing = running;
      if (ended) {
        clearTimeout(pause);
        pause = null;
        show();
      }
    },
  };
}
