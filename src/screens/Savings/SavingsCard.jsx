import { useState } from 'react';
import { Text } from 'react-native-paper';
import HeadlineCard from '@/components/totals/HeadlineCard';
import { quotedCar } from '@/engine/gas/savings';
import { dollars } from '@/utils/wording/format';
import CarPicker from './CarPicker';

function sumBehind({ evCents }, car) {
  const charging = `${dollars(evCents)} charging`;
  return car === null || car.savingsCents === null
    ? charging
    : `${dollars(car.gasCents)} gas − ${charging}`;
}

/** The one figure to quote, with what it rests on and the car that it is against. */
export default function SavingsCard({ report }) {
  const [isPicking, setIsPicking] = useState(false);
  const car = quotedCar(report);
  const against = car && `Against ${car.label}, ${car.mpg} MPG`;
  return (
    <>
      <HeadlineCard
        report={report}
        title="Savings"
        cents={car?.savingsCents ?? null}
        detail={sumBehind(report, car)}
        icon="chevron-down"
        accessibilityLabel={against}
        accessibilityHint="Picks another car"
        onPress={() => setIsPicking(true)}
      >
        {car && <Text variant="titleSmall">{against}</Text>}
      </HeadlineCard>
      {isPicking && (
        <CarPicker report={report} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
