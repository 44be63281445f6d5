import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import Notice from '@/components/common/Notice';
import RadioGroup from '@/components/common/RadioGroup';
import { dayOf } from '@/engine/calendar';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { counted, date, dollars } from '@/utils/format';
import { priceSchema } from '@/utils/schemas';

/** Two steps: a rate is saved only after its effect has been shown for those very terms. */
export default function RateForm({ session, onDone }) {
  const { previewRate, saveRate } = useCostEdits();
  const [firstDay, setFirstDay] = useState(null);
  const [lastPreview, setLastPreview] = useState(null);
  const form = useSchemaForm({
    schema: priceSchema,
    defaultValues: { usdPerKwh: '' },
    save,
  });
  const typed = useWatch({ control: form.control, name: 'usdPerKwh' });
  const preview =
    lastPreview?.typed === typed && lastPreview.firstDay === firstDay
      ? lastPreview
      : null;
  const sessionDay = dayOf(session.startedAt);

  async function save({ usdPerKwh }) {
    if (preview) {
      await saveRate(session, { usdPerKwh, firstDay });
      onDone();
    } else {
      setLastPreview({
        ...(await previewRate(session, { usdPerKwh, firstDay })),
        typed,
        firstDay,
      });
    }
  }

  return (
    <>
      <FormField
        form={form}
        name="usdPerKwh"
        label="Dollars per kWh"
        hint="It applies to energy from the wall, so it includes charging losses, as your utility bill does."
        keyboardType="decimal-pad"
        autoFocus
      />
      <RadioGroup
        label="Sessions to price"
        choices={{
          all: 'All sessions at this place',
          [sessionDay]: `From ${date(sessionDay)} on`,
        }}
        value={firstDay ?? 'all'}
        onChange={choice => setFirstDay(choice === 'all' ? null : choice)}
      />
      {preview && (
        <Notice
          icon="calculator-variant-outline"
          detail="This covers all your vehicles. Overrides, Supercharger bills and later rates stay as they are."
        >
          Reprices {counted(preview.sessions, 'session')}:{' '}
          {dollars(preview.beforeCents)} before, {dollars(preview.afterCents)}{' '}
          after.
        </Notice>
      )}
      <FormButtons
        form={form}
        submitLabel={preview ? 'Save rate' : 'Preview'}
        onCancel={onDone}
      />
    </>
  );
}
