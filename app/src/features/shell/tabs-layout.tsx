import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { concealed, concealedWhileMeasured } from '@/ui/host';
import { useTheme } from '@/ui/theme';
import { TabBar } from './tab-bar';

/** A browser only stacks the tabs, and the keyboard would wander into those behind. */
function TabPage({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const inFront = useNavigationState((state) => state.routes[state.index]?.key === key);
  const [opened, setOpened] = useState(inFront);
  if (inFront && !opened) setOpened(true);
  // A tab that is loaded ahead of time is drawn in slices, so as not to hold up a tap.
  const drawn = useDeferredValue(true, opened) || opened;
  const hidden = opened ? concealed : concealedWhileMeasured;
  return <View style={[styles.page, !inFront && hidden]}>{drawn && children}</View>;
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
