import { StyleSheet } from 'react-native';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import ListRow from '@/components/common/ListRow';
import { MAP_DAYS } from '@/config/constants';
import { GUTTER } from '@/config/theme';
import useUnreadNote from '@/hooks/routes/useUnreadNote';
import { counted, date, dollars } from '@/utils/wording/format';

/** The map's dots as a list, which works without the map. */
export default function ChargingPlaces({ dots, onOpen, ...coverage }) {
  const unread = useUnreadNote(coverage);
  const none = `No charging to map in the last ${MAP_DAYS} days.`;
  const note = unread ?? (dots.length === 0 && none);
  return (
    <Panel flush title={`Charging, last ${MAP_DAYS} days`}>
      {note && (
        <Caption variant="bodyMedium" style={styles.note}>
          {note}
        </Caption>
      )}
      {dots.map(({ key, placeNames, sessions, totalCents }) => (
        <ListRow
          key={key}
          alert
          icon="map-marker"
          title={placeNames.join(' and ')}
          detail={`${counted(sessions.length, 'session')} · latest ${date(sessions[0].startedAt)}`}
          value={dollars(totalCents)}
          onPress={() => onOpen(key)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER, paddingBottom: 8 },
});
