import { range } from 'd3-array';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import Heading from '@/components/common/Heading';
import Stepper from '@/components/common/Stepper';
import WhenRead from '@/components/common/WhenRead';
import Sheet from '@/components/layout/Sheet';
import { CORNER, TOUCH_TARGET } from '@/config/theme';
import { addDays, monthOf } from '@/engine/calendar';
import { useDaysWithDrives } from '@/hooks/routes/useRoutes';
import { monthName, weekdayDate } from '@/utils/format';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function DayCell({ day, isChosen, hasDrives, onPress }) {
  const { colors } = useTheme();
  const ink = hasDrives ? colors.onSurface : colors.onSurfaceDisabled;
  return (
    <TouchableRipple
      accessibilityRole="button"
      accessibilityLabel={weekdayDate(day)}
      aria-selected={isChosen}
      disabled={!hasDrives}
      onPress={onPress}
      style={[styles.cell, isChosen && { backgroundColor: colors.primary }]}
    >
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={1.5}
        style={{ color: isChosen ? colors.onPrimary : ink }}
      >
        {dayjs(day).date()}
      </Text>
    </TouchableRipple>
  );
}

/** A month's calendar, on which only days with synced drives can be picked. */
export default function DayPicker({ vin, day, onPick, onClose }) {
  const [month, setMonth] = useState(monthOf(day));
  const read = useDaysWithDrives(vin, month);
  const first = `${month}-01`;
  const stepTo = other => (other ? () => setMonth(monthOf(other)) : undefined);

  function pick(picked) {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet title="Pick a day" onClose={onClose}>
      <WhenRead read={read}>
        {({ days, earlierDay, laterDay }) => (
          <>
            <Stepper
              noun="month"
              onEarlier={stepTo(earlierDay)}
              onLater={stepTo(laterDay)}
            >
              <Heading>{monthName(month)}</Heading>
            </Stepper>
            <View style={styles.grid}>
              {WEEKDAYS.map(name => (
                <View key={name} style={styles.cell}>
                  <Caption maxFontSizeMultiplier={1.3}>{name}</Caption>
                </View>
              ))}
              {range(dayjs(first).day()).map(blank => (
                <View key={blank} style={styles.cell} />
              ))}
              {range(dayjs(first).daysInMonth())
                .map(index => addDays(first, index))
                .map(each => (
                  <DayCell
                    key={each}
                    day={each}
                    isChosen={each === day}
                    hasDrives={days.includes(each)}
                    onPress={() => pick(each)}
                  />
                ))}
            </View>
          </>
        )}
      </WhenRead>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The margin buys seven 44 pt columns on a 320 pt screen; six rows keep the arrows still.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    marginHorizontal: -12,
    minHeight: 7 * TOUCH_TARGET,
  },
  cell: {
    width: '14.28%',
    height: TOUCH_TARGET,
    borderRadius: CORNER,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
