import FactLine from '@/components/common/FactLine';
import { coverageNote } from '@/utils/wording/shortfalls';
import { counted, dollars, energy, monthTitle } from '@/utils/wording/format';

function allVehiclesLine(all) {
  const line = `All vehicles: ${energy(all.kwh)} · ${dollars(all.cents)}`;
  return all.complete ? line : `${line} · ${coverageNote(all)}`;
}

export default function MonthTotal({ month, title = monthTitle(month) }) {
  const figures = [
    counted(month.sessions, 'session'),
    `${energy(month.kwh)} from the wall`,
    month.estimatedCents > 0 && `${dollars(month.estimatedCents)} estimated`,
    coverageNote(month),
  ];
  const lines = [
    figures.filter(Boolean).join(' · '),
    month.allVehicles && allVehiclesLine(month.allVehicles),
  ];
  return (
    <FactLine
      label={title}
      value={dollars(month.cents)}
      note={lines.filter(Boolean).join('\n')}
    />
  );
}
