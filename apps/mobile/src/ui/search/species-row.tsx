import { bearsOn, categoryChoice, groupChoice, officialGroups, type Species, type SpeciesChoice } from '@vdr/catalogue';
import { memo, useState } from 'react';

import { speciesMessages as messages } from '@/messages/search';

import { Chip, ChipRow } from '../kit/chip';
import { ArrowLeftRight } from '../kit/icons';

interface Props {
  table: readonly Species[];
  chosen: SpeciesChoice | undefined;
  onChoose: (choice: SpeciesChoice | undefined) => void;
}

/** Every exact category, with those of the animal that was chosen in front. */
function categoriesFrom(table: readonly Species[], first: SpeciesChoice | undefined): SpeciesChoice[] {
  const leads = (species: Species) => Number(first !== undefined && bearsOn(species, first));
  return [...table].sort((a, b) => leads(b) - leads(a)).map(categoryChoice);
}

export const SpeciesRow = memo(function SpeciesRow({ table, chosen, onChoose }: Props) {
  const [view, setView] = useState<{ exact: boolean; first?: SpeciesChoice }>({ exact: chosen?.kind === 'category' });
  const choices = view.exact ? categoriesFrom(table, view.first) : officialGroups(table).map(groupChoice);
  return (
    <ChipRow label={messages.label}>
      <Chip
        icon={ArrowLeftRight}
        label={view.exact ? messages.showGroups : messages.showCategories}
        accessibleLabel={view.exact ? messages.showGroupsLabel : messages.showCategoriesLabel}
        onPress={() => setView({ exact: !view.exact, first: chosen })}
      />
      <Chip label={messages.all} selected={!chosen} onPress={() => onChoose(undefined)} />
      {choices.map((choice) => {
        const selected = choice.kind === chosen?.kind && choice.name === chosen.name;
        const key = choice.kind === 'group' ? choice.name : choice.species.code;
        return (
          <Chip
            key={key}
            label={choice.name}
            selected={selected}
            onPress={() => onChoose(selected ? undefined : choice)}
          />
        );
      })}
    </ChipRow>
  );
});
