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
}

export function SuitcaseMeter({ colours, capacity, caption }: SuitcaseMeterProps) {
  return (
    <Row gap="lg" style={{ flexShrink: 1 }}>
      <SuitcaseDrawing colours={colours} capacity={capacity} width={120} />
      <Stack gap="none" aria-live="polite" accessible style={{ flexShrink: 1 }}>
        <Text variant="figure">{t('ui.suitcaseFill', { filled: colours.length, capacity })}</Text>
        <Detail>{caption}</Detail>
      </Stack>
    </Row>
  );
}
