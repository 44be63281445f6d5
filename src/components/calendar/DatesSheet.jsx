import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import ScrollingRow from '@/components/layout/ScrollingRow';
import Sheet from '@/components/layout/Sheet';
import useFirstDay from '@/hooks/view/useFirstDay';
import useToday from '@/hooks/view/useToday';
import { useVehicleChoice } from '@/hooks/view/useView';
import { dayRange } from '@/utils/wording/format';
import MonthGrid from './MonthGrid';
import { namedDates } from './namedDates';

/** A first tap starts a range, and a second ends it, on either side. */
function withDay({ firstDay, lastDay }, day) {
  if (!firstDay || lastDay) {
    return { firstDay: day };
  }
  return day < firstDay
    ? { firstDay: day, lastDay: firstDay }
    : { firstDay, lastDay: day };
}

/** Picks a month, a year or any two days as `{ firstDay, lastDay }`, and closes. */
export default function DatesSheet({ dates = {}, onPick, onClose }) {
  const { colors } = useTheme();
  const today = useToday();
  const oldest = useFirstDay(useVehicleChoice().vehicle.vin).data ?? today;
  const [marked, setMarked] = useState(dates);
  const { firstDay, lastDay = firstDay } = marked;

  function pick(picked) {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet title="Choose dates" onClose={onClose}>
      <ScrollingRow
        noun="dates"
        ground={colors.surface}
        contentContainerStyle={styles.row}
      >
        {namedDates(today, oldest).map(([name, named]) => (
          <ActionButton
            key={name}
            mode="contained-tonal"
            compact
            onPress={() => pick(named)}
          >
            {name}
          </ActionButton>
        ))}
      </ScrollingRow>
      <MonthGrid
        openAt={dates.firstDay ?? today}
        limits={{ lastDay: today }}
        chosen={marked}
        onPick={day => setMarked(current => withDay(current, day))}
      />
      <ActionButton
        compact
        disabled={!firstDay}
        onPress={() => pick({ firstDay, lastDay })}
      >
        {firstDay
          ? `Show ${dayRange({ firstDay, lastDay })}`
          : 'Tap a first and a last day'}
      </ActionButton>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8 },
});
