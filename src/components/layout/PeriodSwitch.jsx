import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentedButtons, Text, useTheme } from 'react-native-paper';
import DatesSheet from '@/components/calendar/DatesSheet';
import IconAction from '@/components/common/IconAction';
import { PERIODS } from '@/config/constants';
import { TOUCH_TARGET } from '@/config/theme';
import { usePeriodChoice } from '@/hooks/view/useView';
import { dayRange } from '@/utils/format';
import singleTap from '@/utils/singleTap';

const ignore = () => {};

export default function PeriodSwitch({ after }) {
  const { colors } = useTheme();
  const { period, choosePeriod } = usePeriodChoice();
  const [picking, setPicking] = useState(false);
  const dates = period.firstDay ? period : undefined;
  const buttons = Object.entries(PERIODS).map(([value, { label }]) => ({
    value,
    label,
    accessibilityLabel: label,
    style: value === 'forever' ? styles.wide : styles.narrow,
    labelStyle: styles.label,
    labelMaxFontSizeMultiplier: 1.15,
    // Unlike onValueChange, this is told where the finger was.
    onPress: singleTap(() => choosePeriod(value)),
  }));
  return (
    <View>
      <View style={styles.row}>
        <SegmentedButtons
          value={dates ? 'dates' : period}
          onValueChange={ignore}
          buttons={buttons}
          style={styles.segments}
        />
        <IconAction
          icon="calendar-range"
          label="Choose dates"
          mode="outlined"
          iconColor={colors.onSurface}
          containerColor={dates && colors.secondaryContainer}
          style={styles.calendar}
          onPress={() => setPicking(true)}
        />
        {after}
      </View>
      {dates && (
        <Text variant="titleSmall" style={styles.dates}>
          {dayRange(dates)}
        </Text>
      )}
      {picking && (
        <DatesSheet
          dates={dates}
          onPick={choosePeriod}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // Its outline lies outside the 44 pt that can be tapped.
  calendar: {
    width: TOUCH_TARGET + 2,
    height: TOUCH_TARGET + 2,
    borderRadius: TOUCH_TARGET,
  },
  segments: { flex: 1 },
  narrow: { minWidth: 48 },
  wide: { flexBasis: 24 },
  // Brings a segment up to a 44 pt target, and fits "Forever" on a 320 pt screen.
  label: { paddingVertical: 3, marginHorizontal: -14, maxWidth: 80 },
  dates: { textAlign: 'center', paddingTop: 6 },
});
