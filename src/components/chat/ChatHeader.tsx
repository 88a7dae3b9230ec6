import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Thread } from '../../../domain/chat';
import type { Shop } from '../../../domain/shops';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStyles } from '../../hooks/useStyles';
import type { ChatParty } from '../../services/chat/chatState';
import { getOtherShopId } from '../../utils/chatText';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { OpenStatus } from '../OpenStatus';
import { Avatar } from '../photos/Avatar';
import { TabHeader } from '../TabHeader';
import { ChatMenu } from './ChatMenu';

interface ChatHeaderProps {
  threadId: string;
  thread: Thread | undefined;
  party: ChatParty;
  shop: Shop | undefined;
}

const createStyles = defineStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
}));

export function ChatHeader({ threadId, thread, party, shop }: ChatHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const navigation = useAppNavigation();
  const shopId = getOtherShopId(threadId, useCurrentUser().id);
  return (
    <TabHeader
      title={
        <View style={styles.row}>
          <IconButton icon="chevron-back" label="Back" onPress={navigation.goBack} />
          <Avatar name={party.name} path={party.photoUrl} patternSeed={shopId} size={40} />
          <View style={styles.text}>
            <AppText role="heading" variant="section" align="left" numberOfLines={1}>
              {party.name}
            </AppText>
            {shop && (
              <AppText variant="caption" tone="inkSoft" numberOfLines={1}>
                <OpenStatus shop={shop} />
              </AppText>
            )}
          </View>
        </View>
      }
      right={<ChatMenu thread={thread} shop={shop} />}
    />
  );
}
