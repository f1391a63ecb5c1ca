import { useLocalSearchParams } from 'expo-router';

import { DocumentScreen } from '@/ui/documents/document-screen';
import { docTypeFrom, pageFrom, type DocumentParams } from '@/ui/shell/routes';

export default function DocumentRoute() {
  const params = useLocalSearchParams<DocumentParams>();
  return <DocumentScreen medicineId={params.id} docType={docTypeFrom(params)} firstPage={pageFrom(params)} />;
}
