import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { BlockSheet } from './BlockSheet';
import { FlagSheet } from './FlagSheet';
import { formatFlagLabel, type SafetyTarget } from './safetyTarget';

type SheetName = 'menu' | 'flag' | 'block';

interface SafetyMenu {
  /** Flag and Block, for a menu that has other actions. Empty for the viewer's own content. */
  listSafetyActions: (target: SafetyTarget) => SheetAction[];
  openSafetySheet: (name: SheetName, target: SafetyTarget) => void;
  /** Render once, outside any list row. */
  safetySheets: ReactNode;
}

/** `onBlocked` lets a screen that shows the blocked user's content close itself. */
export function useSafetyMenu({ onBlocked }: { onBlocked?: () => void } = {}): SafetyMenu {
  const viewerId = useCurrentUser().id;
  const [selectedTarget, setSelectedTarget] = useState<SafetyTarget | null>(null);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function openSafetySheet(name: SheetName, target: SafetyTarget): void {
    setSelectedTarget(target);
    setOpenSheet(name);
  }

  function listSafetyActions(target: SafetyTarget): SheetAction[] {
    if (target.author?.id === viewerId) return [];
    const actions: SheetAction[] = [
      {
        label: formatFlagLabel(target),
        icon: Flag,
        tone: 'report',
        onPress: () => openSafetySheet('flag', target),
      },
    ];
    if (target.author) {
      actions.push({
        label: `Block ${target.author.displayName}`,
        icon: Ban,
        destructive: true,
        onPress: () => openSafetySheet('block', target),
      });
    }
    return actions;
  }

  const safetySheets = selectedTarget && (
    <>
      <ActionSheet
        visible={openSheet === 'menu'}
        title={selectedTarget.author?.displayName ?? 'Something wrong?'}
        actions={listSafetyActions(selectedTarget)}
        onClose={closeSheet}
      />
      <FlagSheet
        key={selectedTarget.reference}
        target={selectedTarget}
        visible={openSheet === 'flag'}
        onBlockAuthor={() => setOpenSheet('block')}
        onClose={closeSheet}
      />
      {selectedTarget.author && (
        <BlockSheet
          user={selectedTarget.author}
          visible={openSheet === 'block'}
          onBlocked={onBlocked}
          onClose={closeSheet}
        />
      )}
    </>
  );

  return { listSafetyActions, openSafetySheet, safetySheets };
}
