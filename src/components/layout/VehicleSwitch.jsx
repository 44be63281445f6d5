import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import { TOUCH_TARGET } from '@/config/theme';
import { useVehicleChoice } from '@/hooks/view/useView';
import { distinctNames } from '@/utils/vehicleNames';

export default function VehicleSwitch() {
  const { vehicles, vehicle, chooseVehicle } = useVehicleChoice();
  const row = useRef(null);
  const [offsets, setOffsets] = useState({});
  const chosenOffset = offsets[vehicle.vin] ?? 0;

  // A swipe or another tab can choose a vehicle that is out of sight here.
  useEffect(() => {
    row.current?.scrollTo({
      x: Math.max(0, chosenOffset - TOUCH_TARGET),
      animated: false,
    });
  }, [chosenOffset]);

  if (vehicles.length === 1) {
    return <Caption variant="titleSmall">{vehicle.displayName}</Caption>;
  }
  const names = distinctNames(vehicles);
  return (
    <ScrollView
      ref={row}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {vehicles.map(({ vin }, index) => (
        <View
          key={vin}
          style={styles.choice}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(known => ({ ...known, [vin]: layout.x }))
          }
        >
          <ActionButton
            compact
            mode={vin === vehicle.vin ? 'contained-tonal' : 'text'}
            accessibilityLabel={
              vin === vehicle.vin
                ? `${names[index]}, shown`
                : `Show ${names[index]}`
            }
            onPress={() => chooseVehicle(vin)}
          >
            {names[index]}
          </ActionButton>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 4 },
  choice: { flexGrow: 1 },
});
