import ListRow from '@/components/common/ListRow';
import { COST_ORIGINS } from '@/config/wording';
import {
  batteryChange,
  dayTime,
  dollars,
  duration,
  energy,
} from '@/utils/format';

export default function ChargeRow({
  session,
  note = COST_ORIGINS[session.costOrigin],
  onPress,
}) {
  const kind = session.isSupercharger ? 'lightning-bolt' : 'power-plug-outline';
  return (
    <ListRow
      icon={session.flagged ? 'flag-outline' : kind}
      alert={Boolean(session.flagged)}
      title={dayTime(session.startedAt)}
      detail={`${energy(session.energyAddedKwh)} · ${batteryChange(session)} · ${duration(session)}`}
      value={dollars(session.costCents)}
      valueNote={session.flagged ? 'check cost' : note}
      onPress={onPress}
    />
  );
}
