import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FORMER_CUSTOMER_NAME, FORMER_SHOP_NAME, type Role } from '../../../domain/users';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Card, CardHeader } from '../Card';

const PROFILE_ITEM = 'Your name, photo, e-mail or phone, and your sign-ins on every device';

const CONSEQUENCES: Record<Role, { removed: string[]; kept: string[] }> = {
  customer: {
    removed: [
      PROFILE_ITEM,
      'Your measurements and the messages you sent',
      'Measurements, photos and delivery notes on each order, once it has ended',
    ],
    kept: [
      `Your orders and reviews, shown as “${FORMER_CUSTOMER_NAME}”`,
      'Orders you have accepted, so the shop can finish them. Those you have not accepted are cancelled.',
    ],
  },
  shop: {
    removed: [PROFILE_ITEM, 'Your shop’s listing and photos', 'The messages you sent'],
    kept: [`Your customers’ past orders, with your shop shown as “${FORMER_SHOP_NAME}”`],
  },
  verifier: { removed: [PROFILE_ITEM], kept: ['The decisions you made on shops and reviews'] },
};

const createStyles = defineStyles(({ spacing }) => ({
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
}));

export function DeletionSummary({ role }: { role: Role }): ReactElement {
  const styles = useStyles(createStyles);

  function renderItem(text: string): ReactElement {
    return (
      <View key={text} style={styles.item}>
        <AppText aria-hidden variant="small" tone="inkFaint">
          •
        </AppText>
        <AppText variant="small" tone="inkSoft" style={styles.text}>
          {text}
        </AppText>
      </View>
    );
  }

  return (
    <>
      <Card>
        <CardHeader icon="trash-outline" title="What is removed" />
        {CONSEQUENCES[role].removed.map(renderItem)}
      </Card>
      <Card>
        <CardHeader icon="archive-outline" title="What is kept" />
        {CONSEQUENCES[role].kept.map(renderItem)}
      </Card>
    </>
  );
}
