import { memo } from 'react';
import CostCard from '@/components/cards/CostCard';
import WhenRead from '@/components/common/WhenRead';
import RefreshingColumn from '@/components/layout/RefreshingColumn';
import { useSavings } from '@/hooks/savings/useReports';
import useVehicleFigures from '@/hooks/vehicles/useVehicleFigures';
import Prompt from './Prompt';
import SavingsLine from './SavingsLine';
import VehicleFigures from './VehicleFigures';

function VehiclePage({ vin, period }) {
  const savings = useSavings(vin, period);
  const figures = useVehicleFigures(vin);
  return (
    <RefreshingColumn>
      <WhenRead read={savings}>
        {report => (
          <>
            <CostCard report={report} />
            <SavingsLine report={report} />
            <Prompt vin={vin} period={period} report={report} />
          </>
        )}
      </WhenRead>
      <WhenRead read={figures}>
        {data => <VehicleFigures figures={data} />}
      </WhenRead>
    </RefreshingColumn>
  );
}

export default memo(VehiclePage);
