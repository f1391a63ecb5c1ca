import { useLocalSearchParams } from 'expo-router';

import { RecordScreen } from '@/ui/record/record-screen';
import type { RecordParams } from '@/ui/shell/routes';

export default function RecordRoute() {
  const params = useLocalSearchParams<RecordParams>();
  return <RecordScreen key={params.id} {...params} />;
}
