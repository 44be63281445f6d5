import WhenRead from '@/components/common/WhenRead';
import GroupedList from '@/components/layout/GroupedList';
import TotalLine from '@/components/totals/TotalLine';
import { monthOf } from '@/engine/calendar';
import { useChargingMonths, useSessionPages } from '@/hooks/charges/useCharges';
import { monthTitle } from '@/utils/wording/format';
import ChargeRow from './ChargeRow';

export default function SessionList({
  vin,
  period,
  filter,
  onOpen,
  ...listProps
}) {
  // Reads answer in order, so with the months last the list is drawn once.
  const pages = useSessionPages(vin, period, filter);
  const monthsRead = useChargingMonths(vin, period, filter);
  return (
    <WhenRead read={monthsRead}>
      {({ months }) => (
        <GroupedList
          pages={pages}
          groupOf={monthOf}
          renderHeading={key =>
            months
              .filter(({ month }) => month === key)
              .map(month => (
                <TotalLine key={key} title={monthTitle(month)} total={month} />
              ))
          }
          renderRow={session => (
            <ChargeRow session={session} onPress={() => onOpen(session)} />
          )}
          emptyIcon="ev-station"
          emptyTitle="No charging in this period"
          {...listProps}
        />
      )}
    </WhenRead>
  );
}
