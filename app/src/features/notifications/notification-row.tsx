import type { Notification } from '@home-saree/domain/contract';
import { indiaDate, type Instant } from '@home-saree/domain/rules/india-time';
import { formatMoment, formatTime, t } from '@home-saree/domain/text';
import Luggage from 'lucide-react-native/icons/luggage';
import Package from 'lucide-react-native/icons/package';
import Tag from 'lucide-react-native/icons/tag';
import { View } from 'react-native';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

const icons = { booking: Luggage, order: Package, offer: Tag };

interface NotificationRowProps {
  notification: Notification;
  now: Instant;
  onPress: () => void;
}

export function NotificationRow({
  notification: { kind, title, body, at, read },
  now,
  onPress,
}: NotificationRowProps) {
  const styles = useStyles();
  const today = indiaDate(at) === indiaDate(now);
  return (
    <Pressable onPress={onPress} style={styles.row}>
      <View style={styles.icon}>
        <Icon icon={icons[kind]} tone={read ? 'muted' : 'primary'} />
      </View>
      <Stack gap="xxs" grow>
        <Row align="flex-start" justify="space-between">
          <Text variant={read ? 'body' : 'strong'}>{title}</Text>
          {!read && <Badge label={t('notifications.unread')} tone="primary" />}
        </Row>
        <Text variant="small" tone={read ? 'muted' : 'text'}>
          {body}
        </Text>
        <Text variant="caption" tone="muted">
          {today ? t('notifications.today', { time: formatTime(at) }) : formatMoment(at)}
        </Text>
      </Stack>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.lg,
    borderTopWidth: 1,
    borderColor: colours.line,
    outlineOffset: -2,
  },
  icon: { paddingTop: space.xxs },
}));
