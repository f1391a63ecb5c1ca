import type { Item } from './schema';
import { ONLY, stored, update, useStored } from './store';

export type Settings = Item<'settings'>;

const DEFAULTS: Settings = {
  theme: 'system',
  alertsOn: true,
  disclaimerAcceptedAt: null,
  lastSyncAt: null,
  permissionAsked: false,
  reviewedVersion: null,
};

export const currentSettings = (): Settings => stored().settings.get(ONLY) ?? DEFAULTS;

export const useSetting = <Key extends keyof Settings>(key: Key): Settings[Key] =>
  useStored(({ settings }) => (settings.get(ONLY) ?? DEFAULTS)[key]);

export const changeSettings = (changes: Partial<Settings>): Promise<void> =>
  update('settings', ONLY, (settings = DEFAULTS) => ({ ...settings, ...changes }));
