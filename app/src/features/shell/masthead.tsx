import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { View } from 'react-native';
import { CartButton } from '@/features/cart';
import { NotificationsButton } from '@/features/notifications';
import { shopQuery } from '@/lib/queries';
import { Pressable } from '@/ui/pressable';
import { Row } from '@/ui/row';
import { TempleBorder } from '@/ui/temple-border';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { pageWidths, space, touchTarget } from '@/ui/tokens';
import { Wordmark } from '@/ui/wordmark';
import { shopTabs } from './tabs';

export function Masthead() {
  const styles = useStyles();
  const pathname = usePathname();
  const shop = useQuery(shopQuery).data;
  return (
    <View role="banner">
      <View style={styles.band}>
        <Row gap="xl" justify="space-between" wrap style={styles.content}>
          <Pressable href="/" feedback="fade" style={styles.brand}>
            <Wordmark name={shop?.name} />
          </Pressable>
          <Row gap="lg">
            <Row role="navigation" aria-label={t('shell.navigation')} gap="xs">
              {shopTabs().map(({ path, label }) => (
                <Pressable
                  key={path}
                  href={path}
                  aria-current={path === pathname ? 'page' : undefined}
                  style={styles.link}
                >
                  <Text
                    tone={path === pathname ? 'primary' : 'text'}
                    style={[styles.label, path === pathname && styles.current]}
                  >
                    {label}
                  </Text>
                </Pressable>
              ))}
            </Row>
            <Row gap="none">
              <NotificationsButton />
              <CartButton />
            </Row>
          </Row>
        </Row>
      </View>
      <TempleBorder />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  band: { alignItems: 'center', backgroundColor: colours.surface },
  content: {
    width: '100%',
    maxWidth: pageWidths.wide + 2 * space.xxl,
    paddingLeft: space.xxl,
    paddingRight: space.xxl - space.md,
    paddingVertical: space.sm,
    rowGap: 0,
  },
  brand: { minHeight: touchTarget, justifyContent: 'center', flexShrink: 1 },
  link: { minHeight: touchTarget, justifyContent: 'center', paddingHorizontal: space.md },
  label: { paddingTop: 2, borderBottomWidth: 2, borderColor: 'transparent' },
  current: { borderColor: colours.primary },
}));
