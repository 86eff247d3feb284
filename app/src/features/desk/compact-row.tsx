import type { ReactNode } from 'react';
import { Detail } from '@/ui/detail';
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
        <Detail>{detail}</Detail>
      </Stack>
      {trailing}
    </Row>
  );
}
