import { t } from '@home-saree/domain/text';
import { Link, type UnknownInputParams } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { shopTabs, type Tab } from './tabs';

interface TabButtonProps extends Tab {
  current: boolean;
}

const TabButton = memo(function TabButton({
  path,
  label,
  shortLabel = label,
  icon,
  current,
}: TabButtonProps) {
  const styles = useStyles();
  const tone = current ? 'primary' : 'muted';
  return (
    <Pressable
      href={path}
      aria-label={label}
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      style={styles.tab}
    >
      <View style={[styles.rule, current && styles.currentRule]} />
      <Icon icon={icon} tone={tone} />
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {shortLabel}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, insets }: BottomTabBarProps) {
  const styles = useStyles();
  if (useLayout().wide) return null;
  return (
    <View
      role="navigation"
      aria-label={t('shell.navigation')}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {shopTabs().map((tab) => {
        // Coming back to a tab finds its filters as she left them.
        const params = state.routes.find(({ name }) => name === tab.route)?.params as UnknownInputParams;
        return (
          <TabButton
            key={tab.route}
            {...tab}
            path={Link.resolveHref({ pathname: tab.path, params })}
            current={state.routes[state.index]?.name === tab.route}
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  tab: { flex: 1, minHeight: 56, alignItems: 'center', gap: space.xxs, outlineOffset: -2 },
  rule: { width: space.xxl, height: 2, marginBottom: space.xs },
  currentRule: { backgroundColor: colours.primary },
}));
