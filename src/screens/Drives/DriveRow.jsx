import ListRow from '@/components/common/ListRow';
import { driveWhPerMile } from '@/engine/efficiency';
import { useUnits } from '@/hooks/storage/useOverview';
import { distance, duration, efficiency, energy, time } from '@/utils/format';

export default function DriveRow({ drive, icon = 'steering', onPress }) {
  const units = useUnits();
  return (
    <ListRow
      icon={icon}
      title={time(drive.startedAt)}
      detail={`${duration(drive)} · ${energy(drive.energyUsedKwh)}`}
      value={distance(drive.distanceMi, units)}
      valueNote={efficiency(driveWhPerMile(drive), units)}
      onPress={onPress}
    />
  );
}
