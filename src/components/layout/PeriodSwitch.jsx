import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import DatesSheet from '@/components/calendar/DatesSheet';
import IconAction from '@/components/common/IconAction';
import Segments from '@/components/common/Segments';
import { PERIODS } from '@/config/constants';
import { TOUCH_TARGET } from '@/config/theme';
import { usePeriodChoice } from '@/hooks/view/useView';
import { dayRange } from '@/utils/wording/format';

const CHOICES = Object.entries(PERIODS).map(([key, { label }]) => [key, label]);

export default function PeriodSwitch({ after }) {
  const { colors } = useTheme();
  const { period, choosePeriod } = usePeriodChoice();
  const [picking, setPicking] = useState(false);
  const dates = period.firstDay ? period : undefined;
  return (
    <View>
      <View style={styles.row}>
        <Segments
          choices={CHOICES}
          chosen={period}
          onChoose={choosePeriod}
          style={styles.segments}
        />
        <IconAction
          icon="calendar-range"
          label="Choose dates"
          style={[
            styles.calendar,
            { borderColor: colors.outline },
            dates && { backgroundColor: colors.primaryContainer },
          ]}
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
  // The border lies outside what can be tapped.
  calendar: {
    borderWidth: 1,
    width: TOUCH_TARGET + 2,
    height: TOUCH_TARGET + 2,
    margin: -1,
  },
  segments: { flex: 1 },
  dates: { textAlign: 'center', paddingTop: 6 },
});
