import { changeWords, SEVERITIES, type Change } from '@vdr/catalogue';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, View } from 'react-native';

import type { ShownRecord } from '@/data/catalogue/queries';
import { addFavourite, markSeen, removeFavourite } from '@/data/favourites/actions';
import { turnAlertsOn, useNotificationsAllowed } from '@/data/favourites/permission';
import { changeSettings, useSetting } from '@/data/stored/settings';
import { useStored } from '@/data/stored/store';
import { alertMessages, favouriteMessages as messages } from '@/messages/favourites';

import { Button, IconButton } from '../kit/button';
import { Card, Notice } from '../kit/card';
import { Wrap } from '../kit/chip';
import { haptics } from '../kit/haptics';
import { History, Star } from '../kit/icons';
import { Text } from '../kit/text';
import { saving, showToast, withUndo } from '../kit/toast';
import { toneOfChanges } from './severity';

const useFavourite = (medicineId: string) => useStored(({ favourite }) => favourite.get(medicineId));

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A record left open under another screen, or in a pocket, is not being read. */
function useInView(): boolean {
  const inForeground = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  return useIsFocused() && inForeground;
}

export function FavouriteToggle({ shown }: { shown: ShownRecord }) {
  const { id } = shown.record;
  const favourite = useFavourite(id);

  async function add() {
    await addFavourite(shown);
    haptics.saved();
    showToast(messages.added);
  }

  return (
    <IconButton
      label={favourite ? messages.remove : messages.add}
      icon={Star}
      colour="on-bar"
      filled={Boolean(favourite)}
      onPress={() => (favourite ? withUndo(messages.removed, removeFavourite(id)) : saving(add()))}
    />
  );
}

/** Gives the reason before the system asks, once, at the first favourite. */
export function AlertsOffer({ medicineId }: { medicineId: string }) {
  const favourite = useFavourite(medicineId);
  const alertsOn = useSetting('alertsOn');
  const asked = useSetting('permissionAsked');
  const allowed = useNotificationsAllowed();
  if (!favourite || !alertsOn || asked || allowed !== false) return null;
  return (
    <Notice title={alertMessages.askTitle} detail={alertMessages.askReason}>
      <Wrap className="gap-2 pt-1">
        <Button label={alertMessages.allow} onPress={() => saving(turnAlertsOn())} />
        <Button
          kind="link"
          label={alertMessages.notNow}
          onPress={() => saving(changeSettings({ permissionAsked: true }))}
        />
      </Wrap>
    </Notice>
  );
}

function ChangeList({ title, changes }: { title: string; changes: readonly Change[] }) {
  return (
    <Card tone={toneOfChanges(changes)}>
      <Text role="heading" aria-level={2} variant="lead">
        {title}
      </Text>
      {SEVERITIES.map((severity) => {
        const lines = changes.filter((change) => change.severity === severity);
        return (
          lines.length > 0 && (
            <View key={severity} className="gap-1">
              <Text variant="label" colour="muted">
                {changeWords.severity[severity]}
              </Text>
              {lines.map(({ text }) => (
                <Text key={text} selectable>
                  {text}
                </Text>
              ))}
            </View>
          )
        );
      })}
    </Card>
  );
}

/** Opening a changed favourite shows what changed and clears its badge. On later visits that is one tap away. */
export function WhatChanged({ shown: { record, listed } }: { shown: ShownRecord }) {
  const favourite = useFavourite(record.id);
  const inView = useInView();
  const [state, setState] = useState<'folded' | 'news' | 'reopened'>('folded');
  const unread = favourite?.changed === true && favourite.latestHash === record.contentHash;
  if (unread && state !== 'news') setState('news');

  useEffect(() => {
    if (unread && inView) saving(markSeen(record.id, record.contentHash));
  }, [unread, inView, record]);

  const last = favourite?.lastRead;
  // The record of a medicine that has gone already opens with that news.
  const changes = (unread ? favourite.changes : (last?.changes ?? [])).filter(
    ({ text }) => listed || text !== changeWords.vanished,
  );
  if (changes.length === 0) return null;
  if (state === 'news' || !last) return <ChangeList title={messages.whatChanged} changes={changes} />;
  if (state === 'reopened') return <ChangeList title={messages.lastChange(last.at)} changes={changes} />;
  return (
    <Button kind="secondary" icon={History} label={messages.lastChange(last.at)} onPress={() => setState('reopened')} />
  );
}
