import { StyleSheet, View } from 'react-native';
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper';
import { GAP, TOUCH_TARGET } from '@/config/theme';
import Caption from './Caption';

const ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

export default function ChoiceRow({
  role = 'radio',
  title,
  detail,
  checked,
  onPress,
}) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      accessibilityRole={role}
      accessibilityLabel={detail ? `${title}, ${detail}` : title}
      aria-checked={checked}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Icon
          source={ICONS[role][Number(checked)]}
          size={24}
          color={checked ? colors.primary : colors.outline}
        />
        <View style={styles.words}>
          <Text variant="bodyLarge">{title}</Text>
          {Boolean(detail) && <Caption>{detail}</Caption>}
        </View>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET,
    paddingVertical: 6,
  },
  words: { flex: 1 },
});
