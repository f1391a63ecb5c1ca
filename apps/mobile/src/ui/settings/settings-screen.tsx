import { attribution, dateText, dateTimeText } from '@vdr/catalogue';

import { useCatalogueState } from '@/data/catalogue/state';
import { checkCatalogue } from '@/data/catalogue/sync';
import { turnAlertsOn, useNotificationsAllowed } from '@/data/favourites/permission';
import { changeSettings, useSetting } from '@/data/stored/settings';
import { downloadMessages } from '@/messages/catalogue';
import { commonMessages, sizeText } from '@/messages/common';
import { alertMessages } from '@/messages/favourites';
import { medicinesText } from '@/messages/search';
import { settingsMessages as messages } from '@/messages/settings';

import { Button } from '../kit/button';
import { Card, Fact, Labelled, RowsCard } from '../kit/card';
import { Chip, Wrap } from '../kit/chip';
import { ToggleRow } from '../kit/rows';
import { Text } from '../kit/text';
import { saving, showToast } from '../kit/toast';
import { DownloadProgress } from '../shell/first-download';
import { Page, Screen } from '../shell/screen';
import { LegalNotices } from '../shell/welcome';
import { LegalLinks } from '../subscription/legal-links';
import { SubscriptionSettings } from './subscription-settings';

const SHORT_VERSION = 12;
const THEMES = ['system', 'light', 'dark'] as const;

function ThemeSettings() {
  const current = useSetting('theme');
  return (
    <Labelled label={messages.theme}>
      <Wrap>
        {THEMES.map((theme) => (
          <Chip
            key={theme}
            label={messages.themes[theme]}
            selected={theme === current}
            onPress={() => saving(changeSettings({ theme }))}
          />
        ))}
      </Wrap>
      <Text variant="small" colour="muted">
        {messages.textSize}
      </Text>
    </Labelled>
  );
}

const updateNow = () => void checkCatalogue({ force: true }).then((done) => done && showToast(messages.upToDate));

function CatalogueSettings() {
  const { catalogue, checking, progress, failure } = useCatalogueState();
  const lastSyncAt = useSetting('lastSyncAt');
  const meta = catalogue?.meta;
  return (
    <Labelled label={messages.catalogue}>
      <Card>
        {meta ? (
          <Wrap className="gap-x-6 gap-y-2">
            <Fact label={messages.version} value={meta.version.slice(0, SHORT_VERSION)} />
            <Fact label={messages.dataDate} value={dateText(meta.checkedAt)} />
            <Fact
              label={messages.contents}
              value={`${medicinesText(meta.medicineCount)}, ${sizeText(meta.sizeBytes)}`}
            />
            {lastSyncAt && <Fact label={messages.lastCheck} value={dateTimeText(lastSyncAt)} />}
          </Wrap>
        ) : (
          <Text>{failure ? downloadMessages.causes[failure] : messages.noCatalogue}</Text>
        )}
        {progress && <DownloadProgress progress={progress} />}
        <Button label={messages.updateNow} busy={checking} onPress={updateNow} />
        {meta && (
          <Text variant="small" colour="muted">
            {attribution(meta.checkedAt, meta.fictitious)}
          </Text>
        )}
      </Card>
    </Labelled>
  );
}

function AlertSettings() {
  const alertsOn = useSetting('alertsOn');
  const allowed = useNotificationsAllowed();
  return (
    <Labelled label={messages.alerts}>
      <RowsCard>
        <ToggleRow
          label={messages.alertsToggle}
          value={alertsOn}
          onChange={(on) => saving(on ? turnAlertsOn() : changeSettings({ alertsOn: false }))}
        />
      </RowsCard>
      {alertsOn && allowed === false && (
        <>
          <Text variant="small" colour="muted">
            {messages.alertsBlocked}
          </Text>
          <Button
            kind="secondary"
            label={alertMessages.allow}
            onPress={() => saving(turnAlertsOn().then((granted) => granted || showToast(messages.allowInSystem)))}
          />
        </>
      )}
    </Labelled>
  );
}

export function SettingsScreen() {
  return (
    <Screen title={commonMessages.settings} kind="modal">
      <Page>
        <ThemeSettings />
        <CatalogueSettings />
        <AlertSettings />
        <SubscriptionSettings />
        <Labelled label={messages.legal}>
          <LegalNotices />
          <LegalLinks />
        </Labelled>
      </Page>
    </Screen>
  );
}
