import type { AxiosInstance } from 'axios';
import type { CodeVerification, Contact, SignInMethods, SignInResult } from '../../../domain/auth';

const SIGN_OUT_TIMEOUT_MS = 4000;

export interface AuthApi {
  getSignInMethods(): Promise<SignInMethods>;
  requestCode(contact: Contact): Promise<void>;
  verifyCode(verification: CodeVerification): Promise<SignInResult>;
  signOut(): Promise<void>;
}

export function createAuthApi(http: AxiosInstance): AuthApi {
  return {
    getSignInMethods: async () => (await http.get('/auth/methods')).data,
    async requestCode(contact) {
      await http.post('/auth/otp/request', contact);
    },
    verifyCode: async (verification) => (await http.post('/auth/otp/verify', verification)).data,
    async signOut() {
      await http.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS });
    },
  };
}
