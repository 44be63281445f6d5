import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Caption from '@/components/common/Caption';
import Notice from '@/components/common/Notice';
import Sheet from '@/components/layout/Sheet';
import { GUTTER } from '@/config/theme';
import { useNextEstimated } from '@/hooks/charges/useCharges';
import { dateTime, energy } from '@/utils/wording/format';
import OverrideForm from './OverrideForm';
import SessionList from './SessionList';

const ESTIMATED = { estimated: true };

/** The sessions that have no cost of their own, whose receipts are typed one after another. */
export default function EstimatedSessions({ vin, period, onShowAll }) {
  const [session, setSession] = useState();
  const nextAfter = useNextEstimated(period);
  const goOn = async () => setSession(await nextAfter(session));
  return (
    <>
      <SessionList
        vin={vin}
        period={period}
        filter={ESTIMATED}
        onOpen={setSession}
        header={
          <View style={styles.header}>
            <Notice icon="filter-outline" actions={{ 'Show all': onShowAll }}>
              Estimated only. Tap one to type its receipt.
            </Notice>
          </View>
        }
        emptyTitle="Nothing is estimated in this period"
        emptyAdvice="Each session has a cost from you or from Tessie."
      />
      {session && (
        <Sheet hasForm title="Type a receipt" onClose={() => setSession()}>
          <Caption variant="bodyMedium">
            {session.placeName} · {dateTime(session.startedAt)} ·{' '}
            {energy(session.wallKwh)}
          </Caption>
          <OverrideForm
            key={session.id}
            session={session}
            onDone={goOn}
            labels={{ submitLabel: 'Save and next', cancelLabel: 'Skip' }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
