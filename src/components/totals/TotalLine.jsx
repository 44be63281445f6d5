import { View } from 'react-native';
import FactLine from '@/components/common/FactLine';
import { dollars, sessionsAndEnergy } from '@/utils/wording/format';
import Shortfalls from './Shortfalls';

/** A Total: its dollars, what they bought, and what it lacks. */
export default function TotalLine({
  title,
  total,
  note = sessionsAndEnergy(total),
}) {
  return (
    <View testID={`total: ${title}`}>
      <FactLine label={title} value={dollars(total.cents)} note={note} />
      <Shortfalls of={total} />
    </View>
  );
}
