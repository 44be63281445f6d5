import { REASON } from '@/config/counting';
import * as show from '@/utils/wording/format';

export const KIND_ICONS = { drive: 'steering', session: 'power-plug-outline' };

/** For each reason: its name, and what to know before counting such a record. A merged one cannot be counted. */
export const REASON_WORDS = {
  [REASON.merged]: {
    name: 'Merged or split at Tessie',
  },
  [REASON.deleted]: {
    name: 'Deleted at Tessie',
    caution: 'It will count here although Tessie no longer has it.',
  },
  [REASON.copy]: {
    name: 'A copy of another',
    caution: 'Another record holds the same, so it would count twice.',
  },
  [REASON.impossible]: {
    name: 'Impossible for a car',
    caution: 'It will count in full, as Tessie sent it.',
  },
  [REASON.owner]: {
    name: 'Left out by you',
    caution: 'Every figure will include it again.',
  },
};

export const recordName = ({ kind, amount }, units) =>
  kind === 'drive'
    ? `${show.distance(amount, units)} drive`
    : `${show.energy(amount)} session`;

export const gapWords = ({ kind, amount }, units) =>
  kind === 'drive'
    ? {
        title: `${show.distance(amount, units)} with no drive`,
        effect: 'No gas is counted for it, so savings are too low.',
      }
    : {
        title: `Battery rose ${show.percent(amount)} with no session`,
        effect: 'No cost is counted for it, so savings are too high.',
      };
