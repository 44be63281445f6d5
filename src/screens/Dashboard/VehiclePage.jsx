import BlockerNotice from '@/components/cards/BlockerNotice';
import CostCard from '@/components/cards/CostCard';
import WhenRead from '@/components/common/WhenRead';
import RefreshingColumn from '@/components/layout/RefreshingColumn';
import { useSavings } from '@/hooks/savings/useReports';
import useVehicleFigures from '@/hooks/vehicles/useVehicleFigures';
import { usePeriodChoice } from '@/hooks/view/useView';
import PriceQuestion from './PriceQuestion';
import SavingsLine from './SavingsLine';
import VehicleFigures from './VehicleFigures';

export default function VehiclePage({ vin }) {
  const savings = useSavings(vin, usePeriodChoice().period);
  const figures = useVehicleFigures(vin);
  return (
    <RefreshingColumn>
      <WhenRead read={savings}>
        {report => (
          <>
            <CostCard report={report} />
            <SavingsLine cars={report.cars} />
            <BlockerNotice blocker={report.blocker} />
            {report.estimatedCents > 0 && <PriceQuestion />}
          </>
        )}
      </WhenRead>
      <WhenRead read={figures}>
        {data => <VehicleFigures figures={data} />}
      </WhenRead>
    </RefreshingColumn>
  );
}
