import { Text } from './text';

/** The line under a field: its error if it has one, else its hint. */
export function FieldMessage({ id, hint, error }: { id?: string; hint?: string; error?: string }) {
  if (error) {
    return (
      <Text key="error" id={id} role="alert" aria-live="assertive" variant="small" tone="danger">
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text id={id} variant="small" tone="muted">
      {hint}
    </Text>
  ) : null;
}
