import { EIA } from '@/api/fuelSource';
import { TESSIE } from '@/api/vehicleSource';
import { putSyncNote, readSyncNotes } from '@/db/syncProgress';
import { ExpectedError } from '@/utils/wording/failures';
import { createProviderGate, waitLeft } from './providerGate';

/** How one sync asks and writes: within its limits, and not once cancelled. */
export async function createSyncContext(parts) {
  const { db, clock, signal, onProgress } = parts;
  const notes = await db.read(readSyncNotes);
  const now = clock.now();
  const cancellation = new ExpectedError('The sync was cancelled.');

  function stopIfCancelled() {
    if (signal.aborted) {
      throw cancellation;
    }
    return [];
  }

  const write = plan =>
    db.write(() => [stopIfCancelled, plan, stopIfCancelled], 'sync');
  const keepNote = (key, value) => write(() => [putSyncNote(key, value)]);

  function openGate(provider, noteKey, statusKey) {
    const gate = createProviderGate({
      provider,
      clock,
      owedWait: waitLeft(notes[noteKey], now),
      keepWait: wait =>
        keepNote(noteKey, { from: clock.now(), duration: wait }),
      onWait: until => onProgress({ [statusKey]: until }),
    });
    const cancel = () => gate.end(cancellation);
    signal.addEventListener('abort', cancel);
    if (signal.aborted) {
      cancel();
    }
    return gate;
  }

  return {
    now,
    clock,
    onProgress,
    selectsFirstVehicles: parts.selectsFirstVehicles,
    tessie: openGate(TESSIE, 'tessieWait', 'waitingUntil'),
    askEia: openGate(EIA, 'eiaWait', 'fuelWaitingUntil').ask,
    read: db.read,
    write,
  };
}
