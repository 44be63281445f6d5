import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Caption from '@/components/common/Caption';
import Sheet from '@/components/layout/Sheet';
import TotalLine from '@/components/totals/TotalLine';
import { GUTTER } from '@/config/theme';
import { COST_ORIGINS } from '@/config/wording';
import ChargeRow from '@/screens/Charges/ChargeRow';
import SessionSheet from '@/screens/Charges/SessionSheet';
import { counted, dollars } from '@/utils/wording/format';

function Sessions({ dot: { sessions, total, placeNames }, onOpen }) {
  return (
    <>
      <TotalLine title={`Total at ${placeNames.join(' and ')}`} total={total} />
      <View style={styles.rows}>
        {sessions.map(session => (
          <ChargeRow
            key={session.id}
            session={session}
            showsPlace={placeNames.length > 1}
            note={`${COST_ORIGINS[session.costOrigin]}\n${dollars(session.runningCents)} so far`}
            onPress={() => onOpen(session)}
          />
        ))}
      </View>
    </>
  );
}

/**
 * `tapped` is the dot as it was then. It alone decides which sheet this is, so the
 * sheet stays whatever becomes of the dot among `dots`.
 */
export default function DotSheet({ tapped, dots = [], onClose }) {
  const [opened, setOpened] = useState(null);
  if (tapped.sessions.length === 1) {
    return <SessionSheet sessionKey={tapped.sessions[0]} onClose={onClose} />;
  }
  // Not by its key, which moves when a session at its centre is left out.
  const ids = new Set(tapped.sessions.map(session => session.id));
  const dot = dots.find(({ sessions }) =>
    sessions.some(({ id }) => ids.has(id)),
  );
  return (
    <Sheet
      title={`${dot ? counted(dot.sessions.length, 'session') : 'No sessions'} here`}
      onClose={onClose}
    >
      {dot ? (
        <Sessions dot={dot} onOpen={setOpened} />
      ) : (
        <Caption variant="bodyMedium">
          “How this was worked out”, on the Savings tab, lists what is left out.
        </Caption>
      )}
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
