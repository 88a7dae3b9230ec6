import type { AxiosInstance } from 'axios';
import type { RoleChoice, User, UserUpdate } from '../../../domain/users';

export interface UsersApi {
  getCurrentUser(): Promise<User>;
  chooseRole(choice: RoleChoice): Promise<User>;
  updateUser(update: UserUpdate): Promise<User>;
  deleteAccount(): Promise<void>;
}

export function createUsersApi(http: AxiosInstance): UsersApi {
  return {
    getCurrentUser: async () => (await http.get('/users/me')).data,
    chooseRole: async (choice) => (await http.post('/users/role', choice)).data,
    updateUser: async (update) => (await http.patch('/users/me', update)).data,
    async deleteAccount() {
      await http.delete('/users/me');
    },
  };
}
