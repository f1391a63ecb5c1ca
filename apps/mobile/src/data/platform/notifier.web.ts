import { ALERT_ID, type Notifier } from './notifier-contract';

const supported = typeof Notification !== 'undefined';
let alert: Notification | undefined;
let tapListener: (() => void) | null = null;

export const notifier: Notifier = {
  isAllowed: async () => supported && Notification.permission === 'granted',
  requestPermission: async () => supported && (await Notification.requestPermission()) === 'granted',

  async post({ title, body }) {
    alert = new Notification(title, { body, tag: ALERT_ID, lang: 'es' });
    alert.onclick = () => {
      window.focus();
      tapListener?.();
    };
  },

  withdraw: async () => alert?.close(),

  onTap(listener) {
    tapListener = listener;
    return () => {
      tapListener = null;
    };
  },
};
