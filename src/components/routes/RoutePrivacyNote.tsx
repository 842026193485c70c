import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';

export function RoutePrivacyNote(): ReactElement {
  return (
    <Row gap="sm">
      <Icon icon={EyeOff} size={16} color="muted" />
      <Stack grow>
        <AppText variant="caption" color="muted">
          Only you see where this route starts and ends.
        </AppText>
      </Stack>
    </Row>
  );
}
