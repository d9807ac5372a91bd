import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, useMemo, useState } from 'react';

import { OnboardingScreen } from '@/app/onboarding/OnboardingScreen';
import { BadgeCelebration } from '@/components/badges/BadgeCelebration';
import { ReminderCoordinator } from '@/components/reminders/ReminderCoordinator';
import { QueryView } from '@/components/ui';
import { useTheme } from '@/hooks/preferences';
import { useSettings } from '@/hooks/settings';

import { ModuleTabs } from './ModuleTabs';
import { STACK_SCREENS } from './routes';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const { colors, colorScheme } = useTheme();
  const settingsQuery = useSettings();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, colorScheme],
  );

  return (
    <QueryView query={settingsQuery}>
      {({ onboardedDate }) => (
        <NavigationContainer
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
          onReady={() => setIsReady(true)}
        >
          {/* Screens are only pushed: a modal presentation would draw above the lock on iOS. */}
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {onboardedDate ? (
              <Stack.Screen name="Tabs" component={ModuleTabs} />
            ) : (
              <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
            <Stack.Group navigationKey={onboardedDate ? 'onboarded' : 'new'}>
              {Object.entries(STACK_SCREENS).map(([name, getComponent]) => (
                <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
              ))}
            </Stack.Group>
          </Stack.Navigator>
          {isReady && onboardedDate !== null && (
            <>
              <ReminderCoordinator />
              <BadgeCelebration />
            </>
          )}
        </NavigationContainer>
      )}
    </QueryView>
  );
}
