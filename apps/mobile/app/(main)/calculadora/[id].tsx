import { useLocalSearchParams } from 'expo-router';

import { CalculatorScreen } from '@/ui/calculators/calculator-screen';
import type { CalculatorParams } from '@/ui/shell/routes';

export default function CalculatorRoute() {
  return <CalculatorScreen {...useLocalSearchParams<CalculatorParams>()} />;
}
