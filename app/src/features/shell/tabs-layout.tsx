import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { concealed } from '@/ui/host';
import { useTheme } from '@/ui/theme';
import { TabBar } from './tab-bar';

/** A browser only stacks the tabs, and the keyboard would wander into those behind. */
function TabPage({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const inFront = useNavigationState((state) => state.routes[state.index]?.key === key);
  return <View style={[styles.page, !inFront && concealed]}>{children}</View>;
}

export function TabsLayout() {
  const { colours } = useTheme();
  return (
    <Tabs
      backBehavior="history"
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colours.ground } }}
    />
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
