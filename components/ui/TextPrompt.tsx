import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useTypedValue } from '@/lib/hooks/use-typed-value';

import { Dialog } from './Dialog';
import { Field } from './Field';

type Props<Value> = {
  title: string;
  message?: string;
  field: Omit<ComponentProps<typeof Field>, 'value' | 'help'>;
  initial?: string;
  /** Turns the text into a value; its first issue's message is shown under the field. */
  schema: z.ZodType<Value, string>;
  /** Says what was understood, as the user types. */
  echo?: (value: Value) => string;
  onSubmit: (value: Value) => void;
  onCancel: () => void;
  children?: ReactNode;
};

/** A dialog that asks for one typed value. */
export function TextPrompt<Value>(props: Props<Value>): ReactElement {
  const { field, initial = '', schema, echo, onSubmit, children, ...dialog } = props;
  const { t } = useTranslation();
  const { input, submit } = useTypedValue(schema, initial, onSubmit);
  const understood = schema.safeParse(input.value);
  return (
    <Dialog {...dialog} confirmLabel={t('common.save')} onConfirm={submit}>
      <Field
        autoFocus
        selectTextOnFocus
        {...field}
        {...input}
        help={understood.success ? echo?.(understood.data) : undefined}
      />
      {children}
    </Dialog>
  );
}
