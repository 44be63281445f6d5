import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTheme } from 'react-native-paper';
import BlockerNotice from '@/components/cards/BlockerNotice';
import CostCard from '@/components/cards/CostCard';
import Panel from '@/components/cards/Panel';
import MonthChart from '@/components/charts/MonthChart';
import ListRow from '@/components/common/ListRow';
import WhenRead from '@/components/common/WhenRead';
import RefreshingColumn from '@/components/layout/RefreshingColumn';
import TabPage from '@/components/layout/TabPage';
import { useSavings } from '@/hooks/savings/useReports';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { seriesName } from '@/utils/format';
import SavingsTable from './SavingsTable';

// Memoised, so the charts are not redrawn while another period is being read.
const Report = memo(({ report }) => {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { months, cars } = report;
  const cost = {
    key: 'ev',
    label: 'Charging cost',
    color: colors.primary,
    values: months.map(month => month.evCents),
  };
  const savings = cars
    .filter(car => car.cumulativeCents)
    .map(car => ({
      key: car.slot,
      label: car.label,
      color: colors.series[car.slot - 1],
      values: car.cumulativeCents,
    }));
  return (
    <>
      <CostCard report={report} />
      <BlockerNotice blocker={report.blocker} />
      <Panel title="EV cost by month">
        <MonthChart name="EV cost" months={months} series={[cost]} />
      </Panel>
      <SavingsTable cars={cars} />
      <Panel flush>
        <ListRow
          icon="calculator-variant-outline"
          title="How this was worked out"
          detail={`Pump prices: ${seriesName(report.series)}`}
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

function VehicleSavings({ vin }) {
  const savings = useSavings(vin, usePeriodChoice().period);
  return (
    <WhenRead read={savings}>{report => <Report report={report} />}</WhenRead>
  );
}

export default function CostsAndSavings() {
  const { vin } = useVehicleChoice().vehicle;
  return (
    <TabPage title="Costs & Savings">
      <RefreshingColumn>
        <VehicleSavings vin={vin} />
      </RefreshingColumn>
    </TabPage>
  );
}
