import { t } from '@home-saree/domain/text';
import { Detail } from './detail';
import { Row } from './row';
import { Stack } from './stack';
import { SuitcaseDrawing } from './suitcase-drawing';
import { Text } from './text';

interface SuitcaseMeterProps {
  /** One for each saree inside. */
  colours: readonly (string | null | undefined)[];
  capacity: number;
  /** Words under the count, such as "sarees in your suitcase". */
  caption?: string;
  size?: 'small' | 'regular';
}

export function SuitcaseMeter({ colours, capacity, caption, size = 'regular' }: SuitcaseMeterProps) {
  const small = size === 'small';
  return (
    <Row gap={small ? 'md' : 'lg'} style={{ flexShrink: 1 }}>
      <SuitcaseDrawing colours={colours} capacity={capacity} width={small ? 56 : 120} />
      <Stack gap="none" aria-live="polite" accessible style={{ flexShrink: 1 }}>
        <Text variant={small ? 'strong' : 'figure'}>
          {t('ui.suitcaseFill', { filled: colours.length, capacity })}
        </Text>
        <Detail>{caption}</Detail>
      </Stack>
    </Row>
  );
}
