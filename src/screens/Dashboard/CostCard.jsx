import { useNavigation } from '@react-navigation/native';
import Caption from '@/components/common/Caption';
import Dollars from '@/components/common/Dollars';
import HeadlineCard from '@/components/totals/HeadlineCard';
import { quotedCar } from '@/engine/gas/savings';
import { useUnits } from '@/hooks/storage/useOverview';
import { costPerDistance, distance } from '@/utils/wording/format';

export default function CostCard({ report }) {
  const navigation = useNavigation();
  const units = useUnits();
  const car = quotedCar(report);
  const perMile =
    report.evCentsPerMile === null
      ? ''
      : ` at ${costPerDistance(report.evCentsPerMile, units)}`;
  return (
    <HeadlineCard
      report={report}
      title="Charging cost"
      cents={report.evCents}
      detail={distance(report.miles, units) + perMile}
      icon="chevron-right"
      onPress={() => navigation.navigate('Savings')}
    >
      <Caption>
        {car
          ? `Savings against ${car.label}, ${car.mpg} MPG`
          : 'Savings against gas: add a car to compare'}
      </Caption>
      <Dollars variant="titleMedium" cents={car?.savingsCents ?? null} />
    </HeadlineCard>
  );
}
