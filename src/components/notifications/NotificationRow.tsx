import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { NotificationRead } from '../../api/generated/endpoints';
import { getNotificationKindConfig } from '../../notifications/notificationKinds';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/tokens';
import { formatRelativeTime } from '../../utils/formatTime';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';

interface NotificationRowProps {
  notification: NotificationRead;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const styles = useStyles();
  const { kind, title, body, createdAt, readAt } = notification;
  const { icon, tone } = getNotificationKindConfig(kind);
  const isUnread = readAt === null;
  const relativeTime = formatRelativeTime(createdAt);

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      titleLines={3}
      subtitle={body}
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}. ${body} ${relativeTime}`}
      trailing={<View style={[styles.indicator, isUnread && styles.unreadIndicator]} />}
      onPress={onPress}
    >
      <AppText
        variant={isUnread ? 'captionStrong' : 'caption'}
        color={isUnread ? 'contribution' : 'muted'}
      >
        {relativeTime}
      </AppText>
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: { width: 10, height: 10, borderRadius: radii.full },
  unreadIndicator: { backgroundColor: colors.accent },
}));
