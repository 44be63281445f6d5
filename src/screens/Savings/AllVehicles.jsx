import Panel from '@/components/cards/Panel';
import FailureText from '@/components/common/FailureText';
import TotalLine from '@/components/totals/TotalLine';
import { useFleetSavings } from '@/hooks/savings/useReports';
import { dollars } from '@/utils/wording/format';

/** The chosen vehicles together, against the quoted `car`. */
export default function AllVehicles({ period, car }) {
  const { data: total, error } = useFleetSavings(period);
  if (!total) {
    return <FailureText>{error}</FailureText>;
  }
  return (
    <Panel>
      <TotalLine
        title="Charging, all vehicles"
        total={total}
        note={
          car && `Savings against ${car.label}: ${dollars(total.savingsCents)}`
        }
      />
    </Panel>
  );
}
