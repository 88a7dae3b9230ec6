import type { ReactElement } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { SwitchRow } from '../SettingsRow';

export function NotificationsRow(): ReactElement {
  const { api, session } = useServices();
  const user = useCurrentUser();
  const saveSetting = useAction((pushEnabled: boolean) => api.users.updateUser({ pushEnabled }), {
    onSuccess: (savedUser) => session.updateUser(savedUser),
  });
  return (
    <SwitchRow
      icon="notifications-outline"
      label="Notifications"
      hint="Alerts for orders and messages while Turpai is open"
      value={saveSetting.pendingInput ?? user.pushEnabled}
      onChange={saveSetting.run}
    />
  );
}
