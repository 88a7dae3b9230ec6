import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ChooseRoleScreen } from '../screens/auth/ChooseRoleScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import type { AuthRoutes } from './routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthStack({ hasSession }: { hasSession: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasSession ? (
        <Stack.Screen name="ChooseRole" getComponent={() => ChooseRoleScreen} />
      ) : (
        <>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="VerifyCode" getComponent={() => VerifyCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
