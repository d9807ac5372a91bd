import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayLayers } from '@/app/OverlayLayers';
import { useTheme } from '@/hooks/preferences';
import type { StorageFault } from '@/services/storage';

import { RecoveryScreen } from './RecoveryScreen';

const Stack = createNativeStackNavigator();

/** The stack shown without a database. Its screens have dialogs, toasts and `useStorageActions`, but no services. */
export function RecoveryNavigator({ fault }: { fault: StorageFault }) {
  const { colors } = useTheme();
  return (
    <OverlayLayers>
      <NavigationContainer documentTitle={{ enabled: false }}>
        <Stack.Navigator
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
        >
          <Stack.Screen name="Recovery">{() => <RecoveryScreen fault={fault} />}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </OverlayLayers>
  );
}
