import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { threadIdSchema } from '../../../domain/chat';
import { ChatHeader } from '../../components/chat/ChatHeader';
import { ClosedThreadBar } from '../../components/chat/ClosedThreadBar';
import { Composer } from '../../components/chat/Composer';
import { EmptyConversation } from '../../components/chat/EmptyConversation';
import { MessageList } from '../../components/chat/MessageList';
import { DetailHeader } from '../../components/DetailHeader';
import { EmptyState } from '../../components/EmptyState';
import { OfflineBanner } from '../../components/OfflineBanner';
import { createScreenStyles, Screen } from '../../components/Screen';
import { useChatState } from '../../hooks/chat/useChat';
import { useChatParty } from '../../hooks/chat/useChatParty';
import { useConversation } from '../../hooks/chat/useConversation';
import { useStyles } from '../../hooks/useStyles';
import type { StackRoutes, StackScreenProps } from '../../navigation/routes';

export function ChatScreen({ route }: StackScreenProps<'Chat'>): ReactElement {
  // A link can hold any text as the id.
  if (threadIdSchema.safeParse(route.params.threadId).success)
    return <Conversation {...route.params} />;
  return (
    <Screen>
      <DetailHeader title="Chat" />
      <EmptyState
        icon="chatbubbles-outline"
        title="We couldn’t find that chat"
        hint="Go back and open it from Chats."
      />
    </Screen>
  );
}

function Conversation({ threadId, orderId }: StackRoutes['Chat']): ReactElement {
  const styles = useStyles(createScreenStyles);
  const insets = useSafeAreaInsets();
  const thread = useChatState((state) => state.threads[threadId]);
  const messages = useConversation(threadId);
  const { party, shop } = useChatParty(threadId, orderId);
  const [detachedOrderId, setDetachedOrderId] = useState<string>();
  const attachedOrderId = orderId === detachedOrderId ? undefined : orderId;
  const isClosed = thread !== undefined && (thread.isReadOnly || thread.blockedBy.length > 0);

  return (
    // The offset lets the keyboard cover the bottom bar's safe-area padding, and nothing else.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <ChatHeader threadId={threadId} thread={thread} party={party} shop={shop} />
      <OfflineBanner detail="Messages will send when you’re back." />
      {messages.items.length > 0 ? (
        <MessageList messages={messages} partyName={party.name} />
      ) : (
        <EmptyConversation loadState={messages} />
      )}
      {isClosed ? (
        <ClosedThreadBar thread={thread} />
      ) : (
        <Composer
          target={{ threadId, orderId: attachedOrderId, recipient: party }}
          onDetachOrder={() => setDetachedOrderId(orderId)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
