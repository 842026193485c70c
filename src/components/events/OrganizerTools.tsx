import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRead } from '../../api/generated/endpoints';
import { useEventFiles } from '../../hooks/events/useEventFiles';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { type EventPhase, isFinished } from '../../utils/eventTime';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon, type IconComponent } from '../common/Icon';
import { Row } from '../common/Row';

interface ToolButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => unknown;
}

function ToolButton({ label, icon, onPress }: ToolButtonProps): ReactElement {
  const style = useIsLargeText() ? styles.fullWidthButton : styles.tileButton;
  return (
    <Card tone="event" aria-label={label} onPress={onPress} style={style}>
      <Icon icon={icon} color="event" />
      <AppText variant="captionStrong" color="event" align="center">
        {label}
      </AppText>
    </Card>
  );
}

export function OrganizerTools({
  event,
  phase,
}: {
  event: EventRead;
  phase: EventPhase;
}): ReactElement {
  const { navigate } = useAppNavigation();
  const { isDownloading, shareEventAttendance } = useEventFiles();
  const params = { eventId: event.id };

  return (
    <Row role="toolbar" aria-label="Organizer tools" gap="sm" align="stretch" wrap>
      {!isFinished(phase) && (
        <ToolButton
          label="Join code"
          icon={KeyRound}
          onPress={() => navigate('EventJoinCode', params)}
        />
      )}
      <ToolButton
        label="Roster"
        icon={ClipboardList}
        onPress={() => navigate('EventRoster', params)}
      />
      {!isFinished(phase) && (
        <ToolButton label="Edit" icon={Pencil} onPress={() => navigate('EventForm', params)} />
      )}
      {phase === 'ended' && (
        <ToolButton
          label={isDownloading ? 'Exporting…' : 'Export attendance'}
          icon={Sheet}
          onPress={() => isDownloading || shareEventAttendance(event)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  fullWidthButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    paddingVertical: spacing.sm,
  },
  tileButton: { flex: 1, alignItems: 'center', gap: 2, padding: spacing.sm, paddingTop: 10 },
});
