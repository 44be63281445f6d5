import Sheet from '@/components/layout/Sheet';
import useToday from '@/hooks/view/useToday';
import MonthGrid from './MonthGrid';

/** Picks one day, and closes. `firstDay`, `lastDay` and a list of `days` each limit the choice. */
export default function DaySheet({
  title = 'Pick a day',
  day,
  firstDay,
  lastDay,
  days,
  onPick,
  onClose,
}) {
  const today = useToday();
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid
        openAt={day ?? today}
        limits={{ firstDay, lastDay, days }}
        chosen={{ firstDay: day }}
        onPick={picked => {
          onPick(picked);
          onClose();
        }}
      />
    </Sheet>
  );
}
