import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Text, useTheme } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import Dollars from '@/components/common/Dollars';
import ListRow from '@/components/common/ListRow';
import Touchable from '@/components/common/Touchable';
import { COMPARISON_SLOTS } from '@/config/constants';
import { GUTTER } from '@/config/theme';
import { useUnits } from '@/hooks/storage/useOverview';
import { costPerDistance, dollars } from '@/utils/wording/format';

/** On a narrow screen or with large text, the figures drop below the name. */
function Columns({ name, gas, savings }) {
  const { fontScale } = useWindowDimensions();
  const figure = [styles.figure, { minWidth: Math.min(84 * fontScale, 120) }];
  return (
    <View style={styles.columns}>
      <View style={[styles.name, { flexBasis: 110 * fontScale }]}>{name}</View>
      <View style={styles.figures}>
        <View style={figure}>{gas}</View>
        <View style={figure}>{savings}</View>
      </View>
    </View>
  );
}

export default function SavingsTable({ report: { cars } }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const units = useUnits();
  const emptySlot = COMPARISON_SLOTS.find(slot =>
    cars.every(car => car.slot !== slot),
  );

  return (
    <Panel flush title="The same driving on gas">
      {cars.length > 0 && (
        <Columns
          gas={<Caption>Gas cost</Caption>}
          savings={<Caption>Savings</Caption>}
        />
      )}
      {cars.map(car => (
        <View key={car.slot}>
          <Divider />
          <Touchable
            accessibilityLabel={`${car.label}, ${car.mpg} MPG, gas cost ${dollars(car.gasCents)}, savings ${dollars(car.savingsCents)}`}
            accessibilityHint="Edits this car"
            onPress={() =>
              navigation.navigate('ComparisonSet', { slot: car.slot })
            }
          >
            <Columns
              name={
                <>
                  <Text variant="titleSmall">{car.label}</Text>
                  <Caption>
                    {car.mpg} MPG
                    {car.centsPerMile !== null &&
                      ` · ${costPerDistance(car.centsPerMile, units)}`}
                  </Caption>
                </>
              }
              gas={<Dollars variant="bodyMedium" cents={car.gasCents} />}
              savings={
                <Dollars
                  cents={car.savingsCents}
                  style={{ color: colors.primary }}
                />
              }
            />
          </Touchable>
        </View>
      ))}
      {emptySlot !== undefined && (
        <ListRow
          icon="plus"
          title="Add car"
          onPress={() =>
            navigation.navigate('ComparisonSet', { slot: emptySlot })
          }
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  name: { flexGrow: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  figure: { alignItems: 'flex-end' },
});
