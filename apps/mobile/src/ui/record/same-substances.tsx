import { bearsOn, recordWords, type SpeciesChoice } from '@vdr/catalogue';
import { useMemo, useState } from 'react';

import { useCatalogue } from '@/data/catalogue/state';
import { recordMessages as messages } from '@/messages/record';

import { Button } from '../kit/button';
import { Labelled } from '../kit/card';
import { MedicineCard } from '../search/medicine-card';
import { go } from '../shell/routes';

const AT_FIRST = 3;
const STEP = 20;

export function SameSubstances({ medicineId, species }: { medicineId: string; species: SpeciesChoice | null }) {
  const { index } = useCatalogue();
  const [limit, setLimit] = useState(AT_FIRST);
  const rows = useMemo(() => {
    const row = index.rowOf(medicineId);
    const others = (row === undefined ? [] : index.sameSubstances(row)).map((other) => index.row(other));
    const marked = others.map((medicine) => ({
      medicine,
      outside: species !== null && !medicine.species.some((target) => bearsOn(target, species)),
    }));
    return marked.sort((a, b) => Number(a.outside) - Number(b.outside));
  }, [index, medicineId, species]);

  if (rows.length === 0) return null;
  return (
    <Labelled label={messages.sameSubstances}>
      {rows.slice(0, limit).map(({ medicine, outside }) => (
        <MedicineCard
          key={medicine.id}
          medicine={medicine}
          mark={outside && species ? recordWords.warnings.notTarget(species.name) : undefined}
          onOpen={(id) => go.record(id, { species })}
        />
      ))}
      {rows.length > limit && (
        <Button
          kind="link"
          label={messages.showMore(Math.min(STEP, rows.length - limit))}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </Labelled>
  );
}
