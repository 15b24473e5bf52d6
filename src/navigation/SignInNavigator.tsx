import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { CodeScreen } from '@/screens/signIn/CodeScreen';
import { CompanyChoiceScreen } from '@/screens/signIn/CompanyChoiceScreen';
import { CompanySetupScreen } from '@/screens/signIn/CompanySetupScreen';
import { EmailScreen } from '@/screens/signIn/EmailScreen';
import type { SignInParamList } from '@/screens/signIn/types';
import { createQueryClient } from '@/services/queryCache';
import { useSessionStore } from '@/stores/sessionStore';

import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<SignInParamList>();

/** The signed-out screens. Starting a session unmounts them, with their query cache. */
export function SignInNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const [queryClient] = useState(createQueryClient);
  const reason = useSessionStore((session) =>
    session.status === 'signedOut' ? session.reason : undefined,
  );
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Email" component={EmailScreen} initialParams={{ reason }} />
          <Stack.Screen name="Code" component={CodeScreen} />
          <Stack.Screen name="CompanyChoice" component={CompanyChoiceScreen} />
          <Stack.Screen name="CompanySetup" component={CompanySetupScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
