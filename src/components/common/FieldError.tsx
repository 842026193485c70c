import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} size={16} color="error" />
      <AppText role="alert" variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
