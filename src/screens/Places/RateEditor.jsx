import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import Notice from '@/components/common/Notice';
import WhenRead from '@/components/common/WhenRead';
import Shortfalls from '@/components/totals/Shortfalls';
import { ALL_MONTHS, MAX_RATE_WINDOWS } from '@/config/constants';
import { GAP } from '@/config/theme';
import { useCostEdits } from '@/hooks/charges/useCharges';
import { usePlace, useRateEffect } from '@/hooks/charges/usePlaces';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { rateTitle } from '@/utils/wording/rates';
import { asTyped, rateSchema } from '@/utils/input/rateSchema';
import { describeEffect, describeReplacedBills } from './effectWording';
import FirstDayField from './FirstDayField';
import RateList from './RateList';
import WindowFields from './WindowFields';

const NEW_WINDOW = {
  usdPerKwh: '',
  fromMinute: '',
  toMinute: '',
  days: 'all',
  months: ALL_MONTHS,
};

// A new price leaves the past alone, and most often keeps the plan's hours.
const nextRateAt = ({ rates, today }) =>
  rates.length === 0
    ? { firstDay: null }
    : { firstDay: today, windows: rates.at(-1).windows };

function Effect({ read: { data, error }, replaced }) {
  if (!data) {
    return <FailureText>{error}</FailureText>;
  }
  const cautions = [
    replaced && `It takes the place of ${rateTitle(replaced)}.`,
    describeReplacedBills(data),
  ];
  return (
    <View testID="total: Effect">
      <Notice
        icon="calculator-variant-outline"
        detail={cautions.filter(Boolean).join(' ')}
      >
        {describeEffect(data)}
      </Notice>
      <Shortfalls of={data} />
    </View>
  );
}

function RateForm({ place, draft = nextRateAt(place), onDone }) {
  const { saveRate } = useCostEdits();
  const form = useSchemaForm({
    schema: rateSchema,
    defaultValues: asTyped(draft),
    save: rate => saveRate(place.id, rate).then(onDone),
  });
  const windows = useFieldArray({ control: form.control, name: 'windows' });
  const [wantsFirstDay, setWantsFirstDay] = useState(place.rates.length > 0);
  const typed = useWatch({ control: form.control });
  const rate = rateSchema.isValidSync(typed) ? rateSchema.cast(typed) : null;
  const effect = useRateEffect(place.id, rate);
  const replaced = place.rates.find(other => other.firstDay === typed.firstDay);
  // A rate is saved only once its effect is on show.
  const isUnseen = rate !== null && !effect.isCurrent;
  const guarded = { ...form, submit: () => isUnseen || form.submit() };

  return (
    <>
      {place.rates.length > 0 && (
        <>
          <RateList
            place={place}
            onEdit={edited => form.reset(asTyped(edited))}
          />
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
            form.reset(asTyped({ usdPerKwh: 0, firstDay: typed.firstDay }))
          }
        >
          Free
        </ActionButton>
      </View>
      <Caption>
        {windows.fields.length > 0
          ? 'The price outside the windows below.'
          : 'For all your vehicles here, on energy from the wall where Tessie knows it.'}
      </Caption>
      {wantsFirstDay && <FirstDayField form={form} today={place.today} />}
      {windows.fields.map(({ id }, index) => (
        <WindowFields
          key={id}
          form={guarded}
          index={index}
          onRemove={() => windows.remove(index)}
        />
      ))}
      {windows.fields.length > 1 && (
        <Caption>Where windows overlap, the later one wins.</Caption>
      )}
      <View style={styles.more}>
        {windows.fields.length < MAX_RATE_WINDOWS && (
          <ActionButton
            mode="text"
            compact
            onPress={() => windows.append(NEW_WINDOW)}
          >
            Add a time window
          </ActionButton>
        )}
        {!wantsFirstDay && (
          <ActionButton
            mode="text"
            compact
            onPress={() => setWantsFirstDay(true)}
          >
            Set a first day
          </ActionButton>
        )}
      </View>
      <Effect read={effect} replaced={replaced} />
      <FormButtons
        form={guarded}
        submitLabel={replaced ? 'Replace rate' : 'Save rate'}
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
