import { dateText, joined, recordWords } from '@vdr/catalogue';

import { deleteDocument, savedDocId, type SavedDoc } from '@/data/documents/documents';
import { useStored } from '@/data/stored/store';
import { sizeText } from '@/messages/common';
import { documentMessages as messages } from '@/messages/documents';

import { FileText } from '../kit/icons';
import { Text } from '../kit/text';
import { saving, showToast } from '../kit/toast';
import { go } from '../shell/routes';
import { EntryList } from './entry-list';
import { EntryRow } from './entry-row';

const documentRow = (saved: SavedDoc) => (
  <EntryRow
    title={saved.medicineName}
    detail={joined([sizeText(saved.sizeBytes), dateText(saved.savedAt)])}
    onOpen={() => go.document(saved.medicineId, saved.docType)}
    onDelete={() => saving(deleteDocument(saved).then(() => showToast(messages.deleted)))}
  >
    <Text>{recordWords.documents[saved.docType]}</Text>
  </EntryRow>
);

export function DocumentsList() {
  const items = [...useStored(({ savedDoc }) => savedDoc).values()].sort(
    (a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt),
  );
  return <EntryList items={items} keyOf={savedDocId} row={documentRow} icon={FileText} messages={messages} />;
}
