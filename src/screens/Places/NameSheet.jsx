import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import Sheet from '@/components/layout/Sheet';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { placeNameSchema } from '@/utils/input/schemas';
import { plainText } from '@/utils/input/typedText';
import EditEffect from './EditEffect';

export default function NameSheet({ place, onClose }) {
  const { previewName, rename } = useCostEdits();
  const [effect, setEffect] = useState(null);
  const form = useSchemaForm({
    schema: placeNameSchema,
    defaultValues: { name: place.ownName ?? '' },
    async save({ name }) {
      // Places are joined only once the effect has been shown.
      const unseen =
        effect?.name !== name && (await previewName(place.id, name || null));
      if (unseen.joins) {
        setEffect({ ...unseen, name });
      } else {
        await rename(place.id, name || null);
        onClose();
      }
    },
  });
  const typed = plainText(useWatch({ control: form.control, name: 'name' }));
  const joins = effect?.name === typed && effect.joins;
  return (
    <Sheet hasForm title="Name this place" onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label="Name"
        hint="Leave it empty to use Tessie’s label, or the town."
        autoFocus
      />

      {joins && (
        <EditEffect
          effect={effect}
          cautions={[
            `This becomes one place with ${joins.name}${joins.losesRates ? ', whose rates replace those here' : ''}.`,
          ]}
        />
      )}
      <FormButtons
        form={form}
        submitLabel={joins ? 'Join places' : 'Save'}
        onCancel={onClose}
      />
    </Sheet>
  );
}
