import { View } from 'react-native';
import Notice from '@/components/common/Notice';
import Shortfalls from '@/components/totals/Shortfalls';
import {
  describeEffect,
  describeReach,
  describeReplacedBills,
} from '@/utils/wording/rates';

/** What saving would do to the stored sessions, with any `cautions`. */
export default function EditEffect({ effect, cautions }) {
  const details = [
    describeReach(effect),
    describeReplacedBills(effect),
    ...cautions,
  ];
  return (
    <View testID="total: Effect">
      <Notice
        icon="calculator-variant-outline"
        detail={details.filter(Boolean).join('\n')}
      >
        {describeEffect(effect)}
      </Notice>
      <Shortfalls of={effect} />
    </View>
  );
}
