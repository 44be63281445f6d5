import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { CORNER, TOUCH_TARGET } from '@/config/theme';
import Touchable from './Touchable';

const Segment = memo(({ value, label, isFirst, isChosen, onChoose }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={label}
      aria-selected={isChosen}
      onPress={() => onChoose(value)}
      style={[
        styles.segment,
        !isFirst && [styles.divided, { borderColor: colors.outline }],
        isChosen && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Text
        variant="labelLarge"
        maxFontSizeMultiplier={1.15}
        style={isChosen && { color: colors.onPrimaryContainer }}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** `choices` are `[value, label]`. Paper's SegmentedButtons copy the whole theme at each press. */
export default function Segments({ choices, chosen, onChoose, style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { borderColor: colors.outline }, style]}>
      {choices.map(([value, label], index) => (
        <Segment
          key={value}
          value={value}
          label={label}
          isFirst={index === 0}
          isChosen={value === chosen}
          onChoose={onChoose}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: 2 * CORNER,
    overflow: 'hidden',
  },
  segment: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divided: { borderLeftWidth: 1 },
});
