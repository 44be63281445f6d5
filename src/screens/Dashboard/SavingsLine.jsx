import { useNavigation } from '@react-navigation/native';
import { extent } from 'd3-array';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Dollars from '@/components/common/Dollars';
import { GAP, GUTTER } from '@/config/theme';

function nameOf(cars) {
  if (cars.length === 0) {
    return 'gas: add a car to compare';
  }
  return cars.length === 1 ? cars[0].label : `your ${cars.length} gas cars`;
}

/** The cars are alternatives, so this gives the least and the most saved, never a sum. */
export default function SavingsLine({ cars }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [least = null, most = null] = extent(cars, car => car.savingsCents);
  return (
    <Panel flush>
      <TouchableRipple
        accessibilityRole="button"
        onPress={() => navigation.navigate('Savings')}
      >
        <View style={styles.row}>
          <Icon source="piggy-bank-outline" size={24} color={colors.primary} />
          <View style={styles.words}>
            <Caption>Savings against {nameOf(cars)}</Caption>
            <Text variant="titleMedium">
              <Dollars variant="titleMedium" cents={least} />
              {least !== most && ' to '}
              {least !== most && <Dollars variant="titleMedium" cents={most} />}
            </Text>
          </View>
          <Icon source="chevron-right" size={20} color={colors.outline} />
        </View>
      </TouchableRipple>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
