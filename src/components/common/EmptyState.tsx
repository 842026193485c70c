import type { ReactElement } from 'react';

import { EmptyIllustration, type EmptyIllustrationName } from '../illustrations/EmptyIllustration';
import { Button } from './Button';
import { StateMessage } from './StateMessage';

interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: EmptyIllustrationName;
  actionLabel?: string;
  onAction?: () => unknown;
  card?: boolean;
}

export function EmptyState({
  illustration = 'bags',
  actionLabel,
  onAction,
  ...messageProps
}: EmptyStateProps): ReactElement {
  return (
    <StateMessage
      {...messageProps}
      graphic={<EmptyIllustration name={illustration} />}
      action={
        actionLabel && onAction ? (
          <Button label={actionLabel} size="small" onPress={onAction} />
        ) : null
      }
    />
  );
}
