import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTheme } from 'react-native-paper';
import BlockerNotice from '@/components/cards/BlockerNotice';
import Panel from '@/components/cards/Panel';
import MonthChart from '@/components/charts/MonthChart';
import ListRow from '@/components/common/ListRow';
import WhenRead from '@/components/common/WhenRead';
import RefreshingColumn from '@/components/layout/RefreshingColumn';
import { monthOf } from '@/engine/calendar';
import { quotedCar } from '@/engine/gas/savings';
import { useSavings } from '@/hooks/savings/useReports';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { regionNames } from '@/utils/wording/savings';
import AllVehicles from './AllVehicles';
import SavingsCard from './SavingsCard';
import SavingsTable from './SavingsTable';

const Details = memo(({ report }) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { range, openEnded } = report.period;
  // Months before the history, and those still to come, have nothing to chart.
  const isCharted = report.months.map(
    month =>
      (openEnded || !month.isFuture) &&
      month.month >= monthOf(report.historyStarts ?? range.from),
  );
  const charted = values => values.filter((_, index) => isCharted[index]);
  const months = charted(report.months);
  const cost = {
    key: 'ev',
    label: 'Charging cost',
    color: colors.primary,
    values: months.map(month => month.cents),
  };
  const savings = report.cars
    .filter(car => car.cumulativeCents)
    .map(car => ({
      key: car.slot,
      label: car.label,
      color: colors.series[car.slot - 1],
      values: charted(car.cumulativeCents),
    }));
  return (
    <>
      <Panel title="EV cost by month">
        <MonthChart name="EV cost" months={months} series={[cost]} />
      </Panel>
      <SavingsTable report={report} />
      <Panel flush>
        <ListRow
          icon="calculator-variant-outline"
          title="How this was worked out"
          detail={`Pump prices: ${regionNames(report.regions)}`}
          onPress={() => navigation.navigate('Working')}
        />
      </Panel>
      {savings.length > 0 && (
        <Panel title="Cumulative savings">
          <MonthChart
            name="cumulative savings"
            months={months}
            series={savings}
          />
        </Panel>
      )}
    </>
  );
});

// Memoised, so nothing is redrawn while another period is being read.
const Report = memo(({ report, period }) => {
  const { vehicles } = useVehicleChoice();
  // The figure is drawn first, and the charts and table follow it.
  const detailed = useDeferredValue(report, null);
  return (
    <>
      <SavingsCard report={report} />
      <BlockerNotice blocker={report.blocker} />
      {vehicles.length > 1 && (
        <AllVehicles period={period} car={quotedCar(report)} />
      )}
      {detailed && <Details report={detailed} />}
    </>
  );
});

function VehicleSavings() {
  const { vin } = useVehicleChoice().vehicle;
  const savings = useSavings(vin, usePeriodChoice().period);
  return (
    <WhenRead read={savings}>
      {report => <Report report={report} period={savings.key[1]} />}
    </WhenRead>
  );
}

export default function CostsAndSavings() {
  return (
    <RefreshingColumn>
      <VehicleSavings />
    </RefreshingColumn>
  );
}
