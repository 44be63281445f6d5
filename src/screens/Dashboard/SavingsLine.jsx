import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Icon, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Dollars from '@/components/common/Dollars';
import Touchable from '@/components/common/Touchable';
import { GAP, GUTTER } from '@/config/theme';
import { useUnits } from '@/hooks/storage/useOverview';
import { quotedCar, savingsNotes } from '@/utils/wording/savings';

export default function SavingsLine({ report }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const units = useUnits();
  const car = quotedCar(report);
  const cents = car?.savingsCents ?? null;
  const notes = cents === null ? [] : savingsNotes(report, units);
  return (
    <Panel flush>
      <Touchable
        style={styles.row}
        onPress={() => navigation.navigate('Savings')}
      >
        <Icon source="piggy-bank-outline" size={24} color={colors.primary} />
        <View style={styles.words}>
          <Caption>
            {car
              ? `Savings against ${car.label}, ${car.mpg} MPG`
              : 'Savings against gas: add a car to compare'}
          </Caption>
          <Dollars variant="titleMedium" cents={cents} />
          {notes.length > 0 && <Caption>{notes.join(' ')}</Caption>}
        </View>
        <Icon source="chevron-right" size={20} color={colors.outline} />
      </Touchable>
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
