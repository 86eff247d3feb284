import { t } from '@home-saree/domain/text';
import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { useLayout } from './use-layout';

export interface ScreenHeaderProps {
  /** Text becomes the page's main heading; anything else, such as the wordmark, is drawn as it is. */
  title?: ReactNode;
  subtitle?: string;
  /** Shows a back button. A function replaces what it does. */
  back?: boolean | (() => void);
  actions?: ReactNode;
}

function goBack() {
  // A shared link or a reload opens a screen with nothing behind it.
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScreenHeader({ title, subtitle, back, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  const { wide } = useLayout();
  if (!title && !back && !actions) return null;
  return (
    <View style={[styles.header, wide ? styles.page : styles.bar]}>
      {back ? (
        <View style={styles.back}>
          <IconButton icon={ArrowLeft} label={t('ui.back')} onPress={back === true ? goBack : back} />
        </View>
      ) : null}
      <View style={styles.titles}>
        {typeof title === 'string' && title ? (
          <Text variant={wide ? 'display' : back ? 'heading' : 'title'} level={1} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        ) : (
          title || null
        )}
        {subtitle ? (
          <Text variant={wide ? 'body' : 'small'} tone="muted" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions ? <Row gap={wide ? 'sm' : 'none'}>{actions}</Row> : null}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  bar: {
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  page: { paddingTop: space.xl, paddingHorizontal: space.xxl },
  back: { marginLeft: -space.md },
  titles: { flex: 1, paddingVertical: space.xs },
}));
