import { useRecord } from '@/data/catalogue/queries';
import { calculatorById, type Calculator } from '@/domain/calculators/table';

import { NotFoundScreen, Unread } from '../shell/problems';
import { Screen } from '../shell/screen';
import { CalculatorForm } from './calculator-form';

function ForMedicine({ calculator, medicineId }: { calculator: Calculator; medicineId: string }) {
  const read = useRecord(medicineId);
  return read.data === undefined ? (
    <Unread query={read} />
  ) : (
    <CalculatorForm calculator={calculator} medicine={read.data?.record} />
  );
}

export function CalculatorScreen({ id, medicineId }: { id: string; medicineId?: string }) {
  const calculator = calculatorById(id);
  if (!calculator) return <NotFoundScreen />;
  return (
    <Screen key={`${id}|${medicineId}`} title={calculator.name} kind="detail">
      {medicineId ? (
        <ForMedicine calculator={calculator} medicineId={medicineId} />
      ) : (
        <CalculatorForm calculator={calculator} />
      )}
    </Screen>
  );
}
