import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Role } from '../../../domain/users';
import { NotificationsRow } from '../../components/account/NotificationsRow';
import { SignOutRow } from '../../components/account/SignOutRow';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Avatar } from '../../components/photos/Avatar';
import { Screen, ScreenBody } from '../../components/Screen';
import { SettingsRow } from '../../components/SettingsRow';
import { StitchDivider } from '../../components/StitchDivider';
import { TabHeader } from '../../components/TabHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStyles } from '../../hooks/useStyles';
import type { TabScreenProps } from '../../navigation/routes';
import { formatContact } from '../../utils/formatContact';
import { defineStyles } from '../../utils/theme';

const ROLE_LABELS: Record<Role, string> = {
  customer: 'Customer',
  shop: 'Shop owner',
  verifier: 'Verifier',
};

const createStyles = defineStyles(({ spacing }) => ({
  profile: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  identity: { flex: 1, gap: spacing.xs },
  role: { alignSelf: 'flex-start' },
}));

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  const styles = useStyles(createStyles);
  const user = useCurrentUser();
  return (
    <Screen>
      <TabHeader title="Account" />
      <OfflineBanner detail="Connect to make changes." />
      <ScreenBody>
        <Card>
          <View style={styles.profile}>
            <Avatar name={user.displayName} path={user.photoUrl} size={64} />
            <View style={styles.identity}>
              <AppText variant="header" align="left">
                {user.displayName}
              </AppText>
              <AppText variant="small" tone="inkSoft" numberOfLines={1} ellipsizeMode="middle">
                {formatContact(user)}
              </AppText>
              {user.role && <Badge label={ROLE_LABELS[user.role]} style={styles.role} />}
            </View>
          </View>
          <StitchDivider />
          <SettingsRow
            icon="create-outline"
            label="Edit name and photo"
            onPress={() => navigation.navigate('EditAccount')}
          />
        </Card>
        <Card>
          {user.role !== 'verifier' && <NotificationsRow />}
          <SettingsRow
            icon="ribbon-outline"
            label="Credits"
            onPress={() => navigation.navigate('Credits')}
          />
        </Card>
        <Card>
          <SignOutRow />
          <SettingsRow
            icon="trash-outline"
            label="Delete account"
            tone="critical"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
