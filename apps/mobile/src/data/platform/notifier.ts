import notifee, { AuthorizationStatus, EventType, type Event, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';

import { alertMessages } from '@/messages/favourites';

import { ALERT_ID, type Notifier } from './notifier-contract';

const allows = ({ authorizationStatus }: NotificationSettings) => authorizationStatus >= AuthorizationStatus.AUTHORIZED;

let tapListener: (() => void) | null = null;
let tapWaiting = false;

function tapped() {
  tapWaiting = tapListener === null;
  tapListener?.();
}

async function handle({ type }: Event) {
  if (type === EventType.PRESS) tapped();
}

// Notifee wants its background handler before any component exists.
notifee.onBackgroundEvent(handle);
notifee.onForegroundEvent(handle);

export const notifier: Notifier = {
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  requestPermission: async () => allows(await notifee.requestPermission()),

  async post({ title, body }) {
    const channelId = await notifee.createChannel({ id: ALERT_ID, name: alertMessages.channel });
    await notifee.displayNotification({
      id: ALERT_ID,
      title,
      body,
      android: { channelId, smallIcon: 'notification_icon', pressAction: { id: 'default' } },
    });
  },

  withdraw: () => notifee.cancelNotification(ALERT_ID),

  onTap(listener) {
    tapListener = listener;
    if (tapWaiting) {
      tapped();
    } else if (Platform.OS === 'android') {
      // iOS reports the tap that started the app as an event; Android has to be asked.
      void notifee.getInitialNotification().then((initial) => initial && tapped());
    }
    return () => {
      tapListener = null;
    };
  },
};
