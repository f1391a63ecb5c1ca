import { joined, recordWords, sentenceCase, type MedicineRow } from '@vdr/catalogue';
import { memo } from 'react';

import { compareMessages } from '@/messages/record';
import { searchMessages } from '@/messages/search';

import { addToComparison } from '../compare/add-to-comparison';
import { Card } from '../kit/card';
import { Wrap } from '../kit/chip';
import { Icon } from '../kit/icon';
import { Text } from '../kit/text';
import { TouchArea } from '../kit/touch-area';
import { speciesIcon } from './species-icon';

const LONG_PRESS = { label: compareMessages.title, hint: searchMessages.longPressHint };

interface Props {
  medicine: MedicineRow;
  onOpen: (id: string) => void;
  /** Why it is among the results, where its name does not say. */
  match?: string;
  /** Why it may not be what the vet wants. */
  mark?: string;
}

/** The name is never cut: what tells two products apart, such as the weight band, comes last in it. */
export const MedicineCard = memo(function MedicineCard({ medicine, onOpen, match, mark }: Props) {
  const { id, name, registrationNumber, holder, forms, substances, species, status, marketed } = medicine;
  const withdrawn = status !== 'authorised';
  const origin = joined([!marketed && !withdrawn && recordWords.marketed(false), ...forms.map(sentenceCase), holder]);
  return (
    <TouchArea onPress={() => onOpen(id)} longPress={{ ...LONG_PRESS, run: () => addToComparison(id) }}>
      <Card tone={withdrawn ? 'danger' : null} className="gap-1 px-3.5 py-2.5">
        <Text variant="strong">{name}</Text>
        {withdrawn && <Text variant="label">{recordWords.status[status]}</Text>}
        {mark ? (
          <Text variant="label" colour="muted">
            {mark}
          </Text>
        ) : null}
        {match ? <Text colour="brand">{match}</Text> : null}
        {substances.length > 0 && <Text variant="small">{substances.join(' + ')}</Text>}
        {origin ? (
          <Text variant="small" colour="muted">
            {origin}
          </Text>
        ) : null}
        <Wrap className="gap-x-1">
          {[...new Set(species.map(speciesIcon))].map((icon, i) => (
            <Icon key={i} icon={icon} colour="brand" size={17} />
          ))}
          <Text variant="small" colour="muted" className="grow pr-2">
            {species.map((each) => each.name).join(', ')}
          </Text>
          <Text variant="figureSmall" colour="muted">
            {registrationNumber}
          </Text>
        </Wrap>
      </Card>
    </TouchArea>
  );
});
