import { DAY, MINUTE } from '@/config/constants';
import { offsetReader } from './zoneOffsets';

// No zone changes its clocks twice within a block, or other than on a step.
const BLOCK = 28 * DAY;
const STEP = 15 * MINUTE;

const zones = new Map();

function createZone(askOffset) {
  const blocks = new Map();

  // Intl is slow, so it is asked only for a block's ends and the change between them.
  function readBlock(index) {
    let [from, changesAt] = [index * BLOCK, (index + 1) * BLOCK];
    const before = blocks.get(index - 1)?.after ?? askOffset(from);
    const after = askOffset(changesAt);
    while (before !== after && changesAt - from > STEP) {
      const middle = from + Math.floor((changesAt - from) / STEP / 2) * STEP;
      if (askOffset(middle) === before) {
        from = middle;
      } else {
        changesAt = middle;
      }
    }
    const block = { before, after, changesAt, endsAt: (index + 1) * BLOCK };
    blocks.set(index, block);
    return block;
  }

  function blockAt(instant) {
    const index = Math.floor(instant / BLOCK);
    return blocks.get(index) ?? readBlock(index);
  }

  function offsetAt(instant) {
    const block = blockAt(instant);
    return instant < block.changesAt ? block.before : block.after;
  }

  return {
    /** What to add to an instant so that its UTC fields read as the zone's clocks do. */
    offsetAt,

    /** An instant until which `offsetAt` stays as it is at `instant`. */
    steadyUntil(instant) {
      const block = blockAt(instant);
      return instant < block.changesAt ? block.changesAt : block.endsAt;
    },

    /** The first instant of a day, also where the clocks skip or repeat midnight. */
    startOfDay(day) {
      const midnight = Date.parse(day);
      const early = midnight - offsetAt(midnight - DAY);
      const late = midnight - offsetAt(midnight + DAY);
      const hasBegun = instant => instant + offsetAt(instant) >= midnight;
      return Math.min(...[early, late].filter(hasBegun));
    },
  };
}

/** The clocks of an IANA time zone, whatever zone the phone is in. It takes any name. */
export function zoneNamed(name) {
  if (!zones.has(name)) {
    zones.set(name, createZone(offsetReader(name)));
  }
  return zones.get(name);
}
