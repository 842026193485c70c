import type { ReactElement } from 'react';

import { useEventRemindersPreference } from '../../hooks/useEventRemindersPreference';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { SkeletonRows } from '../common/SkeletonRows';
import { Stack } from '../common/Stack';
import { SwitchRow } from '../common/SwitchRow';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';
import { useNotificationTopics } from './useNotificationTopics';

function TopicSwitches(): ReactElement {
  const { topics, isError, refetch, setTopicEnabled } = useNotificationTopics();

  if (!topics) {
    if (!isError) return <SkeletonRows rowCount={3} />;
    return (
      <Notice
        message="Couldn't load your other notification settings."
        actionLabel="Try again"
        onAction={refetch}
      />
    );
  }
  return (
    <>
      {topics.map((topic) => (
        <SwitchRow
          key={topic.title}
          title={topic.title}
          subtitle={topic.subtitle}
          value={topic.isEnabled}
          onChange={(isEnabled) => void setTopicEnabled(topic, isEnabled)}
        />
      ))}
    </>
  );
}

export function NotificationPreferencesCard(): ReactElement {
  const [areRemindersEnabled, setRemindersEnabled] = useEventRemindersPreference();

  return (
    <Stack>
      <NotificationPermissionNotice />
      <Card>
        <Stack gap="xs">
          <SwitchRow
            title="Event reminders"
            subtitle="Before an event you're going to"
            value={areRemindersEnabled}
            onChange={setRemindersEnabled}
          />
          <TopicSwitches />
        </Stack>
      </Card>
    </Stack>
  );
}
