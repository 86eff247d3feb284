import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Detail } from './detail';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { space, type Space } from './tokens';

interface SectionProps {
  title: string;
  detail?: string;
  action?: ButtonProps;
  gap?: Space;
  children?: ReactNode;
}

export function Section({ title, detail, action, gap, children }: SectionProps) {
  const heading = (
    <Text variant="heading" level={2}>
      {title}
    </Text>
  );
  return (
    <Stack>
      <Stack gap="xxs">
        {action ? (
          <Row justify="space-between" wrap>
            {heading}
            <Button variant="quiet" style={styles.action} {...action} />
          </Row>
        ) : (
          heading
        )}
        <Detail>{detail}</Detail>
      </Stack>
      <Stack gap={gap}>{children}</Stack>
    </Stack>
  );
}

// The button keeps its full target without pushing the heading off the page's rhythm.
const styles = StyleSheet.create({ action: { marginVertical: -10, marginHorizontal: -space.sm } });
