import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Touchable from '@/components/common/Touchable';
import { CORNER, GUTTER, TOUCH_TARGET } from '@/config/theme';
import { useUnits } from '@/hooks/storage/useOverview';
import { dateRange, dollars, periodTitle } from '@/utils/wording/format';
import { quotedCar, savingsNotes } from '@/utils/wording/savings';
import CarPicker from './CarPicker';

// A loss is red, which cannot be read on green.
const paletteFor = (cents, colors) =>
  cents < 0
    ? {
        ground: colors.surface,
        edge: colors.outlineVariant,
        rule: colors.outlineVariant,
        figure: colors.error,
        ink: colors.onSurface,
        muted: colors.onSurfaceVariant,
      }
    : {
        ground: colors.hero,
        edge: colors.hero,
        rule: colors.secondary,
        figure: colors.onHero,
        ink: colors.onHero,
        muted: colors.onHeroMuted,
      };

function sumBehind({ evCents, complete }, car) {
  const charging = `${dollars(evCents)} charging${complete ? '' : ' so far'}`;
  return car === null || car.savingsCents === null
    ? charging
    : `${dollars(car.gasCents)} gas − ${charging}`;
}

/** The one figure to quote, with what it rests on and the car that it is against. */
export default function SavingsCard({ report }) {
  const units = useUnits();
  const [isPicking, setIsPicking] = useState(false);
  const car = quotedCar(report);
  const cents = car?.savingsCents ?? null;
  const palette = paletteFor(cents, useTheme().colors);
  const ink = [styles.centred, { color: palette.ink }];
  const muted = [styles.centred, { color: palette.muted }];
  const notes = [
    dateRange(report.period.range),
    report.estimatedCents > 0 &&
      `${dollars(report.estimatedCents)} of the charging is estimated.`,
    ...savingsNotes(report, units),
  ].filter(Boolean);
  const against = car && `Against ${car.label}, ${car.mpg} MPG`;
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: palette.ground, borderColor: palette.edge },
      ]}
    >
      <View accessible style={styles.total}>
        <Text variant="bodyMedium" style={muted}>
          Savings, {periodTitle(report.period)}
        </Text>
        <Text
          variant="displaySmall"
          maxFontSizeMultiplier={1.2}
          style={{ color: palette.figure }}
        >
          {dollars(cents)}
        </Text>
        <Text variant="bodyMedium" style={ink}>
          {sumBehind(report, car)}
        </Text>
        {notes.map(note => (
          <Text key={note} variant="bodySmall" style={muted}>
            {note}
          </Text>
        ))}
      </View>
      {car && (
        <Touchable
          style={[styles.against, { borderTopColor: palette.rule }]}
          accessibilityLabel={against}
          accessibilityHint="Picks another car"
          onPress={() => setIsPicking(true)}
        >
          <Text variant="titleSmall" style={ink}>
            {against}
          </Text>
          <Icon source="chevron-down" size={20} color={palette.ink} />
        </Touchable>
      )}
      {isPicking && (
        <CarPicker report={report} onClose={() => setIsPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER, borderWidth: 1, overflow: 'hidden' },
  total: { alignItems: 'center', gap: 2, padding: GUTTER },
  centred: { textAlign: 'center', flexShrink: 1 },
  against: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderTopWidth: 1,
  },
});
