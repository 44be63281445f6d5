import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Caption from '@/components/common/Caption';
import Segments from '@/components/common/Segments';
import StackPage from '@/components/layout/StackPage';
import { PERIODS } from '@/config/constants';
import { GAP, GUTTER } from '@/config/theme';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { dayRange } from '@/utils/wording/format';
import GapList from './GapList';
import LeftOutList from './LeftOutList';

// Either list can run to thousands of rows, so neither is put below the other.
const LISTS = { records: LeftOutList, gaps: GapList };
const CHOICES = [
  ['records', 'Left out'],
  ['gaps', 'Gaps'],
];

const SUMMARIES = {
  records: 'These are left out of every figure.',
  gaps: 'Tessie logged nothing for these, and they are never filled in.',
};

export default function LeftOut({ route }) {
  const { vehicle } = useVehicleChoice();
  const { period } = usePeriodChoice();
  const [shown, setShown] = useState(route.params.list);
  const List = LISTS[shown];
  const dates = period.firstDay ? dayRange(period) : PERIODS[period].name;
  return (
    <StackPage title="Not counted" scrolls={false}>
      <View style={styles.top}>
        <Segments choices={CHOICES} chosen={shown} onChoose={setShown} />
        <Caption variant="bodyMedium">
          {vehicle.displayName}, {dates}. {SUMMARIES[shown]}
        </Caption>
      </View>
      <List vin={vehicle.vin} period={period} />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  top: { gap: GAP, paddingHorizontal: GUTTER, paddingBottom: GAP },
});
