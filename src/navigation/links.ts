import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

/** A link to a screen that the user's role lacks opens their first tab. */
export const LINKS: LinkingOptions<StackRoutes> = {
  prefixes: ['turpai://'],
  config: {
    // Puts the tabs under a linked screen, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: 'discover',
          MyOrders: 'orders',
          Measurements: 'measurements',
          Dashboard: 'dashboard',
          OrderInbox: 'inbox',
          ShopSetup: 'my-shop',
          VerifierQueue: 'queue',
          ReportedReviews: 'reports',
          Chats: 'chats',
          Account: 'account',
        },
      },
      ShopProfile: 'shops/:shopId',
      BookOrder: 'shops/:shopId/book',
      OrderDetail: 'orders/:orderId',
      WriteReview: 'orders/:orderId/review',
      MeasurementEditor: 'measurements/edit/:profileId?',
      Chat: 'chats/:threadId',
      Notifications: 'notifications',
      VerifierShop: 'queue/:shopId',
      EditAccount: 'account/edit',
      DeleteAccount: 'account/delete',
      Credits: 'account/credits',
    },
  },
};
