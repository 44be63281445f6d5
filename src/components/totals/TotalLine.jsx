import { View } from 'react-native';
import FactLine from '@/components/common/FactLine';
import { counted, dollars, energy } from '@/utils/wording/format';
import Shortfalls from './Shortfalls';

/** A Total: its dollars, what they bought, and what it lacks. */
export default function TotalLine({
  title,
  total,
  note = `${counted(total.sessions, 'session')} · ${energy(total.kwh)}`,
}) {
  return (
    <View testID={`total: ${title}`}>
      <FactLine label={title} value={dollars(total.cents)} note={note} />
      <Shortfalls of={total} />
    </View>
  );
}
