import { useId } from 'react';
import { FieldMessage } from './field-message';
import { InputBox, type InputBoxProps } from './input-box';
import { Stack } from './stack';
import { Text } from './text';

export interface FieldProps extends Omit<InputBoxProps, 'invalid' | 'leading'> {
  label: string;
  hint?: string;
  error?: string;
  /** Fixed text before the value, such as "+91" or "₹". */
  prefix?: string;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
}

export function Field({ label, hint, error, prefix, grow, ...input }: FieldProps) {
  const messageId = useId();
  const message = error || hint;
  return (
    <Stack gap="xs" grow={grow}>
      <Text variant="label">{label}</Text>
      <InputBox
        aria-label={label}
        aria-describedby={message ? messageId : undefined}
        accessibilityHint={message}
        invalid={Boolean(error)}
        leading={prefix ? <Text tone="muted">{prefix}</Text> : undefined}
        {...input}
      />
      <FieldMessage id={messageId} hint={hint} error={error} />
    </Stack>
  );
}
