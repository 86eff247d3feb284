import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { space } from './tokens';

interface EmptyStateProps {
  icon?: IconComponent;
  /** A drawing in place of the icon. */
  picture?: ReactNode;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, picture, title, message, action }: EmptyStateProps) {
  return (
    <Stack gap="lg" align="center" justify="center" style={styles.frame}>
      {picture ?? (icon && <Icon icon={icon} size={48} tone="gold" />)}
      <Stack gap="xs" style={styles.words}>
        <Text variant="heading" level={2} align="center">
          {title}
        </Text>
        {message ? (
          <Text tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingVertical: space.xxxl, paddingHorizontal: space.lg },
  words: { width: '100%', maxWidth: 380 },
});
