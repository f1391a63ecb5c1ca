import { useEffect, useMemo } from 'react';

import { useRecord } from '@/data/catalogue/queries';
import { useCatalogue } from '@/data/catalogue/state';
import { rememberView } from '@/data/history';
import { problemMessages } from '@/messages/common';
import { recordMessages as messages } from '@/messages/record';

import { SearchX } from '../kit/icons';
import { StateView } from '../kit/states';
import { saving } from '../kit/toast';
import { Unread } from '../shell/problems';
import { go, speciesFrom, type RecordParams } from '../shell/routes';
import { Page, Screen } from '../shell/screen';
import { FavouriteToggle } from './favourite';
import { RecordPage } from './record-page';

export function RecordScreen({ id, cn, especie, categoria }: RecordParams) {
  const { index } = useCatalogue();
  const read = useRecord(id);
  const shown = read.data;
  const searched = useMemo(() => speciesFrom({ especie, categoria }, index), [especie, categoria, index]);

  const { name, registrationNumber } = shown?.record ?? {};
  useEffect(() => {
    if (name && registrationNumber) saving(rememberView({ medicineId: id, medicineName: name, registrationNumber }));
  }, [id, name, registrationNumber]);

  return (
    <Screen title={messages.title} kind="detail" actions={shown && <FavouriteToggle shown={shown} />}>
      {shown === undefined && <Unread query={read} />}
      {shown === null && (
        <Page>
          <StateView
            icon={SearchX}
            title={messages.notListedTitle}
            reason={messages.notListedReason}
            action={{ label: problemMessages.goToSearch, onPress: go.search }}
          />
        </Page>
      )}
      {shown && <RecordPage shown={shown} searched={searched} nationalCode={cn} />}
    </Screen>
  );
}
