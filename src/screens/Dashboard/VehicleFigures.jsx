import { useState } from 'react';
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
  shortDistance,
  wholeDistance,
} from '@/utils/wording/format';
import { shortfallSentences } from '@/utils/wording/shortfalls';

const HEALTH_NOTES = { source: 'from Tessie', tracked: 'since tracking began' };

const lackOf = figure => shortfallSentences(figure)[0];

function sinceLastChargeCard(
  { sinceLastCharge: since, complete },
  units,
  revealed,
) {
  if (!since) {
    const none = complete ? 'No charge yet' : 'No charge synced yet';
    return { value: NO_FIGURE, note: none };
  }
  const noting = note => [note, lackOf(since)].filter(Boolean).join('. ');
  const figure = efficiency(since.whPerMile, units);
  if (!since.tooShort) {
    return {
      value: figure,
      note: noting(`in ${distance(since.miles, units)}`),
    };
  }
  const tooShort = `less than ${wholeDistance(MEANINGFUL_MILES, units)}`;
  if (since.whPerMile === null) {
    const why = since.miles === 0 ? 'Not driven since' : 'No energy figure';
    return { value: tooShort, note: noting(why) };
  }
  return revealed
    ? {
        value: figure,
        note: noting(`in ${shortDistance(since.miles, units)}`),
        toggles: true,
      }
    : { value: tooShort, note: noting('Tap to see the figure'), toggles: true };
}

function SinceLastCharge({ figures, units }) {
  const [revealed, setRevealed] = useState(false);
  const { toggles, ...card } = sinceLastChargeCard(figures, units, revealed);
  return (
    <FigureCard
      icon="ev-plug-tesla"
      label="Since last charge"
      {...card}
      onPress={toggles && (() => setRevealed(!revealed))}
    />
  );
}

export default function VehicleFigures({ figures }) {
  const units = useUnits();
  const {
    odometerMi,
    batteryLevelPct,
    ratedRangeMi,
    health,
    lifetimeWhPerMile,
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
        note={
          health
            ? HEALTH_NOTES[health.origin]
            : 'Needs two readings at 50% or more'
        }
      />
      <FigureCard
        icon="leaf"
        label="Lifetime efficiency"
        value={efficiency(lifetimeWhPerMile, units)}
        note={lackOf(figures)}
      />
      <SinceLastCharge figures={figures} units={units} />
      <FigureCard
        icon="counter"
        label="Odometer"
        value={wholeDistance(odometerMi, units)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
