import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import { CORNER, GAP, TOUCH_TARGET } from '@/config/theme';
import ActionButton from './ActionButton';
import Caption from './Caption';

function tintAndInk(colors, { alert, quiet }) {
  if (alert) {
    return [colors.errorContainer, colors.onErrorContainer];
  }
  return quiet
    ? ['transparent', colors.onSurfaceVariant]
    : [colors.notice, colors.onNotice];
}

/** `actions` maps each button's label to what it does. A `quiet` one has no colour, so as not to compete with another. */
export default function Notice({
  icon,
  alert = false,
  quiet = false,
  children,
  detail,
  actions = {},
}) {
  const { colors } = useTheme();
  const [tint, ink] = tintAndInk(colors, { alert, quiet });
  const buttons = Object.entries(actions);
  return (
    <View
      accessibilityLiveRegion="polite"
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <View
        style={[styles.message, buttons.length === 1 && styles.besideButton]}
      >
        <Icon source={icon} size={20} color={ink} />
        <View style={styles.words}>
          <Text
            variant={quiet ? 'bodySmall' : 'bodyMedium'}
            style={{ color: ink }}
          >
            {children}
          </Text>
          {Boolean(detail) && (
            <Caption style={{ color: ink }}>{detail}</Caption>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {buttons.map(([label, onPress]) => (
          <ActionButton
            key={label}
            mode="text"
            compact
            textColor={ink}
            onPress={onPress}
          >
            {label}
          </ActionButton>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH_TARGET,
    borderRadius: CORNER,
    paddingLeft: GAP,
    paddingRight: 6,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    flexGrow: 1,
    flexBasis: 220,
    paddingVertical: 10,
  },
  // One button stays beside the words at 320 pt, and takes no row of its own.
  besideButton: { flexBasis: 200 },
  words: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    justifyContent: 'flex-end',
  },
});
