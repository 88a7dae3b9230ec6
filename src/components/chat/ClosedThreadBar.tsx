import type { ReactElement } from 'react';
import type { Thread } from '../../../domain/chat';
import { useThreadBlock } from '../../hooks/chat/useThreadBlock';
import { AppText } from '../AppText';
import { BottomBar } from '../BottomBar';
import { Button } from '../Button';

/** Replaces the composer in a blocked or read-only thread. */
export function ClosedThreadBar({ thread }: { thread: Thread }): ReactElement {
  const { isBlockedByUser, setBlocked } = useThreadBlock(thread);

  function describeClosure(): string {
    if (thread.isReadOnly) return 'This account was deleted, so you can’t reply.';
    if (isBlockedByUser) return 'You blocked this chat.';
    return 'This chat has been blocked, so you can’t reply.';
  }

  return (
    <BottomBar>
      <AppText role="status" variant="small" tone="inkSoft" align="center">
        {describeClosure()}
      </AppText>
      {isBlockedByUser && !thread.isReadOnly && (
        <Button
          label="Unblock"
          variant="secondary"
          busy={setBlocked.isPending}
          onPress={() => setBlocked.run(false)}
        />
      )}
    </BottomBar>
  );
}
