import Clipboard from '@react-native-clipboard/clipboard';
import { memo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FactLine from '@/components/common/FactLine';
import WhenRead from '@/components/common/WhenRead';
import StackPage from '@/components/layout/StackPage';
import { FUEL_GRADES } from '@/config/constants';
import { FUEL_REGIONS } from '@/config/fuelRegions';
import { GAP, GUTTER } from '@/config/theme';
import { useWeeks } from '@/hooks/savings/useReports';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { date } from '@/utils/wording/format';
import {
  exactMiles,
  exactNumber,
  exactPumpPrice,
  weeksForSpreadsheet,
} from '@/utils/wording/savings';
import WorkingScope from './WorkingScope';

const WeekRow = memo(({ week, region, miles, price, isStandIn }) => {
  const cells = {
    week: date(week),
    region: FUEL_REGIONS[region].name + (isStandIn ? ', stand-in price' : ''),
    miles: exactMiles(miles),
    price: exactPumpPrice(price),
  };
  return (
    <View
      accessible
      accessibilityLabel={`Week of ${cells.week}, ${cells.region}, ${cells.miles} mi at ${cells.price}`}
      style={styles.row}
    >
      <View style={styles.week}>
        <Text variant="bodyMedium">{cells.week}</Text>
        <Caption>{cells.region}</Caption>
      </View>
      <Text variant="bodyMedium" style={styles.figure}>
        {cells.miles}
      </Text>
      <Text variant="bodyMedium" style={styles.figure}>
        {cells.price}
      </Text>
    </View>
  );
});

function Introduction({ vehicle, working }) {
  const { colors } = useTheme();
  const [copied, setCopied] = useState(null);
  const copy = () => {
    Clipboard.setString(weeksForSpreadsheet(working.weeks));
    setCopied(working);
  };
  return (
    <>
      <View style={styles.introduction}>
        <WorkingScope vehicle={vehicle} working={working} />
        <Caption variant="bodyMedium">
          Multiply each row’s miles by its price, add them up and divide by a
          car’s MPG: that is its gas cost.
        </Caption>
        <ActionButton mode="outlined" onPress={copy}>
          {copied === working ? 'Copied' : 'Copy for a spreadsheet'}
        </ActionButton>
      </View>
      <View style={[styles.row, { backgroundColor: colors.surfaceVariant }]}>
        <Caption style={styles.week}>Week of</Caption>
        <Caption style={styles.figure}>Miles</Caption>
        <Caption style={styles.figure}>
          {FUEL_GRADES[working.grade]}, per gallon
        </Caption>
      </View>
    </>
  );
}

function Sum({ working: { miles, milesTimesPrice } }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.sum, { backgroundColor: colors.surfaceVariant }]}>
      <FactLine label="Total miles" value={exactMiles(miles)} />
      {milesTimesPrice !== null && (
        <FactLine
          label="Miles × pump price"
          value={exactNumber(milesTimesPrice)}
        />
      )}
    </View>
  );
}

/** Every number behind the gas cost, unrounded. */
export default function Weeks() {
  const { vehicle } = useVehicleChoice();
  const read = useWeeks(vehicle.vin, usePeriodChoice().period);
  return (
    <StackPage title="Gas by week" scrolls={false}>
      <WhenRead read={read}>
        {working => (
          <FlatList
            data={working.weeks}
            keyExtractor={row => row.week + row.region}
            renderItem={({ item }) => <WeekRow {...item} />}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              <Introduction vehicle={vehicle} working={working} />
            }
            ListFooterComponent={<Sum working={working} />}
            initialNumToRender={16}
            windowSize={7}
          />
        )}
      </WhenRead>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: GUTTER, paddingBottom: GAP, gap: GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  sum: { padding: GUTTER, gap: 4 },
  week: { flex: 5 },
  figure: { flex: 3, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
