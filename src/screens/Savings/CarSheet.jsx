import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useController } from 'react-hook-form';
import ActionButton from '@/components/common/ActionButton';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FormButtons from '@/components/common/FormButtons';
import FormField from '@/components/common/FormField';
import RadioGroup from '@/components/common/RadioGroup';
import Sheet from '@/components/layout/Sheet';
import { CAR_CATEGORIES } from '@/config/constants';
import useSchemaForm from '@/hooks/common/useSchemaForm';
import useComparisonEdits from '@/hooks/savings/useComparisonEdits';
import { carSchema } from '@/utils/input/schemas';

export default function CarSheet({ slot, car, onClose }) {
  const { colors } = useTheme();
  const { saveCar, deleteCar } = useComparisonEdits();
  const [isAsking, setIsAsking] = useState(false);
  const form = useSchemaForm({
    schema: carSchema,
    defaultValues: {
      category: car?.category ?? 'midsize',
      label: car?.label ?? '',
      mpg: String(car?.mpg ?? ''),
    },
    save: values => saveCar({ ...values, slot }).then(onClose),
  });
  const category = useController({
    control: form.control,
    name: 'category',
  }).field;
  return (
    <Sheet hasForm title={car ? 'Edit car' : 'New car'} onClose={onClose}>
      {/* First, since Return in the last field saves. */}
      <RadioGroup
        label="Category"
        choices={CAR_CATEGORIES}
        value={category.value}
        onChange={category.onChange}
      />
      <FormField form={form} name="label" label="Label" />
      <FormField
        form={form}
        name="mpg"
        label="MPG"
        keyboardType="decimal-pad"
      />
      <FormButtons form={form} onCancel={onClose} />
      {car && (
        <ActionButton
          mode="text"
          textColor={colors.error}
          onPress={() => setIsAsking(true)}
        >
          Delete car
        </ActionButton>
      )}
      {car && isAsking && (
        <ConfirmDialog
          title={`Delete ${car.label}?`}
          confirmLabel="Delete"
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            form.perform(() => deleteCar(slot).then(onClose));
          }}
        >
          It leaves the comparison. Your driving and charging stay as they are.
        </ConfirmDialog>
      )}
    </Sheet>
  );
}
