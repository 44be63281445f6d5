import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Caption from '@/components/common/Caption';
import Segments from '@/components/common/Segments';
import WhenRead from '@/components/common/WhenRead';
import StackPage from '@/components/layout/StackPage';
import { GAP, GUTTER } from '@/config/theme';
import { useShortfalls } from '@/hooks/counting/useCounting';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { counted, periodTitle } from '@/utils/wording/format';
import GapList from './GapList';
import LeftOutList from './LeftOutList';

// Either list can run to thousands of rows, so neither is put below the other.
const LISTS = { records: LeftOutList, gaps: GapList };
const CHOICES = [
  ['records', 'Left out'],
  ['gaps', 'Gaps'],
];

function Lists({ vehicle, choice, shortfalls }) {
  const { period, leftOut, unloggedMiles, unloggedCharges } = shortfalls;
  const hasOnlyGaps = leftOut === 0 && unloggedMiles + unloggedCharges > 0;
  const [shown, setShown] = useState(hasOnlyGaps ? 'gaps' : 'records');
  const List = LISTS[shown];
  const summary =
    shown === 'gaps'
      ? 'Tessie logged nothing for these, and they are never filled in.'
      : `${counted(leftOut, 'record')} left out of every figure.`;
  return (
    <>
      <View style={styles.top}>
        <Segments choices={CHOICES} chosen={shown} onChoose={setShown} />
        <Caption variant="bodyMedium">
          {vehicle.displayName}, {periodTitle(period)}. {summary}
        </Caption>
      </View>
      <List vin={vehicle.vin} period={choice} />
    </>
  );
}

export default function LeftOut() {
  const { vehicle } = useVehicleChoice();
  const { period } = usePeriodChoice();
  return (
    <StackPage title="Not counted" scrolls={false}>
      <WhenRead read={useShortfalls(vehicle.vin, period)}>
        {shortfalls => (
          <Lists vehicle={vehicle} choice={period} shortfalls={shortfalls} />
        )}
      </WhenRead>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  top: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
});
