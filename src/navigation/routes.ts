import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Contact } from '../../domain/auth';
import type { OrderFilter } from '../../domain/orders';

export type AuthRoutes = {
  SignIn: undefined;
  VerifyCode: Contact;
  ChooseRole: undefined;
};

export type TabRoutes = {
  Discover: undefined;
  MyOrders: undefined;
  Measurements: undefined;
  Dashboard: undefined;
  OrderInbox: { filter?: OrderFilter } | undefined;
  ShopSetup: undefined;
  VerifierQueue: undefined;
  ReportedReviews: undefined;
  Chats: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ShopProfile: { shopId: string; section?: 'reviews' };
  BookOrder: { shopId: string; fromOrderId?: string };
  OrderDetail: { orderId: string };
  WriteReview: { orderId: string };
  MeasurementEditor: { profileId?: string } | undefined;
  Chat: { threadId: string; orderId?: string };
  Notifications: undefined;
  VerifierShop: { shopId: string };
  EditAccount: undefined;
  DeleteAccount: undefined;
  Credits: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;
