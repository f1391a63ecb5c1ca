import { View } from 'react-native';

import { percentOf, type Progress } from '@/data/catalogue/assemble';
import { useCatalogueState } from '@/data/catalogue/state';
import { checkCatalogue } from '@/data/catalogue/sync';
import { isNetworkFault } from '@/data/failure';
import { appName } from '@/messages/app-name';
import { downloadMessages as messages } from '@/messages/catalogue';
import { commonMessages } from '@/messages/common';

import { Download, TriangleAlert, WifiOff } from '../kit/icons';
import { StateView } from '../kit/states';
import { Text } from '../kit/text';
import { Page, Screen, type ScreenKind } from './screen';

export function DownloadProgress({ progress }: { progress: Progress | null }) {
  const percent = progress ? percentOf(progress) : 0;
  return (
    <View className="gap-2 self-stretch pt-2">
      <View
        role="progressbar"
        aria-label={messages.title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-divider"
      >
        <View className="h-2 bg-brand" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="figureSmall" className="text-center">
        {progress ? messages.progress(progress.received, progress.total, percent) : messages.connecting}
      </Text>
    </View>
  );
}

export function FirstDownload({ kind }: { kind: ScreenKind }) {
  const { failure, progress } = useCatalogueState();
  const offline = isNetworkFault(failure);
  return (
    <Screen title={appName} kind={kind}>
      <Page>
        {failure ? (
          <StateView
            icon={offline ? WifiOff : TriangleAlert}
            title={offline ? messages.needsConnection : messages.failed}
            reason={messages.causes[failure]}
            action={{ label: commonMessages.retry, onPress: () => void checkCatalogue({ force: true }) }}
          />
        ) : (
          <StateView icon={Download} title={messages.title} reason={messages.reason}>
            <DownloadProgress progress={progress} />
          </StateView>
        )}
      </Page>
    </Screen>
  );
}
