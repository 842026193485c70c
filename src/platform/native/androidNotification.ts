import notifee, { type AndroidChannel, type NotificationAndroid } from '@notifee/react-native';

import { lightTheme } from '../../styles/theme';

/** The foreground service's notification. */
export const RECORDING_NOTIFICATION_ID = 'route-recording';

/** Creates `channel` if necessary and returns the options that every notification shares. */
export async function prepareAndroidOptions(channel: AndroidChannel): Promise<NotificationAndroid> {
  await notifee.createChannel(channel);
  return {
    channelId: channel.id,
    smallIcon: 'ic_notification',
    color: lightTheme.tones.contribution.solid,
    // Without a press action, a tap does not open the app.
    pressAction: { id: 'default' },
  };
}
