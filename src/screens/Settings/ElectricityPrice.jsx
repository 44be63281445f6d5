import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import StackPage from '@/components/layout/StackPage';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { useSettings } from '@/hooks/storage/useOverview';
import { priceSchema } from '@/utils/schemas';

export default function ElectricityPrice({ navigation }) {
  const { defaultKwhPrice } = useSettings();
  const { setDefaultPrice } = useCostEdits();
  const close = () => navigation.goBack();
  const form = useSchemaForm({
    schema: priceSchema,
    defaultValues: { usdPerKwh: String(defaultKwhPrice) },
    save: ({ usdPerKwh }) => setDefaultPrice(usdPerKwh).then(close),
  });
  return (
    <StackPage title="Electricity price">
      <Panel>
        <FormField
          form={form}
          name="usdPerKwh"
          label="Dollars per kWh"
          hint="A session with no cost is estimated as energy added × this price."
          keyboardType="decimal-pad"
        />
        <FormButtons form={form} onCancel={close} />
      </Panel>
      <Caption variant="bodyMedium">
        To match your utility bill, open a home session under Charges and set a
        home rate. That counts charging losses too.
      </Caption>
    </StackPage>
  );
}
