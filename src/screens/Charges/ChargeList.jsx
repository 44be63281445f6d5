import FactLine from '@/components/common/FactLine';
import WhenRead from '@/components/common/WhenRead';
import GroupedList from '@/components/layout/GroupedList';
import TabPage from '@/components/layout/TabPage';
import { monthOf } from '@/engine/calendar';
import { useMonthlyCosts, useSessionPages } from '@/hooks/charges/useCharges';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { counted, dollars, monthTitle } from '@/utils/format';
import ChargeRow from './ChargeRow';
import SessionSheet from './SessionSheet';

function MonthSubtotal({ month }) {
  const estimate =
    month.estimatedCents > 0
      ? ` · ${dollars(month.estimatedCents)} estimated`
      : '';
  return (
    <FactLine
      label={monthTitle(month)}
      value={dollars(month.evCents)}
      note={counted(month.sessions, 'session') + estimate}
    />
  );
}

function Charges({ vin, period, onOpen }) {
  const monthlyCosts = useMonthlyCosts(vin, period);
  const pages = useSessionPages(vin, period);
  return (
    <WhenRead read={monthlyCosts}>
      {months => (
        <GroupedList
          pages={pages}
          groupOf={monthOf}
          renderHeading={key =>
            months
              .filter(({ month }) => month === key)
              .map(month => <MonthSubtotal key={key} month={month} />)
          }
          renderRow={session => (
            <ChargeRow
              session={session}
              onPress={() => onOpen({ vin, id: session.id })}
            />
          )}
          emptyIcon="ev-station"
          emptyTitle="No charging in this period"
        />
      )}
    </WhenRead>
  );
}

export default function ChargeList({ navigation, route }) {
  const { vin } = useVehicleChoice().vehicle;
  const { period } = usePeriodChoice();
  const opened = route.params?.session;
  const open = session => navigation.setParams({ session });
  return (
    <TabPage title="Charges">
      <Charges vin={vin} period={period} onOpen={open} />
      {opened && (
        <SessionSheet sessionKey={opened} onClose={() => open(undefined)} />
      )}
    </TabPage>
  );
}
