import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { QueueItem } from '../../offline/queueItem';
import { selectQueueItems } from '../../offline/queueSlice';
import { useAppSelector } from '../../store/hooks';
import type { Tone } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconComponent } from '../common/Icon';
import { Row } from '../common/Row';
import { formatQueueCount } from './describeQueueItem';

interface SyncStatus {
  message: string;
  icon: IconComponent;
  tone: Tone;
}

function getSyncStatus(items: QueueItem[], isOnline: boolean): SyncStatus | null {
  const waitingItems = items.filter((item) => item.refusalCode === null);
  const refusedItems = items.filter((item) => item.refusalCode !== null);

  if (!isOnline) {
    const detail =
      waitingItems.length > 0
        ? `${formatQueueCount(waitingItems)} will send later.`
        : 'You can still log cleanups.';
    return { message: `You're offline. ${detail}`, icon: CloudOff, tone: 'points' };
  }
  if (refusedItems.length > 0) {
    const verb = refusedItems.length === 1 ? 'needs' : 'need';
    const message = `${formatQueueCount(refusedItems)} ${verb} a fix.`;
    return { message, icon: CircleAlert, tone: 'error' };
  }
  if (waitingItems.length > 0) {
    const message = `Sending ${formatQueueCount(waitingItems)}…`;
    return { message, icon: CloudUpload, tone: 'points' };
  }
  return null;
}

/** Renders nothing while the app is online and the queue is empty. */
export function SyncBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const items = useAppSelector(selectQueueItems);
  const status = getSyncStatus(items, useIsOnline());
  if (!status) return null;

  const { message, icon, tone } = status;
  const hasItems = items.length > 0;
  return (
    <Card
      tone={tone}
      onPress={hasItems ? () => navigation.navigate('PendingItems') : undefined}
      style={styles.banner}
    >
      <Row>
        <Icon icon={icon} color={tone} />
        <AppText
          variant="caption"
          color={tone}
          aria-live="polite"
          maxFontSizeMultiplier={1.4}
          style={styles.message}
        >
          {message}
        </AppText>
        {hasItems && <Icon icon={ChevronRight} color={tone} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.md },
  message: { flex: 1 },
});
