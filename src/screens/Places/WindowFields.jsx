import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import FormField from '@/components/common/FormField';
import Heading from '@/components/common/Heading';
import IconAction from '@/components/common/IconAction';
import { ALL_MONTHS, WINDOW_DAYS } from '@/config/constants';
import { GAP } from '@/config/theme';
import { hoursOf, MONTH_NAMES } from '@/utils/wording/rates';
import { readTypedTime } from '@/utils/input/typedTime';
import Toggles from './Toggles';

const MONTHS = ALL_MONTHS.map(month => [month, MONTH_NAMES[month - 1]]);

function Months({ form, name }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const [isOpen, setOpen] = useState(field.value.length < ALL_MONTHS.length);
  const isOn = month => field.value.includes(month);

  function show(months) {
    field.onChange(months);
    setOpen(!isOpen);
  }

  return isOpen ? (
    <>
      <Toggles
        role="checkbox"
        choices={MONTHS}
        isOn={isOn}
        onPress={pressed =>
          field.onChange(
            ALL_MONTHS.filter(month => isOn(month) !== (month === pressed)),
          )
        }
      />
      <FailureText>{fieldState.error?.message}</FailureText>
      <ActionButton mode="text" onPress={() => show(ALL_MONTHS)}>
        All year
      </ActionButton>
    </>
  ) : (
    <ActionButton mode="text" onPress={() => show([])}>
      Only in some months
    </ActionButton>
  );
}

/** The hours as they were understood, since 11:00 is in the morning. */
function UnderstoodHours({ form, name }) {
  const [fromMinute, toMinute] = useWatch({
    control: form.control,
    name: [`${name}.fromMinute`, `${name}.toMinute`],
  }).map(typed => readTypedTime(typed ?? '').minute);
  return (
    <Caption>
      {fromMinute === undefined || toMinute === undefined
        ? 'Type times such as 11pm or 23:00.'
        : `That is ${hoursOf({ fromMinute, toMinute })}, by the clock at this place.`}
    </Caption>
  );
}

export default function WindowFields({ form, index, onRemove }) {
  const name = `windows.${index}`;
  const title = `Window ${index + 1}`;
  const days = useController({
    control: form.control,
    name: `${name}.days`,
  }).field;
  const field = (key, label, props) => (
    <FormField
      form={form}
      name={`${name}.${key}`}
      label={label}
      accessibilityLabel={`${title}, ${label}`}
      autoCapitalize="none"
      {...props}
    />
  );
  return (
    <>
      <Divider />
      <View style={styles.title}>
        <Heading variant="titleSmall">{title}</Heading>
        <IconAction
          icon="close"
          label={`Remove window ${index + 1}`}
          onPress={onRemove}
        />
      </View>
      {field('usdPerKwh', 'Dollars per kWh', { keyboardType: 'decimal-pad' })}
      <View style={styles.hours}>
        <View style={styles.half}>{field('fromMinute', 'From')}</View>
        <View style={styles.half}>{field('toMinute', 'To')}</View>
      </View>
      <UnderstoodHours form={form} name={name} />
      <Toggles
        role="radio"
        choices={Object.entries(WINDOW_DAYS)}
        isOn={value => value === days.value}
        onPress={days.onChange}
      />
      <Months form={form} name={`${name}.months`} />
    </>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -8,
  },
  hours: { flexDirection: 'row', gap: GAP },
  half: { flex: 1 },
});
