import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { TOUCH_TARGET } from '@/config/theme';
import singleTap from './singleTap';

// Only a button's own `onPress` is handed the touch, which tells a double tap.
const handledByEachButton = () => {};

/** `choices` are `[value, label]`. */
export default function Segments({ choices, chosen, onChoose, style }) {
  const buttons = choices.map(([value, label]) => ({
    value,
    label,
    accessibilityLabel: label,
    labelMaxFontSizeMultiplier: 1.15,
    labelStyle: styles.label,
    // A longer label gets more room, so that all fit beside two buttons at 320 pt.
    style: [styles.segment, { flex: Math.sqrt(label.length) }],
    onPress: singleTap(() => onChoose(value)),
  }));
  return (
    <SegmentedButtons
      value={chosen}
      buttons={buttons}
      onValueChange={handledByEachButton}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  segment: { minWidth: TOUCH_TARGET },
  // The padding brings a segment up to a 44 pt target.
  label: { paddingVertical: 3, marginHorizontal: -12, maxWidth: 200 },
});
