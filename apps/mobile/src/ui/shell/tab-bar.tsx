import { countText } from '@vdr/catalogue';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStored } from '@/data/stored/store';
import { commonMessages, tabNames } from '@/messages/common';
import { favouriteMessages } from '@/messages/favourites';

import { Icon } from '../kit/icon';
import { Calculator, FolderHeart, Network, Search, Stethoscope } from '../kit/icons';
import { Text } from '../kit/text';
import { useTextScale } from '../theme/system';
import { useCramped } from '../theme/theme';
import { showTab } from './routes';

const MY_DATA = '/mis-datos';
const TABS = [
  { path: '/', label: tabNames.search, icon: Search },
  { path: '/indicaciones', label: tabNames.indications, icon: Stethoscope },
  { path: '/atcvet', label: tabNames.atcvet, icon: Network },
  { path: '/calculadoras', label: tabNames.calculators, icon: Calculator },
  { path: MY_DATA, label: tabNames.myData, icon: FolderHeart },
];
/** The width of the longest label at the usual text size. */
const WIDEST_LABEL = 77;

function Badge({ count, className = '' }: { count: number; className?: string }) {
  return (
    <View className={`min-w-4 items-center rounded-full bg-on-bar px-1 ${className}`}>
      <Text variant="tiny" colour="bar">
        {countText(count)}
      </Text>
    </View>
  );
}

/** It stays in view on detail screens, and wraps onto two lines where large text needs them. */
export function TabBar() {
  const pathname = usePathname();
  const [current, setCurrent] = useState('/');
  if (pathname !== current && TABS.some(({ path }) => path === pathname)) setCurrent(pathname);

  const changed = useStored(({ favourite }) => [...favourite.values()].filter((each) => each.changed).length);
  const { bottom } = useSafeAreaInsets();
  const fitsEqually = useWindowDimensions().width / TABS.length >= WIDEST_LABEL * useTextScale();
  const cramped = useCramped();

  return (
    <View
      role="tablist"
      aria-label={tabNames.label}
      className="flex-row flex-wrap bg-bar"
      style={{ paddingBottom: bottom }}
    >
      {TABS.map(({ path, label, icon }) => {
        const selected = path === current;
        const colour = selected ? 'on-bar' : 'on-bar-muted';
        const count = path === MY_DATA ? changed : 0;
        return (
          <Pressable
            key={path}
            role="tab"
            aria-selected={selected}
            aria-label={count > 0 ? commonMessages.withCount(label, favouriteMessages.withChanges(count)) : label}
            onPress={() => showTab(path)}
            className={`min-h-11 min-w-11 grow items-center justify-center gap-0.5 py-1.5 active:opacity-60 ${fitsEqually ? 'basis-0' : 'px-0.5'} ${cramped ? 'flex-row' : ''} ${cramped && selected ? 'bg-bar-active' : ''}`}
          >
            {!cramped && (
              <View className={`rounded-full px-3 py-0.5 ${selected ? 'bg-bar-active' : ''}`}>
                <Icon icon={icon} colour={colour} size={22} />
                {count > 0 && <Badge count={count} className="absolute -top-1 left-8" />}
              </View>
            )}
            <Text variant="tiny" colour={colour}>
              {label}
            </Text>
            {cramped && count > 0 && <Badge count={count} className="ml-1" />}
          </Pressable>
        );
      })}
    </View>
  );
}
