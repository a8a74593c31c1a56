import { useRef, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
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
  echo?: (value: Value) => string | undefined;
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
  const { autoFocus = true, ...shown } = field;
  const inputRef = useRef<TextInput>(null);
  // Android may not raise the keyboard for a field that takes the focus before its modal is shown.
  const focus = (): void => inputRef.current?.focus();
  return (
    <Dialog {...dialog} confirmLabel={t('common.save')} onConfirm={submit} onShow={autoFocus ? focus : undefined}>
      <Field
        ref={inputRef}
        selectTextOnFocus
        {...shown}
        {...input}
        help={understood.success ? echo?.(understood.data) : undefined}
      />
      {children}
    </Dialog>
  );
}
