import axios from 'axios';
import { createAuthApi } from '../../src/services/api/authApi';
import { tabSessionStorage } from '../browser/tabStorage';
import type { DevUrls, ReceivedCode } from './panelData';

/** Newest first. */
export async function fetchCodes(mailboxUrl: string): Promise<ReceivedCode[]> {
  return (await axios.get(`${mailboxUrl}/codes`)).data;
}

/** Signs this tab in as a user would: requests a code, reads it from the mailbox and enters it. */
export async function signInThroughMailbox(urls: DevUrls, email: string): Promise<void> {
  const auth = createAuthApi(axios.create({ baseURL: urls.apiUrl }));
  await auth.requestCode({ email });
  const received = (await fetchCodes(urls.mailboxUrl)).find(({ recipient }) => recipient === email);
  if (!received) throw new Error(`The mailbox has no code for ${email}.`);
  await tabSessionStorage.writeSession(await auth.verifyCode({ email, code: received.code }));
}
