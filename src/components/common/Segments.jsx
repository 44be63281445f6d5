import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

/** `choices` maps each value to its label. */
export default function Segments({ choices, value, onChange, style }) {
  const buttons = Object.entries(choices).map(([choice, label]) => ({
    value: choice,
    label,
    accessibilityLabel: label,
    labelStyle: styles.label,
    labelMaxFontSizeMultiplier: 1.3,
  }));
  return (
    <SegmentedButtons
      value={value}
      onValueChange={onChange}
      buttons={buttons}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  // Brings a segment up to a 44 pt target.
  label: { paddingVertical: 3 },
});
