import type { ReactNode } from 'react';
import { createThreadId } from '../../../domain/chat';
import type { Shop } from '../../../domain/shops';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useIsOffline } from '../../hooks/useIsOffline';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';

export function ShopActionBar({ shop }: { shop: Shop }): ReactNode {
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  const isOffline = useIsOffline();

  if (user.id === shop.ownerId) {
    return (
      <BottomBar>
        <Button
          label="Edit profile"
          icon="create-outline"
          onPress={() => navigation.popTo('Tabs', { screen: 'ShopSetup' })}
        />
      </BottomBar>
    );
  }
  if (user.role !== 'customer') return null;

  const messageButton = (
    <Button
      label="Message"
      icon="chatbubble-outline"
      variant="secondary"
      onPress={() =>
        navigation.navigate('Chat', { threadId: createThreadId(user.id, shop.id) }, { pop: true })
      }
    />
  );
  if (shop.verification !== 'verified') {
    return (
      <BottomBar note="This shop is not taking new bookings on Turpai.">{messageButton}</BottomBar>
    );
  }
  return (
    <BottomBar
      secondary={messageButton}
      note={isOffline ? 'You can book when you’re back online.' : undefined}
    >
      <Button
        label="Book order"
        disabled={isOffline}
        onPress={() => navigation.navigate('BookOrder', { shopId: shop.id })}
      />
    </BottomBar>
  );
}
