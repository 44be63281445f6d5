import { View } from 'react-native';
import ChoiceRow from './ChoiceRow';

/** `choices` maps each value to its label. */
export default function RadioGroup({ label, choices, value, onChange }) {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label}>
      {Object.entries(choices).map(([choice, title]) => (
        <ChoiceRow
          key={choice}
          title={title}
          checked={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}
