import ListRow from '@/components/common/ListRow';
import { COST_ORIGINS } from '@/config/wording';
import {
  batteryChange,
  dayTime,
  dollars,
  duration,
  energy,
} from '@/utils/wording/format';

export default function ChargeRow({
  session,
  note = COST_ORIGINS[session.costOrigin],
  showsPlace = true,
  onPress,
}) {
  const kind = session.isSupercharger ? 'lightning-bolt' : 'power-plug-outline';
  const figures = `${energy(session.wallKwh)} · ${batteryChange(session)} · ${duration(session)}`;
  return (
    <ListRow
      icon={session.needsReview ? 'flag-outline' : kind}
      alert={session.needsReview}
      title={dayTime(session.startedAt)}
      detail={[showsPlace && session.placeName, figures]
        .filter(Boolean)
        .join('\n')}
      value={dollars(session.costCents)}
      valueNote={session.needsReview ? 'check cost' : note}
      onPress={onPress}
    />
  );
}
