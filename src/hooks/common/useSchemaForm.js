import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import useAction from './useAction';
import { useFieldOrder } from './useFieldOrder';

/** A form whose `save` gets the schema's values. A refusal or a failure keeps what was typed. */
export default function useSchemaForm({
  schema,
  defaultValues,
  context,
  save,
}) {
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues,
    context,
  });
  const action = useAction();
  const fieldOrder = useFieldOrder();
  const submit = form.handleSubmit(values =>
    action.perform(() => save(values, form)),
  );
  return {
    ...form,
    ...action,
    fieldOrder,
    submit: () => action.busy || submit(),
  };
}
