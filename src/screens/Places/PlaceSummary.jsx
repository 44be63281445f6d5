import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import WhenRead from '@/components/common/WhenRead';
import { GAP, GUTTER } from '@/config/theme';
import { totalOf } from '@/engine/cost/totals';
import { useMonthsAtPlace } from '@/hooks/charges/usePlaces';
import MonthTotal from '@/screens/Charges/MonthTotal';
import { counted } from '@/utils/wording/format';
import RateList from './RateList';

const MONTHS_AT_FIRST = 4;

function Months({ months }) {
  const [showsAll, setShowsAll] = useState(false);
  const used = months
    .filter(month => (month.allVehicles ?? month).sessions > 0)
    .reverse();
  const shown = showsAll ? used : used.slice(0, MONTHS_AT_FIRST);
  return (
    used.length > 0 && (
      <Panel title="Months">
        {used.length > 1 && (
          <MonthTotal title="Whole period" month={wholeOf(months)} />
        )}
        {shown.map(month => (
          <MonthTotal key={month.month} month={month} />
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

// A billing cycle spans two months, so their sum is the figure to hold against the bill.
function wholeOf(months) {
  const totals = parts => ({
    ...totalOf(parts),
    complete: parts.every(part => part.complete),
    throughDay: parts.at(-1).throughDay,
  });
  return {
    ...totals(months),
    allVehicles:
      months[0].allVehicles && totals(months.map(month => month.allVehicles)),
  };
}

export default function PlaceSummary({ vin, period, place, onEditRate }) {
  const monthsRead = useMonthsAtPlace(vin, period, place.id);
  return (
    <View style={styles.summary}>
      <WhenRead read={monthsRead}>
        {months => <Months months={months} />}
      </WhenRead>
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
  summary: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: GAP },
});
