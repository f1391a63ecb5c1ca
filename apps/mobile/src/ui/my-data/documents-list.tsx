import { dateText, joined, recordWords } from '@vdr/catalogue';

import { useRecord } from '@/data/catalogue/queries';
import { useHasCatalogue } from '@/data/catalogue/state';
import { deleteDocument, savedDocId, sourceChanged, type SavedDoc } from '@/data/documents/documents';
import { useStored } from '@/data/stored/store';
import { sizeText } from '@/messages/common';
import { documentMessages as messages } from '@/messages/documents';

import { FileText } from '../kit/icons';
import { Text } from '../kit/text';
import { saving, showToast } from '../kit/toast';
import { go } from '../shell/routes';
import { EntryList } from './entry-list';
import { EntryRow } from './entry-row';

function OutdatedMark({ saved }: { saved: SavedDoc }) {
  const record = useRecord(saved.medicineId).data?.record;
  return record && sourceChanged(saved, record) ? <Text variant="smallStrong">{messages.outdated}</Text> : null;
}

const documentRow = (saved: SavedDoc, hasCatalogue: boolean) => (
  <EntryRow
    title={saved.medicineName}
    detail={joined([sizeText(saved.sizeBytes), dateText(saved.savedAt)])}
    onOpen={() => go.document(saved.medicineId, saved.docType)}
    onDelete={() => saving(deleteDocument(saved).then(() => showToast(messages.deleted)))}
  >
    <Text>{recordWords.documents[saved.docType]}</Text>
    {hasCatalogue && <OutdatedMark saved={saved} />}
  </EntryRow>
);

export function DocumentsList() {
  const hasCatalogue = useHasCatalogue();
  const items = [...useStored(({ savedDoc }) => savedDoc).values()].sort(
    (a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt),
  );
  return (
    <EntryList
      items={items}
      keyOf={savedDocId}
      row={(saved) => documentRow(saved, hasCatalogue)}
      icon={FileText}
      messages={messages}
    />
  );
}
