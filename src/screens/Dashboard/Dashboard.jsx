import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import TabPage from '@/components/layout/TabPage';
import { useVehicleChoice } from '@/hooks/view/useView';
import VehiclePage from './VehiclePage';

function VehiclePager() {
  const { vehicles, vehicle, chooseVehicle } = useVehicleChoice();
  const pager = useRef(null);
  const position = vehicles.indexOf(vehicle);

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
          {Math.abs(index - position) <= 1 && <VehiclePage vin={vin} />}
        </View>
      ))}
    </PagerView>
  );
}

export default function Dashboard() {
  const { vehicles } = useVehicleChoice();
  return (
    <TabPage title="Dashboard">
      <VehiclePager key={vehicles.map(vehicle => vehicle.vin).join()} />
    </TabPage>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
