import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import useAutoFocus from '@/hooks/common/useAutoFocus';
import { useReturnKey } from '@/hooks/common/useFieldOrder';
import { useRevealOnSubmit } from '@/hooks/common/useRefusals';
import Caption from './Caption';
import FailureText from './FailureText';

export default function FormField({
  form,
  name,
  label,
  hint,
  autoFocus,
  ...props
}) {
  const { field, fieldState, formState } = useController({
    control: form.control,
    name,
  });
  const input = useRef(null);
  const returnKey = useReturnKey(form, input);
  useAutoFocus(input, autoFocus);
  useRevealOnSubmit(formState.submitCount);
  return (
    <View style={styles.field}>
      <TextInput
        ref={input}
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        error={Boolean(fieldState.error)}
        autoCorrect={false}
        {...returnKey}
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
