import { useCallback, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import { TOUCH_TARGET } from '@/config/theme';
import { useVehicleChoice } from '@/hooks/view/useView';
import { distinctNames } from '@/utils/vehicleNames';

export default function VehicleSwitch() {
  const { vehicles, vehicle, chooseVehicle } = useVehicleChoice();
  const row = useRef(null);
  const offsets = useRef({});

  // A swipe or another tab can choose a vehicle that is out of sight here.
  const revealChosen = useCallback(() => {
    const offset = offsets.current[vehicle.vin];
    if (offset !== undefined) {
      const x = Math.max(0, offset - TOUCH_TARGET);
      row.current?.scrollTo({ x, animated: false });
    }
  }, [vehicle.vin]);
  useEffect(revealChosen, [revealChosen]);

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
      {vehicles.map(({ vin }, index) => {
        const isChosen = vin === vehicle.vin;
        const name = names[index];
        return (
          <View
            key={vin}
            style={styles.choice}
            onLayout={({ nativeEvent: { layout } }) => {
              offsets.current[vin] = layout.x;
              if (isChosen) {
                revealChosen();
              }
            }}
          >
            <ActionButton
              compact
              mode={isChosen ? 'contained-tonal' : 'text'}
              accessibilityLabel={isChosen ? `${name}, shown` : `Show ${name}`}
              onPress={() => chooseVehicle(vin)}
            >
              {name}
            </ActionButton>
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 4 },
  choice: { flexGrow: 1 },
});
