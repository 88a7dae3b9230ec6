import type { ReactElement } from 'react';
import type { LoadState } from '../../hooks/useLoadState';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles } from '../../utils/theme';
import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { ScreenBody } from '../Screen';
import { Skeleton, SkeletonGroup } from '../Skeleton';

const createStyles = defineStyles(({ spacing }) => ({
  skeleton: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', padding: spacing.gutter },
  own: { alignSelf: 'flex-end' },
}));

/** Replaces the message list while there is no message to show. */
export function EmptyConversation({ loadState }: { loadState: LoadState }): ReactElement {
  const { isLoading, error, refresh } = loadState;
  const styles = useStyles(createStyles);

  if (isLoading) {
    return (
      <SkeletonGroup style={styles.skeleton}>
        <Skeleton width="60%" height={52} radius="md" />
        <Skeleton width="72%" height={52} radius="md" style={styles.own} />
        <Skeleton width="45%" height={52} radius="md" />
      </SkeletonGroup>
    );
  }
  return (
    <ScreenBody>
      {error ? (
        <ErrorState error={error} onRetry={refresh} />
      ) : (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title="Say salaam"
          hint="Talk about fabric, fit or dates, and share photos. Your phone number stays private."
        />
      )}
    </ScreenBody>
  );
}
