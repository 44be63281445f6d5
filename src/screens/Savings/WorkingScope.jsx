import { View } from 'react-native';
import Caption from '@/components/common/Caption';
import Shortfalls from '@/components/totals/Shortfalls';
import { dateRange } from '@/utils/wording/format';

/** Whose figures a working holds, their dates, and what they lack. */
export default function WorkingScope({ vehicle, working }) {
  return (
    <View testID="total: Working">
      <Caption variant="bodyMedium">
        {vehicle.displayName}, {dateRange(working.period.range)}
      </Caption>
      <Shortfalls of={working} />
    </View>
  );
}
