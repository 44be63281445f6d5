import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import WhenRead from '@/components/common/WhenRead';
import TotalLine from '@/components/totals/TotalLine';
import { GAP, GUTTER } from '@/config/theme';
import { useMonthsAtPlace } from '@/hooks/charges/usePlaces';
import { counted, monthTitle } from '@/utils/wording/format';
import RateList from './RateList';

const MONTHS_AT_FIRST = 4;

function SharedTotal({ title, total }) {
  return (
    <View style={styles.shared}>
      <TotalLine title={title} total={total} />
      {total.allVehicles && (
        <View style={styles.allVehicles}>
          <TotalLine title="All vehicles" total={total.allVehicles} />
        </View>
      )}
    </View>
  );
}

function Months({ total, months }) {
  const [showsAll, setShowsAll] = useState(false);
  const used = months
    .filter(month => (month.allVehicles ?? month).sessions > 0)
    .reverse();
  const shown = showsAll ? used : used.slice(0, MONTHS_AT_FIRST);
  return (
    used.length > 0 && (
      <Panel title="Months, from the wall">
        {(used.length > 1 ||
          total.shortfalls.length > used[0].shortfalls.length) && (
          <SharedTotal title="Whole period" total={total} />
        )}
        {shown.map(month => (
          <SharedTotal
            key={month.month}
            title={monthTitle(month)}
            total={month}
          />
        ))}
        {shown.length < used.length && (
          <ActionButton mode="text" onPress={() => setShowsAll(true)}>
            {`Show all ${counted(used.length, 'month')}`}
          </ActionButton>
        )}
      </Panel>
    )
  );
}

export default function PlaceSummary({ vin, period, place, onEditRate }) {
  const monthsRead = useMonthsAtPlace(vin, period, place.id);
  return (
    <View style={styles.summary}>
      <WhenRead read={monthsRead}>{read => <Months {...read} />}</WhenRead>
      {place.hasPosition && (
        <Panel title="Rates">
          {place.rates.length > 0 ? (
            <RateList place={place} onEdit={onEditRate} />
          ) : (
            <Caption variant="bodyMedium">
              None yet, so sessions take Tessie’s cost or an estimate.
            </Caption>
          )}
          <ActionButton mode="contained-tonal" onPress={() => onEditRate()}>
            {place.rates.length > 0 ? 'Add a rate' : 'Set a rate'}
          </ActionButton>
        </Panel>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shared: { gap: 4 },
  allVehicles: { paddingLeft: GAP },
  summary: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: GAP },
});
