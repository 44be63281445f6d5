import { StyleSheet } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Touchable from '@/components/common/Touchable';
import { TOUCH_TARGET } from '@/config/theme';

export default function ViewTab({ label, isShown, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={label}
      aria-selected={isShown}
      onPress={onPress}
      style={[
        styles.tab,
        { borderBottomColor: isShown ? colors.primary : colors.background },
      ]}
    >
      <Text
        variant="titleSmall"
        maxFontSizeMultiplier={1.3}
        style={{ color: isShown ? colors.primary : colors.onSurfaceVariant }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
