import { StyleSheet } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';
import { PERIODS } from '@/config/constants';
import { usePeriodChoice } from '@/hooks/view/useView';

export default function PeriodSwitch() {
  const { period, choosePeriod } = usePeriodChoice();
  const buttons = Object.entries(PERIODS).map(([value, { label }]) => ({
    value,
    label,
    accessibilityLabel: label,
    labelStyle: styles.label,
    labelMaxFontSizeMultiplier: 1.15,
  }));
  return (
    <SegmentedButtons
      value={period}
      onValueChange={choosePeriod}
      buttons={buttons}
    />
  );
}

const styles = StyleSheet.create({
  // Brings a segment up to a 44 pt target.
  label: { paddingVertical: 3 },
});
