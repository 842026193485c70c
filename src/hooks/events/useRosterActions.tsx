import { type ReactElement, useCallback, useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  generatedApi,
  type RosterEntry,
  useCheckInAttendeeMutation,
  useUndoCheckInMutation,
} from '../../api/generated/endpoints';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { useToast } from '../../context/ToastContext';
import { useAppDispatch } from '../../store/hooks';

interface RosterActions {
  pendingUserIds: string[];
  checkInEntry: (entry: RosterEntry) => Promise<void>;
  requestUndo: (entry: RosterEntry) => void;
  /** The caller must render this element. */
  undoSheet: ReactElement;
}

export function useRosterActions(eventId: string): RosterActions {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [checkInAttendee] = useCheckInAttendeeMutation();
  const [undoCheckIn, undoState] = useUndoCheckInMutation();
  const [pendingUserIds, setPendingUserIds] = useState<string[]>([]);
  const [entryToUndo, setEntryToUndo] = useState<RosterEntry | null>(null);

  const checkInEntry = useCallback(
    async ({ user }: RosterEntry) => {
      setPendingUserIds((userIds) => [...userIds, user.id]);
      const { error } = await checkInAttendee({ eventId, userId: user.id });
      if (error) {
        showToast({
          variant: 'error',
          title: `Couldn't check in ${user.displayName}`,
          message: getErrorMessage(error),
        });
      } else {
        // The row stays busy until the refetched roster shows the check-in.
        await Promise.all(dispatch(generatedApi.util.getRunningQueriesThunk()));
      }
      setPendingUserIds((userIds) => userIds.filter((userId) => userId !== user.id));
    },
    [checkInAttendee, dispatch, eventId, showToast],
  );

  function closeUndoSheet(): void {
    setEntryToUndo(null);
    undoState.reset();
  }

  async function confirmUndo(): Promise<void> {
    if (!entryToUndo) return;
    const { error } = await undoCheckIn({ eventId, userId: entryToUndo.user.id });
    if (!error) closeUndoSheet();
  }

  const undoSheet = (
    <ConfirmSheet
      destructive
      visible={entryToUndo !== null}
      title="Undo this check-in?"
      message={`${entryToUndo?.user.displayName} won't get volunteer hours for this event, and their cleanups won't count for it.`}
      confirmLabel="Undo check-in"
      cancelLabel="Keep it"
      loading={undoState.isLoading}
      error={undoState.error && getErrorMessage(undoState.error)}
      onConfirm={confirmUndo}
      onClose={closeUndoSheet}
    />
  );

  return { pendingUserIds, checkInEntry, requestUndo: setEntryToUndo, undoSheet };
}
