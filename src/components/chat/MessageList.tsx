import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { PagedItems } from '../../hooks/usePagedList';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { Banner } from '../Banner';
import { IconButton } from '../IconButton';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Spinner } from '../Spinner';
import { MessageItem } from './MessageItem';
import type { MessageRow } from './messageRows';

/** Within this offset from the newest message, the list follows new arrivals. */
const FOLLOW_OFFSET = 160;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_OFFSET };

interface MessageListProps {
  /** Newest first. */
  messages: PagedItems<MessageRow>;
  partyName: string;
}

const createStyles = defineStyles(({ colors, spacing, radii, shadows }) => ({
  frame: { flex: 1 },
  content: { paddingVertical: spacing.md },
  older: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  jump: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
}));

/** An inverted list, which keeps the newest message above the input as the keyboard opens. */
export function MessageList({ messages, partyName }: MessageListProps): ReactElement {
  const styles = useStyles(createStyles);
  const listRef = useRef<FlatList<MessageRow>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [openPhoto, setOpenPhoto] = useState<string | null>(null);
  const [newest] = messages.items;
  const newestPendingId = newest?.status === 'pending' ? newest.id : null;

  function scrollToNewest(): void {
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  useEffect(() => {
    if (newestPendingId) scrollToNewest();
  }, [newestPendingId]);

  function renderOlderStatus(): ReactNode {
    if (!messages.hasLoadMoreFailed) {
      return <Spinner aria-label="Loading older messages" />;
    }
    return (
      <Banner
        message="Older messages didn’t load."
        action={{ label: 'Retry', onPress: messages.loadMore }}
      />
    );
  }

  return (
    <View style={styles.frame}>
      <FlatList
        ref={listRef}
        inverted
        data={messages.items}
        renderItem={({ item }) => (
          <MessageItem {...item} partyName={partyName} onOpenPhoto={setOpenPhoto} />
        )}
        ListFooterComponent={
          messages.hasMore ? <View style={styles.older}>{renderOlderStatus()}</View> : null
        }
        // Android's default of true breaks selectable text and the scroll anchor.
        removeClippedSubviews={false}
        initialNumToRender={16}
        onEndReached={messages.hasLoadMoreFailed ? undefined : messages.loadMore}
        onEndReachedThreshold={0.5}
        onScroll={(event) => setIsScrolledUp(event.nativeEvent.contentOffset.y > FOLLOW_OFFSET)}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label="Go to the newest message"
          onPress={scrollToNewest}
          style={styles.jump}
        />
      )}
      {openPhoto ? (
        <PhotoViewer paths={[openPhoto]} index={0} isPrivate onClose={() => setOpenPhoto(null)} />
      ) : null}
    </View>
  );
}
