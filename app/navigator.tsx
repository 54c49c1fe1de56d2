import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode } from 'react';

import { CrashBoundary } from '@/components/transfer/crash-boundary';
import { Busy } from '@/components/ui/states';
import { useLoftState } from '@/hooks/use-loft';

import { SCREENS } from './screens';
import { TabBar, TABS } from './tab-bar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const NO_HEADER = { headerShown: false };

/** The Birds list shows as soon as its own records are read. Every other screen waits for all of them. */
function ScreenFrame({ name, children }: { name: string; children: ReactNode }) {
  const isReady = useLoftState(({ phase }) => phase === 'open' || name === 'Birds');
  return isReady ? <CrashBoundary>{children}</CrashBoundary> : <Busy />;
}

function TabStack({ home }: { home: string }) {
  return (
    <Stack.Navigator
      initialRouteName={home}
      screenOptions={NO_HEADER}
      screenLayout={({ route, children }) => <ScreenFrame name={route.name}>{children}</ScreenFrame>}
    >
      {Object.entries(SCREENS).map(([name, screen]) => (
        <Stack.Screen key={name} name={name} component={screen as ComponentType} />
      ))}
    </Stack.Navigator>
  );
}

export function Navigator() {
  return (
    <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, home }) => (
        <Tabs.Screen key={name} name={name}>
          {() => <TabStack home={home} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
