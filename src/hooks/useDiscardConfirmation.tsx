import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface DiscardConfirmationOptions {
  hasChanges: boolean;
  title?: string;
  onDiscard?: () => void;
}

interface DiscardConfirmation {
  /** The form must render this element. */
  discardSheet: ReactElement;
  /** Runs `navigate` without asking, for use after a successful save. */
  leaveScreen: (navigate: () => void) => void;
}

/** Asks before a form with changes is closed by its button, a swipe or Android's back button. */
export function useDiscardConfirmation({
  hasChanges,
  title = 'Discard your changes?',
  onDiscard,
}: DiscardConfirmationOptions): DiscardConfirmation {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  const leaveScreen = useCallback(
    (navigate: () => void) => {
      isLeavingRef.current = true;
      // After a slow save another screen can be on top, and `navigate` would remove that one.
      if (navigation.isFocused()) navigate();
    },
    [navigation],
  );

  function discardChanges(): void {
    if (!blockedAction) return;
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  const discardSheet = (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={title}
      message="What you entered won't be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );

  return { discardSheet, leaveScreen };
}
