import { t } from '@home-saree/domain/text';
import Bell from 'lucide-react-native/icons/bell';
import { IconButton } from '@/ui/icon-button';
import { useUnreadCount } from './use-unread-count';

export function NotificationsButton() {
  return (
    <IconButton icon={Bell} label={t('notifications.title')} href="/notifications" count={useUnreadCount()} />
  );
}
