import { View } from 'react-native';

import { changeSettings } from '@/data/stored/settings';
import { appName } from '@/messages/app-name';
import { noticeMessages as messages } from '@/messages/catalogue';

import { Button } from '../kit/button';
import { Notice } from '../kit/card';
import { Icon } from '../kit/icon';
import { PawPrint } from '../kit/icons';
import { Text } from '../kit/text';
import { saving } from '../kit/toast';
import { BareScreen } from './bare-screen';

export function LegalNotices() {
  return (
    <>
      <Notice title={messages.professionalTitle} detail={messages.professional} />
      <Notice title={messages.independenceTitle} detail={messages.independence} />
    </>
  );
}

const accept = () => saving(changeSettings({ disclaimerAcceptedAt: new Date().toISOString() }));

export function Welcome() {
  return (
    <BareScreen footer={<Button label={messages.accept} onPress={accept} />}>
      <View className="gap-2 pb-2 pt-10">
        <View className="mb-2 h-16 w-16 items-center justify-center rounded-card bg-brand">
          <Icon icon={PawPrint} colour="on-brand" size={36} />
        </View>
        <Text role="heading" aria-level={1} variant="display">
          {appName}
        </Text>
        <Text colour="muted">{messages.tagline}</Text>
      </View>
      <LegalNotices />
    </BareScreen>
  );
}
