import { View } from 'react-native';
import ChoiceRow from '@/components/common/ChoiceRow';
import FailureText from '@/components/common/FailureText';
import Sheet from '@/components/layout/Sheet';
import useAction from '@/hooks/common/useAction';
import useComparisonEdits from '@/hooks/savings/useComparisonEdits';

export default function CarPicker({ report: { cars, quotedSlot }, onClose }) {
  const { pickCar } = useComparisonEdits();
  const { perform, failure } = useAction();
  return (
    <Sheet title="What would you drive instead?" onClose={onClose}>
      <FailureText>{failure}</FailureText>
      <View accessibilityRole="radiogroup">
        {cars.map(({ slot, label, mpg }) => (
          <ChoiceRow
            key={slot}
            title={label}
            detail={`${mpg} MPG`}
            checked={slot === quotedSlot}
            onPress={() => perform(() => pickCar(slot).then(onClose))}
          />
        ))}
      </View>
    </Sheet>
  );
}
