import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { Button } from './Button';
import type { IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  onRetry?: () => unknown;
  card?: boolean;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  icon = WifiOff,
  onRetry,
  card,
}: ErrorStateProps): ReactElement {
  return (
    <StateMessage
      title={title}
      message={message}
      card={card}
      graphic={<IconTile icon={icon} tone="error" size={56} round />}
      action={
        onRetry && (
          <Button
            label="Try again"
            icon={RotateCw}
            variant="tinted"
            size="small"
            onPress={onRetry}
          />
        )
      }
    />
  );
}
