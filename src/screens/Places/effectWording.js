import { counted, dollars } from '@/utils/wording/format';

export const describeEffect = ({ sessions, beforeCents, afterCents }) =>
  sessions === 0
    ? 'No stored session changes.'
    : `Reprices ${counted(sessions, 'session')}: ${dollars(beforeCents)} before, ${dollars(afterCents)} after.`;

export const describeReplacedBills = ({ sourceSessions, sourceCents }) =>
  sourceSessions > 0 &&
  `It replaces ${dollars(sourceCents)} of Tessie’s own figures, on ${counted(sourceSessions, 'session')}.`;
