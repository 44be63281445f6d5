import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import Caption from './Caption';
import FailureText from './FailureText';

export default function FormField({ form, name, label, hint, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={form.submit}
        error={Boolean(fieldState.error)}
        autoCorrect={false}
        {...props}
      />
      <FailureText>{fieldState.error?.message}</FailureText>
      {hint && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
