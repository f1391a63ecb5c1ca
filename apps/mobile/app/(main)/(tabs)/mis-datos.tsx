import { useLocalSearchParams } from 'expo-router';

import { MyDataScreen } from '@/ui/my-data/my-data-screen';

export default function MyDataRoute() {
  const { ver } = useLocalSearchParams<{ ver?: string }>();
  return <MyDataScreen segment={ver} />;
}
