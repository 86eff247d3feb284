import { pagePaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share2 from 'lucide-react-native/icons/share-2';
import { openLink } from '@/platform/links';
import { serverUrl } from '@/platform/server-url';
import { shareText } from '@/platform/share-text';
import { Button, type ButtonProps } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';

const withLink = (message: string, path: string) => `${message} ${serverUrl}${path}`;

/** Sends one of the shop's own pages, with a line before it. */
export function ShareButtons({
  message,
  path,
  variant = 'secondary',
}: { message: string; path: string } & Pick<ButtonProps, 'variant'>) {
  const text = withLink(message, path);
  return (
    <Row gap="sm">
      <Button
        grow
        variant={variant}
        icon={MessageCircle}
        label={t('platform.whatsApp')}
        onPress={() => openLink(`https://wa.me/?text=${encodeURIComponent(text)}`)}
      />
      <IconButton icon={Share2} label={t('platform.share')} onPress={() => void shareText(text)} />
    </Row>
  );
}

export function ShareSaree({ saree }: { saree: { id: string; name: string } }) {
  return (
    <IconButton
      icon={Share2}
      label={t('platform.share')}
      onPress={() => void shareText(withLink(saree.name, pagePaths.saree(saree.id)))}
    />
  );
}
