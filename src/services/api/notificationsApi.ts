import type { AxiosInstance } from 'axios';
import type { NotificationPage, NotificationSelection } from '../../../domain/notifications';
import type { DevicePlatform } from '../../../domain/users';
import type { PageQuery } from '../../../domain/wire';

export interface NotificationsApi {
  listNotifications(query: PageQuery): Promise<NotificationPage>;
  markRead(selection: NotificationSelection): Promise<void>;
  saveDeviceToken(token: string, platform: DevicePlatform): Promise<void>;
  deleteDeviceToken(token: string): Promise<void>;
}

export function createNotificationsApi(http: AxiosInstance): NotificationsApi {
  return {
    listNotifications: async (params) => (await http.get('/notifications', { params })).data,
    async markRead(selection) {
      await http.post('/notifications/read', selection);
    },
    async saveDeviceToken(token, platform) {
      await http.put(`/devices/${token}`, { platform });
    },
    async deleteDeviceToken(token) {
      await http.delete(`/devices/${token}`);
    },
  };
}
