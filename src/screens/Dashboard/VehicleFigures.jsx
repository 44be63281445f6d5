import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import FigureCard from '@/components/cards/FigureCard';
import { GAP } from '@/config/theme';
import { MEANINGFUL_MILES } from '@/engine/efficiency';
import { useUnits } from '@/hooks/storage/useOverview';
import {
  distance,
  efficiency,
  NO_FIGURE,
  percent,
  wholeDistance,
} from '@/utils/format';

const HEALTH_NOTES = { source: 'from Tessie', tracked: 'since tracking began' };

function SinceLastCharge({ since, units }) {
  const [revealed, setRevealed] = useState(false);
  const card = { icon: 'ev-plug-tesla', label: 'Since last charge' };
  if (!since) {
    return <FigureCard {...card} value={NO_FIGURE} note="No charge yet" />;
  }
  const hidden = since.tooShort && !revealed;
  return (
    <FigureCard
      {...card}
      value={
        hidden
          ? `less than ${wholeDistance(MEANINGFUL_MILES, units)}`
          : efficiency(since.whPerMile, units)
      }
      note={
        hidden
          ? 'Tap to see the figure'
          : `over ${distance(since.miles, units)}`
      }
      onPress={since.tooShort ? () => setRevealed(!revealed) : undefined}
    />
  );
}

function VehicleFigures({ figures }) {
  const units = useUnits();
  const {
    odometerMi,
    batteryLevelPct,
    ratedRangeMi,
    health,
    lifetimeWhPerMile,
    sinceLastCharge,
  } = figures;
  return (
    <View style={styles.grid}>
      <FigureCard
        icon="battery-70"
        label="Battery"
        value={percent(batteryLevelPct)}
        note={
          ratedRangeMi !== null && `${wholeDistance(ratedRangeMi, units)} range`
        }
      />
      <FigureCard
        icon="battery-heart-variant"
        label="Battery health"
        value={percent(health?.percent ?? null)}
        note={health ? HEALTH_NOTES[health.origin] : 'Sync at 50% or more'}
      />
      <FigureCard
        icon="leaf"
        label="Lifetime efficiency"
        value={efficiency(lifetimeWhPerMile, units)}
      />
      <SinceLastCharge since={sinceLastCharge} units={units} />
      <FigureCard
        icon="counter"
        label="Odometer"
        value={wholeDistance(odometerMi, units)}
      />
    </View>
  );
}

// None of these depends on the period.
export default memo(VehicleFigures);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
