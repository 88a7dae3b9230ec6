import type { AxiosInstance } from 'axios';
import type { CodeVerification, Contact, SignInMethods, SignInResult } from '../../../domain/auth';
import { hasErrorStatus } from './http';

export interface AuthApi {
  getSignInMethods(): Promise<SignInMethods>;
  requestCode(contact: Contact): Promise<void>;
  verifyCode(verification: CodeVerification): Promise<SignInResult>;
  /** Revokes `accessToken`, by default the session's. A token that is already invalid succeeds. */
  signOut(accessToken?: string): Promise<void>;
}

export function createAuthApi(http: AxiosInstance): AuthApi {
  return {
    getSignInMethods: async () => (await http.get('/auth/methods')).data,
    async requestCode(contact) {
      await http.post('/auth/otp/request', contact);
    },
    verifyCode: async (verification) => (await http.post('/auth/otp/verify', verification)).data,
    async signOut(accessToken) {
      const headers = { Authorization: accessToken && `Bearer ${accessToken}` };
      try {
        await http.post('/auth/sign-out', undefined, { headers });
      } catch (error) {
        if (!hasErrorStatus(error, 401)) throw error;
      }
    },
  };
}
