import { useEffect, useRef, useState } from 'react';
import WhenRead from '@/components/common/WhenRead';
import RefreshingColumn from '@/components/layout/RefreshingColumn';
import { useDayOfDrives, useDots } from '@/hooks/routes/useRoutes';
import { useVehicleChoice } from '@/hooks/view/useView';
import ChargingPlaces from './ChargingPlaces';
import DayPanel from './DayPanel';
import DotSheet from './DotSheet';
import MapArea from './MapArea';

const LATEST_DAY = {};

/** `choice` is `{ day, driveId }`, and a new object each time that one is opened. */
function VehicleRoutes({ vin, choice, onChoose }) {
  const dayRead = useDayOfDrives(vin, choice.day);
  const dotsRead = useDots(vin);
  const dots = dotsRead.data?.dots;
  const [tapped, setTapped] = useState(null);
  const column = useRef(null);

  useEffect(() => {
    column.current.scrollTo({ y: 0, animated: false });
  }, [choice]);

  return (
    <>
      {dayRead.data && dots && (
        <MapArea
          drives={dayRead.data.drives}
          choice={choice}
          dots={dots}
          onOpenDot={setTapped}
        />
      )}
      <RefreshingColumn ref={column}>
        <WhenRead read={dayRead}>
          {drivesOfDay => (
            <DayPanel
              vin={vin}
              drivesOfDay={drivesOfDay}
              driveId={choice.driveId}
              onChoose={onChoose}
            />
          )}
        </WhenRead>
        <WhenRead read={dotsRead}>
          {charging => <ChargingPlaces {...charging} onOpen={setTapped} />}
        </WhenRead>
      </RefreshingColumn>
      {tapped && (
        <DotSheet tapped={tapped} dots={dots} onClose={() => setTapped(null)} />
      )}
    </>
  );
}

export default function GpsRoutes({ navigation, route }) {
  const { vin } = useVehicleChoice().vehicle;
  return (
    <VehicleRoutes
      key={vin}
      vin={vin}
      choice={route.params?.vin === vin ? route.params : LATEST_DAY}
      onChoose={(day, driveId) => navigation.setParams({ vin, day, driveId })}
    />
  );
}
