import { StyleSheet, View } from 'react-native';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import ListRow from '@/components/common/ListRow';
import Shortfalls from '@/components/totals/Shortfalls';
import { MAP_DAYS } from '@/config/constants';
import { GUTTER } from '@/config/theme';
import { isUnread } from '@/engine/shortfalls';
import { counted, date, dollars } from '@/utils/wording/format';

/** The map's dots as a list, which works without the map. */
export default function ChargingPlaces({ dots, total, onOpen }) {
  return (
    <Panel flush title={`Charging, last ${MAP_DAYS} days`}>
      <View testID="total: Dots" style={styles.note}>
        <Shortfalls of={total} />
        {dots.length === 0 && !total.shortfalls.some(isUnread) && (
          <Caption variant="bodyMedium">
            No charging to map in the last {MAP_DAYS} days.
          </Caption>
        )}
      </View>
      {dots.map(dot => (
        <ListRow
          key={dot.key}
          alert
          icon="map-marker"
          title={dot.placeNames.join(' and ')}
          detail={`${counted(dot.sessions.length, 'session')} · latest ${date(dot.sessions[0].startedAt)}`}
          value={dollars(dot.total.cents)}
          onPress={() => onOpen(dot)}
        />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: GUTTER },
});
