import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates } from './renderApp';

export async function requestCode(email: string) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  await flushUpdates();
}

export async function signInAs(server, account) {
  const { email } = account.session.getSession().user;
  await requestCode(email);
  fireEvent.changeText(await screen.findByLabelText('Code'), server.getLatestCode(email));
  await flushUpdates();
}
