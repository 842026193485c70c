import type { ReactElement } from 'react';

import type { Tone } from '../../styles/theme';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Stack } from './Stack';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconComponent;
  tone?: Tone;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  /** Also called before an action's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Stack gap="xs">
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.destructive ? 'error' : 'text'}
            subtitle={action.description}
            icon={action.icon}
            tone={action.destructive ? 'error' : action.tone}
            trailing={null}
            disabled={action.disabled}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </Stack>
    </Sheet>
  );
}
