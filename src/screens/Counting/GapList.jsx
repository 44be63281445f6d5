import Heading from '@/components/common/Heading';
import GroupedList from '@/components/layout/GroupedList';
import { useGapPages } from '@/hooks/counting/useCounting';
import { useUnits } from '@/hooks/storage/useOverview';
import { dateTime, monthName } from '@/utils/wording/format';
import CountingRow from './CountingRow';
import { gapWords } from './wording';

function GapRow({ gap }) {
  const { title, effect } = gapWords(gap, useUnits());
  const dates = [
    `From ${dateTime(gap.startedAt)}`,
    `to ${dateTime(gap.endedAt)}`,
  ];
  return (
    <CountingRow kind={gap.kind} title={title} lines={[...dates, effect]} />
  );
}

export default function GapList({ vin, period }) {
  return (
    <GroupedList
      pages={useGapPages(vin, period)}
      groupOf={monthName}
      renderHeading={month => <Heading variant="titleSmall">{month}</Heading>}
      renderRow={gap => <GapRow gap={gap} />}
      emptyIcon="check-circle-outline"
      emptyTitle="No gaps in this period"
      emptyAdvice="The odometer and the battery agree with what Tessie logged."
    />
  );
}
