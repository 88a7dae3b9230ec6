import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from '../components/Dialog';

interface LeaveGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call after a successful save, before navigating away. */
  allowLeave: () => void;
}

/** Asks for confirmation before the screen is removed while `isDirty` is true. */
export function useLeaveGuard(isDirty: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeaveAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeaveAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    discardDialog: (
      <DiscardDialog
        visible={blockedAction !== null}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowLeave: () => {
      isLeaveAllowed.current = true;
    },
  };
}
