import ListRow from '@/components/common/ListRow';
import { driveWhPerMile } from '@/engine/efficiency';
import { useUnits } from '@/hooks/storage/useOverview';
import {
  distance,
  duration,
  efficiency,
  energy,
  shortDistance,
  time,
} from '@/utils/wording/format';

const ROUNDS_TO_NOTHING_MI = 0.05;

export default function DriveRow({ drive, icon = 'steering', onPress }) {
  const units = useUnits();
  const whPerMile = driveWhPerMile(drive);
  const miles = drive.distanceMi;
  return (
    <ListRow
      icon={icon}
      title={time(drive.startedAt)}
      detail={`${duration(drive)} · ${energy(drive.energyUsedKwh)}`}
      value={
        miles < ROUNDS_TO_NOTHING_MI
          ? shortDistance(miles, units)
          : distance(miles, units)
      }
      valueNote={whPerMile !== null && efficiency(whPerMile, units)}
      onPress={onPress}
    />
  );
}
