import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Sheet from '@/components/layout/Sheet';
import TotalLine from '@/components/totals/TotalLine';
import { GUTTER } from '@/config/theme';
import { COST_ORIGINS } from '@/config/wording';
import ChargeRow from '@/screens/Charges/ChargeRow';
import SessionSheet from '@/screens/Charges/SessionSheet';
import { counted, dollars } from '@/utils/wording/format';

export default function DotSheet({
  dot: { sessions, total, placeNames },
  onClose,
}) {
  const [opened, setOpened] = useState(null);
  if (sessions.length === 1) {
    return <SessionSheet sessionKey={sessions[0]} onClose={onClose} />;
  }
  return (
    <Sheet
      title={`${counted(sessions.length, 'session')} here`}
      onClose={onClose}
    >
      <TotalLine title={`Total at ${placeNames.join(' and ')}`} total={total} />
      <View style={styles.rows}>
        {sessions.map(session => (
          <ChargeRow
            key={session.id}
            session={session}
            showsPlace={placeNames.length > 1}
            note={`${COST_ORIGINS[session.costOrigin]}\n${dollars(session.runningCents)} so far`}
            onPress={() => setOpened(session)}
          />
        ))}
      </View>
      {/* iOS shows a second sheet only from inside the first. */}
      {opened && (
        <SessionSheet sessionKey={opened} onClose={() => setOpened(null)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -GUTTER },
});
