import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { formatMessagePreview, getOtherParty } from '../../utils/chatText';
import { showToast } from '../../utils/toast';
import { useAppNavigation } from '../useAppNavigation';
import { useCurrentUser } from '../useCurrentUser';
import { useChatClient } from './useChat';

function isThreadShown(threadId: string, route?: { name: string; params?: object }): boolean {
  const { name, params = {} } = route ?? {};
  return name === 'Chats' || ('threadId' in params && params.threadId === threadId);
}

/** Announces each incoming message that the current screen does not already show. */
export function useMessageToasts(): void {
  const chat = useChatClient();
  const { id: userId, pushEnabled } = useCurrentUser();
  const navigation = useAppNavigation();
  const container = use(NavigationContainerRefContext);

  useEffect(() => {
    return chat.onIncomingMessage(({ message, thread }) => {
      if (!pushEnabled || isThreadShown(thread.id, container?.getCurrentRoute())) return;
      showToast(getOtherParty(thread, userId).name, {
        type: 'info',
        detail: formatMessagePreview(message),
        onPress: () => navigation.navigate('Chat', { threadId: thread.id }),
      });
    });
  }, [chat, container, navigation, pushEnabled, userId]);
}
