import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import StackPage from '@/components/layout/StackPage';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { useSettings } from '@/hooks/storage/useOverview';
import { priceSchema } from '@/utils/input/schemas';

const PRICES = {
  default: {
    title: 'Electricity price',
    setting: 'defaultKwhPrice',
    edit: 'setDefaultPrice',
    hint: 'A session with no cost is estimated as energy added × this price.',
    advice:
      'To match your utility bill, set a rate under Places. That counts charging losses too.',
  },
  fast: {
    title: 'Fast-charging price',
    setting: 'fastKwhPrice',
    edit: 'setFastPrice',
    hint: 'A fast session with no cost is estimated as energy added × this price.',
    advice: 'Sessions that Tessie has a bill for keep it.',
  },
};

export default function ElectricityPrice({ navigation, route }) {
  const { price } = route.params;
  const { title, setting, edit, hint, advice } = PRICES[price];
  const settings = useSettings();
  const stored = settings[setting];
  const setPrice = useCostEdits()[edit];
  const close = () => navigation.goBack();
  const form = useSchemaForm({
    schema: priceSchema,
    defaultValues: { usdPerKwh: String(stored ?? '') },
    save: ({ usdPerKwh }) => setPrice(usdPerKwh).then(close),
  });
  return (
    <StackPage title={title}>
      <Panel>
        <FormField
          form={form}
          name="usdPerKwh"
          label="Dollars per kWh"
          hint={hint}
          keyboardType="decimal-pad"
        />
        <FormButtons form={form} onCancel={close} />
      </Panel>
      <Caption variant="bodyMedium">{advice}</Caption>
      {stored !== null && (
        <ActionButton
          mode="text"
          onPress={() => form.perform(() => setPrice(null).then(close))}
        >
          {price === 'fast' && settings.defaultKwhPrice !== null
            ? 'Use the default price instead'
            : 'Use Automatic instead'}
        </ActionButton>
      )}
    </StackPage>
  );
}
