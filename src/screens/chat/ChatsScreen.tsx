import type { ReactElement } from 'react';
import { THREAD_AVATAR_SIZE, ThreadCard } from '../../components/chat/ThreadCard';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { TabHeader } from '../../components/TabHeader';
import { useThreadList } from '../../hooks/chat/useThreadList';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { TabScreenProps } from '../../navigation/routes';

export function ChatsScreen({ navigation }: TabScreenProps<'Chats'>): ReactElement {
  const isCustomer = useCurrentUser().role === 'customer';
  const threads = useThreadList();
  const guidance = isCustomer
    ? {
        hint: 'Message a shop from its profile or from an order. No phone number needed.',
        action: { label: 'Discover tailors', onPress: () => navigation.navigate('Discover') },
      }
    : { hint: 'Customers’ messages will show here. You can also start a chat from an order.' };

  return (
    <Screen>
      <TabHeader title="Chats" />
      <OfflineBanner detail="Messages will send when you’re back." />
      <PagedList
        list={threads}
        renderItem={(row) => (
          <ThreadCard row={row} onPress={() => navigation.navigate('Chat', { threadId: row.id })} />
        )}
        skeleton={<SkeletonList photoSize={THREAD_AVATAR_SIZE} />}
        empty={<EmptyState icon="chatbubbles-outline" title="No chats yet" {...guidance} />}
      />
    </Screen>
  );
}
