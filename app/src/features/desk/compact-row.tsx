import type { ReactNode } from 'react';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

interface CompactRowProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A table's row where columns do not fit. */
export function CompactRow({ title, detail, leading, trailing }: CompactRowProps) {
  return (
    <Row>
      {leading}
      <Stack gap="none" grow>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Row>
  );
}
