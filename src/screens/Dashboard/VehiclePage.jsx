import { memo } from 'react';
import WhenRead from '@/components/common/WhenRead';
import RefreshingColumn from '@/components/layout/RefreshingColumn';
import { useSavings } from '@/hooks/savings/useReports';
import useVehicleFigures from '@/hooks/vehicles/useVehicleFigures';
import CostCard from './CostCard';
import Prompt from './Prompt';
import VehicleFigures from './VehicleFigures';

// It gets the period that the report was read for, so the question is read after the figure.
const Report = memo(({ vin, period, report }) => (
  <>
    <CostCard report={report} />

    <Prompt vin={vin} period={period} report={report} />
  </>
));

function PeriodFigures({ vin, period }) {
  const savings = useSavings(vin, period);
  return (
    <WhenRead read={savings}>
      {report => <Report vin={vin} period={savings.key[1]} report={report} />}
    </WhenRead>
  );
}

const StandingFigures = memo(({ vin }) => (
  <WhenRead read={useVehicleFigures(vin)}>
    {figures => <VehicleFigures figures={figures} />}
  </WhenRead>
));

function VehiclePage({ vin, period }) {
  return (
    <RefreshingColumn>
      <PeriodFigures vin={vin} period={period} />
      <StandingFigures vin={vin} />
    </RefreshingColumn>
  );
}

export default memo(VehiclePage);
