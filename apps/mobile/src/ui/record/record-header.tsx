import {
  joined,
  recordFlags,
  recordIdentity,
  recordWords,
  sentenceCase,
  targetSpecies,
  type MedicineRecord,
  type Reading,
} from '@vdr/catalogue';
import { openBrowserAsync } from 'expo-web-browser';
import { View } from 'react-native';

import { documentUrl } from '@/data/documents/documents';
import { compareMessages, recordMessages as messages } from '@/messages/record';

import { addToComparison } from '../compare/add-to-comparison';
import { Button } from '../kit/button';
import { Fact } from '../kit/card';
import { Tag, Wrap } from '../kit/chip';
import { Calculator, Columns2, ExternalLink, FileText, ScrollText } from '../kit/icons';
import { opening } from '../kit/open-link';
import { Text } from '../kit/text';
import { go } from '../shell/routes';

const DOSE_CALCULATOR = 'dosis-por-peso';
const DOCUMENTS = [
  { docType: 'spc', icon: FileText },
  { docType: 'leaflet', icon: ScrollText },
] as const;

export function RecordHeader({ record, reading }: { record: MedicineRecord; reading: Reading }) {
  const substances = [...new Set(record.composition.map(({ substance }) => substance))];
  const species = targetSpecies(record).map(({ name }) => name);
  return (
    <View className="gap-2.5 rounded-card bg-brand-tint p-3.5">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="title" selectable>
          {record.name}
        </Text>
        <Text variant="small" colour="muted">
          {joined([...record.forms.map(sentenceCase), species.join(', '), record.holder])}
        </Text>
      </View>
      {substances.length > 0 && (
        <Wrap className="gap-1.5">
          {substances.map((substance) => (
            <Tag key={substance} label={substance} />
          ))}
        </Wrap>
      )}
      <Text variant="smallStrong" colour="brand">
        {joined(recordFlags(record))}
      </Text>
      <View className="flex-row flex-wrap gap-y-1.5">
        {recordIdentity(record, reading).map((fact) => (
          <View key={fact.label} className="min-w-[50%] max-w-full pr-2">
            <Fact {...fact} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function RecordActions({
  record,
  listed,
  species,
}: { record: MedicineRecord; listed: boolean } & Pick<Reading, 'species'>) {
  const half = { kind: 'secondary', className: 'min-w-[45%] grow' } as const;
  return (
    <Wrap className="gap-2">
      {DOCUMENTS.map(({ docType, icon }) => {
        const name = recordWords.documents[docType];
        return documentUrl(record, docType) === null ? (
          <Text key={docType} variant="small" colour="muted" className="min-w-[45%] grow py-2 text-center">
            {messages.missingDocument(name)}
          </Text>
        ) : (
          <Button key={docType} {...half} icon={icon} label={name} onPress={() => go.document(record.id, docType)} />
        );
      })}
      {listed && (
        <Button
          {...half}
          icon={Calculator}
          label={messages.calculateDose}
          onPress={() => go.calculator(DOSE_CALCULATOR, record.id, species)}
        />
      )}
      {listed && (
        <Button {...half} icon={Columns2} label={compareMessages.title} onPress={() => addToComparison(record.id)} />
      )}
    </Wrap>
  );
}

export function WebLink({ label, url }: { label: string; url: string }) {
  return <Button kind="secondary" icon={ExternalLink} label={label} onPress={() => opening(openBrowserAsync(url))} />;
}

export function OfficialRecordButton({ record }: { record: MedicineRecord }) {
  return <WebLink label={messages.officialRecord} url={record.officialUrl} />;
}
