export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, and tells whether the answer was yes. */
  requestPermission(): Promise<boolean>;
  /** Replaces the previous alert, so that posting twice shows one. */
  post(alert: { title: string; body: string }): Promise<void>;
  /** Takes the alert off the tray. */
  withdraw(): Promise<void>;
  /** Calls back when the alert is tapped, also if that tap started the app. Returns how to stop. */
  onTap(listener: () => void): () => void;
}

export const ALERT_ID = 'favourite-changes';
