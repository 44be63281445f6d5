import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { dollars } from '@/utils/wording/format';
import { overrideSchema } from '@/utils/input/schemas';

export default function OverrideForm({ session, onDone, labels }) {
  const { setOverride } = useCostEdits();
  const form = useSchemaForm({
    schema: overrideSchema,
    defaultValues: {
      usd:
        session.overrideCents === null
          ? ''
          : (session.overrideCents / 100).toFixed(2),
    },
    save: ({ usd }) => setOverride(session, usd).then(onDone),
  });
  return (
    <>
      <FormField
        form={form}
        name="usd"
        label="Cost in dollars"
        hint={`It is ${dollars(session.costCents)} now. A sync never changes what you type. Use 0 for free charging.`}
        keyboardType="decimal-pad"
        autoFocus
      />
      <FormButtons
        form={form}
        onCancel={() => form.perform(onDone)}
        {...labels}
      />
    </>
  );
}
