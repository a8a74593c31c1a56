import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

type TypedValue = {
  /** Props for a Field. */
  input: { value: string; error?: string; onChangeText: (text: string) => void; onSubmitEditing: () => void };
  /** The text is no longer `initial`. */
  edited: boolean;
  submit: () => void;
};

/** A form of one text field, which starts again whenever `initial` changes. */
export function useTypedValue<Value>(
  schema: z.ZodType<Value, string>,
  initial: string,
  onSubmit: (value: Value) => void,
): TypedValue {
  const form = useForm<{ text: string }, unknown, { text: Value }>({
    values: { text: initial },
    resolver: zodResolver(z.object({ text: schema })),
  });
  const { field, fieldState } = useController({ name: 'text', control: form.control });
  const submit = (): void => void form.handleSubmit(({ text }) => onSubmit(text))();
  return {
    input: {
      value: field.value,
      error: fieldState.error?.message,
      onChangeText: field.onChange,
      onSubmitEditing: submit,
    },
    edited: field.value !== initial,
    submit,
  };
}
