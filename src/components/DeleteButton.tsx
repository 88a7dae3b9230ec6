import { useState, type ReactElement } from 'react';
import type { Action } from '../hooks/useAction';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface DeleteButtonProps {
  label: string;
  question: string;
  consequence: string;
  /** Runs once the user has confirmed. */
  action: Action<void>;
}

export function DeleteButton({
  label,
  question,
  consequence,
  action,
}: DeleteButtonProps): ReactElement {
  const isOffline = useIsOffline();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    action.run();
  }

  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="dangerSecondary"
        busy={action.isPending}
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        visible={isConfirming}
        title={question}
        message={consequence}
        confirmLabel="Delete"
        cancelLabel="Keep it"
        destructive
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
