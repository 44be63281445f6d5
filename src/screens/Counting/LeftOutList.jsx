import { useState } from 'react';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import Heading from '@/components/common/Heading';
import GroupedList from '@/components/layout/GroupedList';
import { dayOf } from '@/engine/calendar';
import {
  useCountingEdits,
  useLeftOutPages,
} from '@/hooks/counting/useCounting';
import { useUnits } from '@/hooks/storage/useOverview';
import { duration, time, weekdayDate } from '@/utils/wording/format';
import CountingRow from './CountingRow';
import { REASON_WORDS, recordName } from './wording';

export default function LeftOutList({ vin, period }) {
  const units = useUnits();
  const { countIt } = useCountingEdits();
  // A counted row leaves and the next takes its place under the finger, so each is asked about.
  const [asked, setAsked] = useState(null);

  async function confirm() {
    await countIt(asked.kind, { vin: asked.vin, id: asked.recordId });
    setAsked(null);
  }

  const renderRow = record => (
    <CountingRow
      kind={record.kind}
      title={recordName(record, units)}
      lines={[
        `${time(record.startedAt)} · ${duration(record)}`,
        REASON_WORDS[record.reason].name,
      ]}
    >
      {REASON_WORDS[record.reason].caution && (
        <ActionButton
          mode="text"
          accessibilityHint={recordName(record, units)}
          onPress={() => setAsked(record)}
        >
          Count it
        </ActionButton>
      )}
    </CountingRow>
  );

  return (
    <>
      <GroupedList
        pages={useLeftOutPages(vin, period)}
        groupOf={dayOf}
        renderHeading={day => (
          <Heading variant="titleSmall">{weekdayDate(day)}</Heading>
        )}
        renderRow={renderRow}
        emptyIcon="check-circle-outline"
        emptyTitle="Nothing is left out in this period"
        emptyAdvice="Every drive and session that has been read counts."
      />
      {asked && (
        <ConfirmDialog
          title={`Count this ${recordName(asked, units)}?`}
          confirmLabel="Yes, count it"
          harmless
          onConfirm={confirm}
          onCancel={() => setAsked(null)}
        >
          {REASON_WORDS[asked.reason].caution}
        </ConfirmDialog>
      )}
    </>
  );
}
