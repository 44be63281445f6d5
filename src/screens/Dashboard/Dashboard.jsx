import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import VehiclePage from './VehiclePage';

// The page on show reads and draws before those on either side.
const HEAD_START_MS = 200;

function VehiclePager() {
  const { vehicles, vehicle, chooseVehicle } = useVehicleChoice();
  const { period } = usePeriodChoice();
  const [periodBeside, setPeriodBeside] = useState(null);
  const pager = useRef(null);
  const position = vehicles.indexOf(vehicle);
  const periodAt = index => [period, periodBeside][Math.abs(index - position)];

  useEffect(() => {
    const timer = setTimeout(() => setPeriodBeside(period), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [period]);

  useEffect(() => {
    pager.current.setPageWithoutAnimation(position);
  }, [position]);

  return (
    <PagerView
      ref={pager}
      testID="vehicle-pager"
      initialPage={position}
      onPageSelected={event =>
        chooseVehicle(vehicles[event.nativeEvent.position].vin)
      }
      style={styles.fill}
    >
      {vehicles.map(({ vin }, index) => (
        <View
          key={vin}
          collapsable={false}
          aria-hidden={index !== position}
          style={styles.page}
        >
          {periodAt(index) && (
            <VehiclePage vin={vin} period={periodAt(index)} />
          )}
        </View>
      ))}
    </PagerView>
  );
}

export default function Dashboard() {
  const { vehicles } = useVehicleChoice();
  return <VehiclePager key={vehicles.map(vehicle => vehicle.vin).join()} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
