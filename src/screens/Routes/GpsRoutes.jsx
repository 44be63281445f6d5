import { useState } from 'react';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import ListRow from '@/components/common/ListRow';
import WhenRead from '@/components/common/WhenRead';
import RefreshingColumn from '@/components/layout/RefreshingColumn';
import TabPage from '@/components/layout/TabPage';
import { MAP_DAYS } from '@/config/constants';
import { useDayOfDrives, useDots } from '@/hooks/routes/useRoutes';
import { useVehicleChoice } from '@/hooks/view/useView';
import { counted, date, dollars } from '@/utils/format';
import DayPanel from './DayPanel';
import DotSheet from './DotSheet';
import MapArea from './MapArea';

function Places({ dots, onOpen }) {
  if (dots.length === 0) {
    return (
      <Panel>
        <Caption variant="bodyMedium">
          No charging to map in the last {MAP_DAYS} days.
        </Caption>
      </Panel>
    );
  }
  return (
    <Panel flush title={`Charging, last ${MAP_DAYS} days`}>
      {dots.map(({ key, sessions, totalCents }) => (
        <ListRow
          key={key}
          alert
          icon="map-marker"
          title={counted(
            sessions.length,
            sessions[0].isSupercharger ? 'Supercharger session' : 'session',
          )}
          detail={`Latest ${date(sessions[0].startedAt)}`}
          value={dollars(totalCents)}
          onPress={() => onOpen(key)}
        />
      ))}
    </Panel>
  );
}

function VehicleRoutes({ vin, day, driveId, onChoose }) {
  const dayRead = useDayOfDrives(vin, day);
  const dotsRead = useDots(vin);
  const [openKey, setOpenKey] = useState(null);
  const openDot = dotsRead.data?.find(dot => dot.key === openKey);
  return (
    <>
      {dayRead.data !== undefined && dotsRead.data && (
        <MapArea
          drives={dayRead.data?.drives ?? []}
          driveId={driveId}
          dots={dotsRead.data}
          onOpenDot={setOpenKey}
        />
      )}
      <RefreshingColumn>
        <WhenRead read={dayRead}>
          {drivesOfDay => (
            <DayPanel
              vin={vin}
              drivesOfDay={drivesOfDay}
              driveId={driveId}
              onChoose={onChoose}
            />
          )}
        </WhenRead>
        <WhenRead read={dotsRead}>
          {dots => <Places dots={dots} onOpen={setOpenKey} />}
        </WhenRead>
      </RefreshingColumn>
      {openDot && <DotSheet dot={openDot} onClose={() => setOpenKey(null)} />}
    </>
  );
}

export default function GpsRoutes({ navigation, route }) {
  const { vin } = useVehicleChoice().vehicle;
  const chosen = route.params?.vin === vin ? route.params : {};
  return (
    <TabPage title="GPS Routes" hasPeriod={false}>
      <VehicleRoutes
        vin={vin}
        day={chosen.day}
        driveId={chosen.driveId}
        onChoose={(day, driveId) => navigation.setParams({ vin, day, driveId })}
      />
    </TabPage>
  );
}
