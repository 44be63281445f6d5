import { range } from 'd3-array';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
// The package's index would bring in its agenda and timeline, and all that they need.
import Calendar from 'react-native-calendars/src/calendar';
import { Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import Heading from '@/components/common/Heading';
import Stepper from '@/components/common/Stepper';
import Touchable from '@/components/common/Touchable';
import { CORNER, GUTTER, TOUCH_TARGET } from '@/config/theme';
import { addDays, monthOf } from '@/engine/calendar';
import { monthName, weekdayDate } from '@/utils/wording/format';
import { nearestMonth } from './nearestMonth';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function Weekdays() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map(name => (
        <Caption key={name} maxFontSizeMultiplier={1.3} style={styles.weekday}>
          {name}
        </Caption>
      ))}
    </View>
  );
}

function Day({ date, marking = {}, onPress }) {
  const { colors } = useTheme();
  const { allowed, isEnd, isBetween } = marking;
  const ink = allowed ? colors.onSurface : colors.onSurfaceDisabled;
  return (
    <Touchable
      accessibilityLabel={weekdayDate(date.dateString)}
      aria-selected={isEnd || isBetween}
      onPress={allowed ? () => onPress(date) : undefined}
      style={[
        styles.day,
        isBetween && { backgroundColor: colors.primaryContainer },
        isEnd && [styles.end, { backgroundColor: colors.primary }],
      ]}
    >
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={1.5}
        style={{ color: isEnd ? colors.onPrimary : ink }}
      >
        {date.day}
      </Text>
    </Touchable>
  );
}

function markingsOf(month, { firstDay, lastDay, days }, chosen) {
  const markingOf = day => ({
    allowed:
      !(day < firstDay || day > lastDay) && (days?.includes(day) ?? true),
    isEnd: day === chosen.firstDay || day === chosen.lastDay,
    isBetween: day > chosen.firstDay && day < chosen.lastDay,
  });
  return Object.fromEntries(
    range(31)
      .map(index => addDays(`${month}-01`, index))
      .map(day => [day, markingOf(day)]),
  );
}

/**
 * A month of days, opening at `openAt`, with `chosen` (`{ firstDay, lastDay }`) marked.
 * `limits` may give a `firstDay`, a `lastDay` and a list of the only `days` on offer.
 */
export default function MonthGrid({ openAt, limits, chosen, onPick }) {
  const [month, setMonth] = useState(() =>
    nearestMonth(monthOf(openAt), 0, limits),
  );
  const stepBy = count => {
    const other = nearestMonth(month, count, limits);
    return other === month ? undefined : () => setMonth(other);
  };
  return (
    <View style={styles.grid}>
      <Stepper
        noun="year"
        arrows="chevron-double"
        onEarlier={stepBy(-12)}
        onLater={stepBy(12)}
      >
        <Stepper noun="month" onEarlier={stepBy(-1)} onLater={stepBy(1)}>
          <Heading variant="titleSmall" maxFontSizeMultiplier={1.15}>
            {monthName(month)}
          </Heading>
        </Stepper>
      </Stepper>
      <Calendar
        key={month}
        initialDate={`${month}-01`}
        markedDates={markingsOf(month, limits, chosen)}
        onDayPress={({ dateString }) => onPick(dateString)}
        hideExtraDays
        disableMonthChange
        customHeader={Weekdays}
        dayComponent={Day}
        theme={CALENDAR_THEME}
        style={styles.month}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin buys seven 44 pt columns on a 320 pt screen.
  grid: { marginHorizontal: -GUTTER },
  // Room for six weeks keeps the arrows still from month to month.
  month: { minHeight: 6 * TOUCH_TARGET + 20 },
  weekdays: { flexDirection: 'row', alignItems: 'center', minHeight: 20 },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    alignSelf: 'stretch',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  end: { borderRadius: CORNER },
});
