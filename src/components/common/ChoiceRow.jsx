import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { GAP, TOUCH_TARGET } from '@/config/theme';
import Caption from './Caption';
import FailureText from './FailureText';
import Touchable from './Touchable';

const ICONS = {
  radio: ['radiobox-blank', 'radiobox-marked'],
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
};

/** `refusal` says why it could not be chosen, in the row itself, which is sure to be on screen. */
export default function ChoiceRow({
  role = 'radio',
  title,
  detail,
  checked,
  refusal,
  onPress,
}) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityRole={role}
      accessibilityLabel={[title, detail, refusal].filter(Boolean).join(', ')}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        source={ICONS[role][Number(checked)]}
        size={24}
        color={checked ? colors.primary : colors.outline}
      />
      <View style={styles.words}>
        <FailureText>{refusal}</FailureText>
        <Text variant="bodyLarge">{title}</Text>
        {Boolean(detail) && <Caption>{detail}</Caption>}
      </View>
    </Touchable>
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
