import { useState, type ReactElement, type ReactNode } from 'react';
import type { Thread } from '../../../domain/chat';
import type { Shop } from '../../../domain/shops';
import { useThreadBlock } from '../../hooks/chat/useThreadBlock';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from '../IconButton';
import { SettingsRow } from '../SettingsRow';
import { Sheet } from '../Sheet';

interface ChatMenuProps {
  thread: Thread | undefined;
  shop: Shop | undefined;
}

function BlockRow({ thread, onDone }: { thread: Thread; onDone: () => void }): ReactElement {
  const { isBlockedByUser, setBlocked } = useThreadBlock(thread);

  function toggleBlock(): void {
    setBlocked.run(!isBlockedByUser);
    onDone();
  }

  if (isBlockedByUser)
    return <SettingsRow icon="lock-open-outline" label="Unblock chat" onPress={toggleBlock} />;
  return (
    <SettingsRow
      icon="ban-outline"
      tone="critical"
      label="Block chat"
      hint="Stops messages both ways until you unblock. Orders carry on."
      onPress={toggleBlock}
    />
  );
}

export function ChatMenu({ thread, shop }: ChatMenuProps): ReactNode {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const canBlock = thread !== undefined && !thread.isReadOnly;

  function openShopScreen(screen: 'ShopProfile' | 'BookOrder', shopId: string): void {
    setIsOpen(false);
    navigation.navigate(screen, { shopId });
  }

  if (!shop && !canBlock) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="Chat options" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="Chat options" onClose={() => setIsOpen(false)}>
        {shop && (
          <SettingsRow
            icon="storefront-outline"
            label="View shop"
            onPress={() => openShopScreen('ShopProfile', shop.id)}
          />
        )}
        {shop?.verification === 'verified' && (
          <SettingsRow
            icon="cut-outline"
            label="Book order"
            onPress={() => openShopScreen('BookOrder', shop.id)}
          />
        )}
        {canBlock && <BlockRow thread={thread} onDone={() => setIsOpen(false)} />}
      </Sheet>
    </>
  );
}
