import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { IconButton } from '../common/IconButton';
import { formatFlagLabel, type SafetyTarget } from './safetyTarget';
import { useSafetyMenu } from './useSafetyMenu';

interface SafetyMenuButtonProps {
  target: SafetyTarget;
  variant?: 'floating' | 'surface';
  onBlocked?: () => void;
}

/** A header button for someone else's content. With no author to block, it skips the menu. */
export function SafetyMenuButton({
  target,
  variant = 'floating',
  onBlocked,
}: SafetyMenuButtonProps): ReactElement {
  const { openSafetySheet, safetySheets } = useSafetyMenu({ onBlocked });

  return (
    <>
      <IconButton
        icon={target.author ? Ellipsis : Flag}
        variant={variant}
        aria-label={target.author ? 'Flag or block' : formatFlagLabel(target)}
        onPress={() => openSafetySheet(target.author ? 'menu' : 'flag', target)}
      />
      {safetySheets}
    </>
  );
}
