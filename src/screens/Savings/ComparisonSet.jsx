import { useState } from 'react';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import ListRow from '@/components/common/ListRow';
import StackPage from '@/components/layout/StackPage';
import { CAR_CATEGORIES, COMPARISON_SLOTS } from '@/config/constants';
import { useComparisonCars } from '@/hooks/storage/useOverview';
import CarSheet from './CarSheet';

const ICONS = {
  economy: 'car-hatchback',
  midsize: 'car-side',
  suv: 'car-estate',
  truck: 'car-pickup',
};

export default function ComparisonSet({ route }) {
  const cars = useComparisonCars();
  const [editedSlot, setEditedSlot] = useState(route.params?.slot ?? null);
  const carIn = slot => cars.find(car => car.slot === slot);
  return (
    <StackPage title="Comparison Set">
      <Caption variant="bodyMedium">
        Each car is priced on its own, for the driving that you really did.
      </Caption>
      <Panel flush>
        {COMPARISON_SLOTS.map(slot => {
          const car = carIn(slot);
          const row = car
            ? {
                icon: ICONS[car.category],
                title: car.label,
                detail: CAR_CATEGORIES[car.category],
                value: `${car.mpg} MPG`,
              }
            : { icon: 'plus', title: 'Add car' };
          return (
            <ListRow key={slot} {...row} onPress={() => setEditedSlot(slot)} />
          );
        })}
      </Panel>
      {editedSlot !== null && (
        <CarSheet
          slot={editedSlot}
          car={carIn(editedSlot)}
          onClose={() => setEditedSlot(null)}
        />
      )}
    </StackPage>
  );
}
