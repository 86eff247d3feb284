import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { Slot, usePathname } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Moon from 'lucide-react-native/icons/moon';
import Package from 'lucide-react-native/icons/package';
import Route from 'lucide-react-native/icons/route';
import Search from 'lucide-react-native/icons/search';
import Store from 'lucide-react-native/icons/store';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { shopQuery } from '@/lib/queries';
import { Icon } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space, touchTarget } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { Wordmark } from '@/ui/wordmark';

const sections = [
  { name: 'today', path: '/desk', icon: Sun },
  { name: 'find', path: '/desk/find', icon: Search },
  { name: 'visits', path: '/desk/visits', icon: Briefcase },
  { name: 'orders', path: '/desk/orders', icon: Package },
  { name: 'closing', path: '/desk/closing', icon: Moon },
  { name: 'sarees', path: '/desk/sarees', icon: Tag },
  { name: 'categories', path: '/desk/categories', icon: Layers },
  { name: 'slots', path: '/desk/slots', icon: CalendarDays },
  { name: 'offers', path: '/desk/offers', icon: Megaphone },
  { name: 'overview', path: '/desk/overview', icon: ChartColumn },
  { name: 'staff', path: '/desk/staff', icon: Users },
  { name: 'areas', path: '/desk/areas', icon: MapPin },
  { name: 'shop', path: '/desk/shop', icon: Store },
  { name: 'myVisits', path: screenPaths.visits, icon: Route },
  { name: 'account', path: '/staff-account', icon: UserRound },
] as const;

/** The section that each page without a link of its own belongs to. */
const parents: Record<string, string> = {
  '/desk/book': '/desk/visits',
  '/desk/sale': '/desk/orders',
  '/desk/import': '/desk/sarees',
  '/desk/photos': '/desk/sarees',
  '/desk/pattern': '/desk/slots',
  '/desk/pages': '/desk/shop',
};

/** A sidebar on a laptop, and a strip that scrolls sideways on a phone. */
export function DeskLayout() {
  const styles = useStyles();
  const { wide } = useLayout();
  const { width } = useWindowDimensions();
  const pathname = usePathname();
  const current = parents[pathname] ?? pathname;
  const strip = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const left = lefts[current] ?? 0;
  // The open section stays in view.
  useEffect(() => {
    if (!wide) strip.current?.scrollTo({ x: Math.max(0, left - width / 2), animated: false });
  }, [left, wide, width]);
  const shopName = useQuery(shopQuery).data?.name;
  return (
    <View style={[styles.fill, wide && styles.beside]}>
      <View role="navigation" aria-label={td('shell.title')} style={wide ? styles.sidebar : styles.strip}>
        {wide && (
          <View style={styles.brand}>
            <Wordmark name={shopName} />
            <Text variant="eyebrow" tone="muted">
              {td('shell.title')}
            </Text>
          </View>
        )}
        <ScrollView ref={strip} horizontal={!wide} showsHorizontalScrollIndicator={false}>
          {sections.map(({ name, path, icon }) => {
            const tone = path === current ? 'primary' : 'text';
            return (
              <Pressable
                key={name}
                href={path}
                aria-current={path === current}
                onLayout={({ nativeEvent: { layout } }) => setLefts((all) => ({ ...all, [path]: layout.x }))}
                style={[styles.link, path === current && styles.current]}
              >
                <Icon icon={icon} size={20} tone={tone} />
                <Text variant="label" tone={tone}>
                  {td(`shell.sections.${name}`)}
                </Text>
              </Pressable>
            );
          })}
        </ScrollView>
      </View>
      <View style={styles.fill}>
        <Slot />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  fill: { flex: 1, backgroundColor: colours.ground },
  beside: { flexDirection: 'row' },
  sidebar: { width: 232, backgroundColor: colours.surface, borderRightWidth: 1, borderColor: colours.line },
  strip: { backgroundColor: colours.surface, borderBottomWidth: 1, borderColor: colours.line },
  brand: { padding: space.lg, paddingVertical: space.xl, gap: space.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchTarget,
    paddingHorizontal: space.lg,
  },
  current: { backgroundColor: colours.primarySoft },
}));
