import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import Sheet from '@/components/layout/Sheet';
import { useCostEdits } from '@/hooks/charges/useCharges';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import { placeNameSchema } from '@/utils/input/schemas';

export default function NameSheet({ place, onClose }) {
  const { rename } = useCostEdits();
  const form = useSchemaForm({
    schema: placeNameSchema,
    defaultValues: { name: place.ownName ?? '' },
    save: ({ name }) => rename(place.id, name || null).then(onClose),
  });
  return (
    <Sheet hasForm title="Name this place" onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label="Name"
        hint="Leave it empty to use Tessie’s label, or the town."
        autoFocus
      />
      <FormButtons form={form} onCancel={onClose} />
    </Sheet>
  );
}
