import { recordWords, type DocType, type MedicineRecord } from '@vdr/catalogue';
import { View } from 'react-native';

import { useRecord } from '@/data/catalogue/queries';
import { deleteDocument, saveDocument, type LocalDocument } from '@/data/documents/documents';
import { useDocument } from '@/data/documents/use-document';
import { reasonOf } from '@/data/failure';
import { commonMessages } from '@/messages/common';
import { documentMessages as messages } from '@/messages/documents';

import { Button } from '../kit/button';
import { haptics } from '../kit/haptics';
import { TriangleAlert, WifiOff } from '../kit/icons';
import { ToggleRow } from '../kit/rows';
import { Loading, StateView } from '../kit/states';
import { Text } from '../kit/text';
import { saving, showToast } from '../kit/toast';
import { OfficialRecordButton } from '../record/record-header';
import { Page, Screen } from '../shell/screen';
import { Viewer } from './viewer';

interface Props {
  medicineId: string;
  docType: DocType;
  firstPage: number;
}

const save = (document: LocalDocument) =>
  saveDocument(document).then(haptics.saved, (error: unknown) =>
    showToast(reasonOf(error) === 'noSpace' ? messages.noSpace : commonMessages.saveFailed),
  );

function Document({ medicineId, docType, firstPage, record }: Props & { record: MedicineRecord | null }) {
  const { query, refresh, saved, outdated } = useDocument(medicineId, docType, record);
  const document = query.data;

  if (!document) {
    if (!query.isError || query.isFetching) return <Loading />;
    const reason = reasonOf(query.error);
    const offline = reason === 'offline';
    return (
      <Page>
        <StateView
          icon={offline ? WifiOff : TriangleAlert}
          title={offline ? messages.unavailableOffline : messages.failed}
          reason={messages.causes[reason]}
          action={{ label: commonMessages.retry, onPress: () => void query.refetch() }}
        >
          {record && !offline && <OfficialRecordButton record={record} />}
        </StateView>
      </Page>
    );
  }

  const controls = (
    <>
      {outdated && (
        <View className="gap-1 px-4 pt-2">
          <Text role="alert" variant="smallStrong">
            {refresh.isError ? messages.refreshFailed : messages.outdated}
          </Text>
          <Button kind="secondary" label={messages.refresh} busy={refresh.isPending} onPress={() => refresh.mutate()} />
        </View>
      )}
      <ToggleRow
        label={messages.save}
        value={Boolean(saved)}
        onChange={() => (saved ? saving(deleteDocument(saved)) : void save(document))}
      />
    </>
  );
  return <Viewer key={document.localPath} document={document} firstPage={firstPage} controls={controls} />;
}

export function DocumentScreen(props: Props) {
  // A saved document opens even where its medicine's record is gone or unreadable.
  const { data, isPending } = useRecord(props.medicineId);
  return (
    <Screen title={recordWords.documents[props.docType]} kind="detail">
      {isPending ? <Loading /> : <Document {...props} record={data?.record ?? null} />}
    </Screen>
  );
}
