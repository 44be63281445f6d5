import ProviderError from '@/api/ProviderError';
import { TESSIE } from '@/api/vehicleSource';
import { FIRST_WINDOW } from '@/config/syncLimits';
import { dropSkippedUnseen, markSkippedUnseen } from '@/db/skippedRecords';
import { putProgress, readProgress } from '@/db/syncProgress';
import {
  afterCatchUpWindow,
  afterPassWindow,
  beginSync,
} from '@/engine/sync/syncProgress';
import {
  firstStride,
  overlappingEnd,
  strideAfterFull,
  strideAfterRead,
  windowBefore,
} from '@/engine/sync/syncWindows';
import { planWindow } from './planWindow';

/** Reads one vehicle's drives and charges in windows, newest first. */
export async function createHistorySync(context, source, vin) {
  const { now } = context;
  let progress = beginSync(
    await context.read(reader => readProgress(reader, vin)),
    now,
  );
  let stride = firstStride(FIRST_WINDOW);

  async function fetchUnlessFull(getList, { from, to, limit }) {
    const reply = await context.askTessie(() => getList(vin, from, to, limit));
    return reply.count < limit ? reply : null;
  }

  async function fetchWindow(to, floor) {
    for (;;) {
      const window = windowBefore(to, floor, stride);
      const drives = await fetchUnlessFull(source.getDrives, window);
      const charges =
        drives && (await fetchUnlessFull(source.getCharges, window));
      if (charges) {
        stride = strideAfterRead(
          stride,
          window,
          Math.max(drives.count, charges.count),
        );
        return { window, drives, charges };
      }
      stride = strideAfterFull(stride, window);
      if (stride === null) {
        throw new ProviderError(
          TESSIE,
          'failed',
          `sent ${window.limit} records or more for one week, which no car can log`,
        );
      }
    }
  }

  /** The records and the progress mark are one commit, so miles never lack their cost. */
  async function storeWindow(fetched, advance) {
    const opensPass = progress.passFrom === progress.passStartedAt;
    let next;
    await context.write(async reader => {
      const { commands, earliestChange } = await planWindow(
        reader,
        vin,
        fetched,
      );
      next = advance(earliestChange);
      return [
        ...(opensPass ? [markSkippedUnseen(vin)] : []),
        ...commands,
        ...(fetched.window.from === 0 ? [dropSkippedUnseen(vin)] : []),
        putProgress(vin, next.progress),
      ];
    });
    progress = next.progress;
    return next;
  }

  const isFinished = () => progress.passFrom === 0;

  return {
    isFinished,

    /** From now back past the last good sync or, as a pass begins, past 3M. */
    async catchUp() {
      for (let to = now, caughtUp = false; !caughtUp;) {
        const fetched = await fetchWindow(to, progress.catchUpFrom);
        ({ caughtUp } = await storeWindow(fetched, earliestChange =>
          afterCatchUpWindow(progress, fetched.window, { now, earliestChange }),
        ));
        to = overlappingEnd(fetched.window.from);
      }
    },

    async finishPass() {
      while (!isFinished()) {
        context.onProgress({ loadingBackTo: progress.passFrom });
        const fetched = await fetchWindow(overlappingEnd(progress.passFrom), 0);
        await storeWindow(fetched, () => ({
          progress: afterPassWindow(progress, fetched.window),
        }));
      }
    },
  };
}
