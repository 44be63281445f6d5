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
  let unshown = false;
  let recordsUnshown = false;
  let pause = null;

  function show() {
    unshown = recordsUnshown = false;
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
    written(tables) {
      if (!syncing || !tables.some(isBookkeeping)) {
        show();
        return;
      }
      unshown = true;
      recordsUnshown ||= !tables.every(isBookkeeping);
      if (pause === null) {
        showRecords();
      }
    },

    setSyncing(running) {
      syncing = running;
      if (!running) {
        clearTimeout(pause);
        pause = null;
        if (unshown) {
          show();
        }
      }
    },
  };
}
