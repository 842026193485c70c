import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export interface BackButtonHandlers {
  /** Adds the Back button of a pushed screen. */
  onBack?: () => void;
  /** Adds the Close button of a modal screen. */
  onClose?: () => void;
}

interface BackButtonProps extends BackButtonHandlers {
  variant?: 'surface' | 'floating';
}

export function BackButton({ onBack, onClose, variant }: BackButtonProps): ReactElement | null {
  if (onBack) {
    return <IconButton icon={ChevronLeft} aria-label="Back" variant={variant} onPress={onBack} />;
  }
  if (onClose) {
    return <IconButton icon={X} aria-label="Close" variant={variant} onPress={onClose} />;
  }
  return null;
}
