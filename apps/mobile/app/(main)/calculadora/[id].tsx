import { useLocalSearchParams } from 'expo-router';

import { CalculatorScreen } from '@/ui/calculators/calculator-screen';

export default function CalculatorRoute() {
  const { id, medicamento } = useLocalSearchParams<{ id: string; medicamento?: string }>();
  return <CalculatorScreen id={id} medicineId={medicamento} />;
}
