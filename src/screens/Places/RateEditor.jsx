import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import WhenRead from '@/components/common/WhenRead';
import { ALL_MONTHS, MAX_RATE_WINDOWS } from '@/config/constants';
import { GAP } from '@/config/theme';
import { useCostEdits } from '@/hooks/charges/useCharges';
import { usePlace, useRateEffect } from '@/hooks/charges/usePlaces';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { describeLowRate, rateTitle, zoneTitle } from '@/utils/wording/rates';
import { asTyped, rateSchema } from '@/utils/input/rateSchema';
import EditEffect from './EditEffect';
import FirstDayField from './FirstDayField';
import RateList from './RateList';
import Toggles from './Toggles';
import WindowFields from './WindowFields';

const NEW_WINDOW = {
  usdPerKwh: '',
  fromMinute: '',
  toMinute: '',
  days: 'all',
  months: ALL_MONTHS,
};

// A new price leaves the past alone, and most often keeps the rest of the plan.
const nextRateAt = ({ rates, today }) =>
  rates.length === 0
    ? { firstDay: null }
    : { ...rates.at(-1), usdPerKwh: '', firstDay: today };

function RateForm({ place, draft = nextRateAt(place), onDone }) {
  const { saveRate } = useCostEdits();
  const [edited, setEdited] = useState(
    place.rates.find(other => JSON.stringify(other) === JSON.stringify(draft)),
  );
  const [zone, setZone] = useState(place.zone);
  const terms = { replaces: edited, zone };
  const form = useSchemaForm({
    schema: rateSchema,
    defaultValues: asTyped(draft),
    save: rate => saveRate(place.id, rate, terms).then(onDone),
  });
  const windows = useFieldArray({ control: form.control, name: 'windows' });
  const [wants, setWants] = useState({ firstDay: place.rates.length > 0 });
  const typed = useWatch({ control: form.control });
  const rate = rateSchema.isValidSync(typed) ? rateSchema.cast(typed) : null;
  const effect = useRateEffect(place.id, rate && [rate, terms]);
  const replaced = place.rates.filter(
    ({ firstDay }) =>
      firstDay === typed.firstDay || firstDay === edited?.firstDay,
  );
  // A rate is saved only once its effect is on show.
  const guarded = { ...form, submit: () => effect.isCurrent && form.submit() };
  const hasMonthly =
    wants.monthly || Boolean(form.formState.defaultValues.usdPerMonth);
  const isFull = windows.fields.length === MAX_RATE_WINDOWS;
  const extras = {
    'Add a time window': !isFull && (() => windows.append(NEW_WINDOW)),
    'Add a monthly fee':
      !hasMonthly && (() => setWants({ ...wants, monthly: true })),
    'Set a first day':
      !wants.firstDay && (() => setWants({ ...wants, firstDay: true })),
  };

  function edit(chosen) {
    setEdited(chosen);
    form.reset(asTyped(chosen));
  }

  return (
    <>
      {place.rates.length > 0 && (
        <>
          <RateList place={place} onEdit={edit} />
          <Divider />
        </>
      )}
      <View style={styles.price}>
        <View style={styles.field}>
          <FormField
            form={guarded}
            name="usdPerKwh"
            label="Dollars per kWh"
            keyboardType="decimal-pad"
          />
        </View>
        <ActionButton
          mode="contained-tonal"
          compact
          style={styles.free}
          onPress={() =>
            form.setValue('usdPerKwh', '0', { shouldValidate: true })
          }
        >
          Free
        </ActionButton>
      </View>
      <Caption>
        All that one more kWh costs
        {windows.fields.length > 0 && ' outside the windows'}: with delivery,
        fuel and taxes, at your top tier.
      </Caption>
      {hasMonthly && (
        <FormField
          form={guarded}
          name="usdPerMonth"
          label="Dollars per month"
          hint="A charging plan’s fee, or a credit such as -10."
          keyboardType="numbers-and-punctuation"
        />
      )}
      {wants.firstDay && <FirstDayField form={form} today={place.today} />}
      {windows.fields.map(({ id }, index) => (
        <WindowFields
          key={id}
          form={guarded}
          index={index}
          onRemove={() => windows.remove(index)}
        />
      ))}
      {windows.fields.length > 1 && (
        <Caption>
          Where windows overlap, the later one wins.
          {isFull && ` A rate has up to ${MAX_RATE_WINDOWS} windows.`}
        </Caption>
      )}
      {place.zones.length > 1 && (
        <Toggles
          role="radio"
          choices={place.zones.map(name => [
            name,
            zoneTitle(name, place.today),
          ])}
          isOn={name => name === zone}
          onPress={setZone}
        />
      )}
      <View style={styles.more}>
        {Object.entries(extras).map(
          ([label, onPress]) =>
            onPress && (
              <ActionButton key={label} mode="text" compact onPress={onPress}>
                {label}
              </ActionButton>
            ),
        )}
      </View>
      <FailureText>{effect.error}</FailureText>
      {effect.data && (
        <EditEffect
          effect={effect.data}
          cautions={[
            replaced.length > 0 &&
              `It takes the place of ${replaced.map(rateTitle).join(' and ')}.`,
            rate && describeLowRate(rate, effect.data),
          ]}
        />
      )}
      <FormButtons
        form={guarded}
        submitLabel={replaced.length > 0 ? 'Replace rate' : 'Save rate'}
        onCancel={onDone}
      />
    </>
  );
}

/** The one rate editor, for inside a Sheet. `draft` is a Rate, or part of one, to start from. */
export default function RateEditor({ placeId, ...props }) {
  return (
    <WhenRead read={usePlace(placeId)}>
      {place =>
        place ? (
          <RateForm place={place} {...props} />
        ) : (
          <Caption variant="bodyMedium">
            No session that counts is at this place any more.
          </Caption>
        )
      }
    </WhenRead>
  );
}

const styles = StyleSheet.create({
  price: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  field: { flex: 1 },
  free: { marginTop: 8 },
  more: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
