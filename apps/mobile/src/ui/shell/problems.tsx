import type { UseQueryResult } from '@tanstack/react-query';
import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';

import { appName } from '@/messages/app-name';
import { commonMessages, problemMessages as messages } from '@/messages/common';

import { SearchX, TriangleAlert } from '../kit/icons';
import { Loading, StateView } from '../kit/states';
import { Themed } from '../theme/theme';
import { BareScreen } from './bare-screen';
import { go } from './routes';
import { Page, Screen } from './screen';

export function Problem({ title, reason, retry }: { title: string; reason: string; retry: () => unknown }) {
  return (
    <StateView
      icon={TriangleAlert}
      title={title}
      reason={reason}
      action={{ label: commonMessages.retry, onPress: () => void retry() }}
    />
  );
}

/** Nothing is lost: every change, drafts included, is on disk before the screen shows it. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Themed>
      <BareScreen>
        <Problem title={messages.crashTitle} reason={messages.crashReason} retry={retry} />
      </BareScreen>
    </Themed>
  );
}

/** One screen's failure leaves the tabs and the way back working. */
export function ScreenCrash({ retry }: ErrorBoundaryProps) {
  return (
    <Screen title={appName} kind="detail">
      <Page>
        <Problem title={messages.crashTitle} reason={messages.crashReason} retry={retry} />
      </Page>
    </Screen>
  );
}

export function NotFoundScreen() {
  return (
    <Screen title={appName} kind="detail">
      <Page>
        <StateView
          icon={SearchX}
          title={messages.notFoundTitle}
          reason={messages.notFoundReason}
          action={{ label: messages.goToSearch, onPress: go.search }}
        />
      </Page>
    </Screen>
  );
}

/** What stands in for a read of the catalogue that has no answer yet, or failed. */
export function Unread({ query }: { query: Pick<UseQueryResult, 'isError' | 'refetch'> }) {
  return (
    <Page>
      {query.isError ? (
        <Problem title={messages.readTitle} reason={messages.readReason} retry={query.refetch} />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
