import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactElement } from 'react';
import type { Role } from '../../domain/users';
import { CreditsScreen } from '../screens/account/CreditsScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditAccountScreen } from '../screens/account/EditAccountScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { MeasurementEditorScreen } from '../screens/measurements/MeasurementEditorScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { BookOrderScreen } from '../screens/orders/BookOrderScreen';
import { OrderDetailScreen } from '../screens/orders/OrderDetailScreen';
import { WriteReviewScreen } from '../screens/reviews/WriteReviewScreen';
import { ShopProfileScreen } from '../screens/shop/ShopProfileScreen';
import { VerifierShopScreen } from '../screens/verifier/VerifierShopScreen';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function getRecordId(params: StackRoutes[keyof StackRoutes] = {}): string | undefined {
  if ('threadId' in params) return params.threadId;
  if ('orderId' in params) return params.orderId;
  if ('shopId' in params) return params.shopId;
  return 'profileId' in params ? params.profileId : undefined;
}

export function SignedInStack({ role }: { role: Role }): ReactElement {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      // A link can point the open screen at another record, which must not inherit its state.
      screenLayout={({ route, children }) => (
        <Fragment key={getRecordId(route.params)}>{children}</Fragment>
      )}
    >
      <Stack.Screen name="Tabs">{() => <TabNavigator role={role} />}</Stack.Screen>
      <Stack.Screen name="ShopProfile" getComponent={() => ShopProfileScreen} />
      <Stack.Screen name="EditAccount" getComponent={() => EditAccountScreen} />
      <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
      <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
      {role !== 'verifier' && (
        <>
          <Stack.Screen name="OrderDetail" getComponent={() => OrderDetailScreen} />
          <Stack.Screen name="Notifications" getComponent={() => NotificationsScreen} />
          <Stack.Screen name="Chat" getComponent={() => ChatScreen} />
        </>
      )}
      {role === 'customer' && (
        <>
          <Stack.Screen name="MeasurementEditor" getComponent={() => MeasurementEditorScreen} />
          <Stack.Screen name="BookOrder" getComponent={() => BookOrderScreen} />
          <Stack.Screen name="WriteReview" getComponent={() => WriteReviewScreen} />
        </>
      )}
      {role === 'verifier' && (
        <Stack.Screen name="VerifierShop" getComponent={() => VerifierShopScreen} />
      )}
    </Stack.Navigator>
  );
}
