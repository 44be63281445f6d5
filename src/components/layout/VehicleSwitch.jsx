import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import Touchable from '@/components/common/Touchable';
import { CORNER, TOUCH_TARGET } from '@/config/theme';
import { useVehicleChoice } from '@/hooks/view/useView';
import { distinctNames } from '@/utils/wording/vehicleNames';
import ScrollingRow from './ScrollingRow';

export default function VehicleSwitch() {
  const { colors } = useTheme();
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
    <ScrollingRow
      ref={row}
      noun="vehicles"
      ground={colors.background}
      contentContainerStyle={styles.row}
    >
      {vehicles.map(({ vin }, index) => {
        const isChosen = vin === vehicle.vin;
        const name = names[index];
        return (
          <Touchable
            key={vin}
            accessibilityLabel={isChosen ? `${name}, shown` : `Show ${name}`}
            onPress={() => chooseVehicle(vin)}
            onLayout={({ nativeEvent: { layout } }) => {
              offsets.current[vin] = layout.x;
              if (isChosen) {
                revealChosen();
              }
            }}
            style={[
              styles.choice,
              isChosen && { backgroundColor: colors.primaryContainer },
            ]}
          >
            <Text
              variant="labelLarge"
              maxFontSizeMultiplier={1.5}
              style={{
                color: isChosen ? colors.onPrimaryContainer : colors.primary,
              }}
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollingRow>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 4 },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 8,
    borderRadius: CORNER,
  },
});
