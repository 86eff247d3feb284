import { Text } from './text';

/** The quiet line beneath a title. With no words it draws nothing. */
export function Detail({ children }: { children?: string | null }) {
  return children ? (
    <Text variant="small" tone="muted">
      {children}
    </Text>
  ) : null;
}
