import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Touchable from '@/components/common/Touchable';
import { CORNER, TOUCH_TARGET } from '@/config/theme';

/** A row of small choices. `choices` are `[value, label]`; `role` is radio or checkbox. */
export default function Toggles({ role, choices, isOn, onPress }) {
  const { colors } = useTheme();
  const on = {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  };
  return (
    <View style={styles.row}>
      {choices.map(([value, label]) => (
        <Touchable
          key={value}
          accessibilityRole={role}
          accessibilityLabel={label}
          aria-checked={isOn(value)}
          onPress={() => onPress(value)}
          style={[
            styles.toggle,
            choices.length > 6 && styles.sixToARow,
            isOn(value) ? on : { borderColor: colors.outlineVariant },
          ]}
        >
          <Text
            variant={isOn(value) ? 'labelLarge' : 'bodyMedium'}
            style={{
              color: isOn(value)
                ? colors.onPrimaryContainer
                : colors.onSurfaceVariant,
            }}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  sixToARow: { flexBasis: '15%' },
  toggle: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: CORNER,
  },
});
