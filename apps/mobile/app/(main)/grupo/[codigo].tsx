import { useLocalSearchParams } from 'expo-router';

import { GroupScreen } from '@/ui/atcvet/group-screen';

export default function AtcvetGroupRoute() {
  const { codigo } = useLocalSearchParams<{ codigo: string }>();
  return <GroupScreen code={codigo} />;
}
