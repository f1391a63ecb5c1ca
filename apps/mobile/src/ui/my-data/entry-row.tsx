import type { Tone } from '@vdr/catalogue';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { commonMessages } from '@/messages/common';

import { IconButton } from '../kit/button';
import { Card } from '../kit/card';
import { Icon } from '../kit/icon';
import { Trash } from '../kit/icons';
import { Text } from '../kit/text';
import { TouchArea } from '../kit/touch-area';
import { useCramped } from '../theme/theme';

/** How far a row must be dragged, so that scrolling does not delete. */
const SWIPE_DISTANCE = 96;

interface Props {
  title: string;
  detail: string;
  tone?: Tone | null;
  onOpen: () => void;
  onDelete: () => void;
}

const behindRow = () => (
  <View aria-hidden className="flex-1 items-end justify-center rounded-card bg-divider pr-6">
    <Icon icon={Trash} colour="main" />
  </View>
);

/** A row of Mis datos. A swipe deletes it, and so does its button. */
export function EntryRow({ title, detail, tone, onOpen, onDelete, children }: PropsWithChildren<Props>) {
  const cramped = useCramped();
  return (
    <View className="px-4 pt-2">
      <Swipeable renderRightActions={behindRow} rightThreshold={SWIPE_DISTANCE} onSwipeableOpen={onDelete}>
        <Card tone={tone} className={cramped ? 'items-end' : 'flex-row items-start'}>
          <View className={cramped ? 'self-stretch pr-2' : 'min-w-0 flex-1'}>
            <TouchArea onPress={onOpen}>
              <View className="gap-1 py-2.5 pl-3.5">
                <Text variant="strong">{title}</Text>
                {children}
                <Text variant="figureSmall" colour="muted">
                  {detail}
                </Text>
              </View>
            </TouchArea>
          </View>
          <IconButton label={commonMessages.deleteItem(title)} icon={Trash} onPress={onDelete} />
        </Card>
      </Swipeable>
    </View>
  );
}
