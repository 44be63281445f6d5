import { ScrollView, StyleSheet } from 'react-native';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import { useVehicleChoice } from '@/hooks/useView';

export default function VehicleSwitch() {
  const { vehicles, vehicle, chooseVehicle } = useVehicleChoice();
  if (vehicles.length === 1) {
    return <Caption variant="titleSmall">{vehicle.displayName}</Caption>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {vehicles.map(({ vin, displayName }) => {
        const chosen = vin === vehicle.vin;
        return (
          <ActionButton
            key={vin}
            compact
            mode={chosen ? 'contained-tonal' : 'text'}
            icon={chosen ? 'car-electric' : undefined}
            accessibilityLabel={
              chosen ? `${displayName}, shown` : `Show ${displayName}`
            }
            style={styles.choice}
            onPress={() => chooseVehicle(vin)}
          >
            {displayName}
          </ActionButton>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 4 },
  choice: { flexGrow: 1, maxWidth: 220 },
});
