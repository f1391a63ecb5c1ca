import { recordWarnings } from '@vdr/catalogue';

import { useRecord } from '@/data/catalogue/queries';
import { useCatalogue } from '@/data/catalogue/state';
import { calculatorById, type Calculator } from '@/domain/calculators/table';

import { NotFoundScreen, Unread } from '../shell/problems';
import { speciesFrom, type CalculatorParams, type SpeciesParams } from '../shell/routes';
import { Screen } from '../shell/screen';
import { CalculatorForm } from './calculator-form';

function ForMedicine({
  calculator,
  medicineId,
  ...params
}: { calculator: Calculator; medicineId: string } & SpeciesParams) {
  const { index } = useCatalogue();
  const read = useRecord(medicineId);
  if (read.data === undefined) return <Unread query={read} />;
  if (read.data === null) return <CalculatorForm calculator={calculator} />;
  const { record, checkedAt } = read.data;
  const warnings = recordWarnings(record, { checkedAt, species: speciesFrom(params, index) }).filter(
    ({ tone }) => tone === 'danger',
  );
  return <CalculatorForm calculator={calculator} medicine={record} warnings={warnings} />;
}

export function CalculatorScreen({ id, medicamento, ...params }: CalculatorParams) {
  const calculator = calculatorById(id);
  if (!calculator) return <NotFoundScreen />;
  return (
    <Screen key={`${id}|${medicamento}`} title={calculator.name} kind="detail">
      {medicamento ? (
        <ForMedicine calculator={calculator} medicineId={medicamento} {...params} />
      ) : (
        <CalculatorForm calculator={calculator} />
      )}
    </Screen>
  );
}
