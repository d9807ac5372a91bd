import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, useState } from 'react';

import { restoreScreens } from '@/app/backup/routes';
import { OverlayLayers } from '@/app/OverlayLayers';
import { createQueryClient } from '@/hooks/core';
import { useTheme } from '@/hooks/preferences';
import type { StorageFault } from '@/services/storage';

import { RecoveryScreen } from './RecoveryScreen';

const Stack = createNativeStackNavigator();

/** The stack shown without a database. Its screens have dialogs, toasts and `useStorageActions`, but no services. */
export function RecoveryNavigator({ fault }: { fault: StorageFault }) {
  const { colors } = useTheme();
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <OverlayLayers>
        <NavigationContainer documentTitle={{ enabled: false }}>
          <Stack.Navigator
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
          >
            <Stack.Screen name="Recovery">{() => <RecoveryScreen fault={fault} />}</Stack.Screen>
            {Object.entries(restoreScreens).map(([name, getComponent]) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent as () => ComponentType} />
            ))}
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayLayers>
    </QueryClientProvider>
  );
}
