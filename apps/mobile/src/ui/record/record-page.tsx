import {
  animalsOf,
  attribution,
  canNarrow,
  changeWords,
  recordView,
  recordWarnings,
  recordWords,
  wholeAnimal,
  type SpeciesChoice,
} from '@vdr/catalogue';
import { useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { View, type ScrollViewInstance, type ViewInstance } from 'react-native';

import type { ShownRecord } from '@/data/catalogue/queries';
import { useCatalogue } from '@/data/catalogue/state';
import { refTo } from '@/data/stored/schema';
import { noticeMessages } from '@/messages/catalogue';
import { noteMessages } from '@/messages/my-data';
import { recordMessages as messages } from '@/messages/record';
import { speciesMessages } from '@/messages/search';

import { AfterFirstFrame } from '../kit/after-first-frame';
import { Labelled, Notice } from '../kit/card';
import { Chip, ChipRow, Wrap } from '../kit/chip';
import { Text } from '../kit/text';
import { MedicineNotes } from '../my-data/medicine-notes';
import { Page } from '../shell/screen';
import { AlertsOffer, WhatChanged } from './favourite';
import { OfficialRecordButton, RecordActions, RecordHeader, WebLink } from './record-header';
import { SameSubstances } from './same-substances';
import { QuoteCard, SectionBody } from './section-body';
import { WithdrawalTable } from './withdrawal-table';

type Anchors = Map<string, ViewInstance | null>;

function Anchored({ title, anchors, children }: PropsWithChildren<{ title: string; anchors: Anchors }>) {
  return (
    <View ref={(view) => void anchors.set(title, view)} collapsable={false}>
      <Labelled label={title}>{children}</Labelled>
    </View>
  );
}

interface Props {
  shown: ShownRecord;
  /** The species that was chosen in the search. */
  searched: SpeciesChoice | null;
  nationalCode?: string;
}

export function RecordPage({ shown, searched, nationalCode }: Props) {
  const { record, checkedAt, listed } = shown;
  const { fictitious } = useCatalogue().meta;
  const [chosen, setChosen] = useState(searched);
  const { withdrawal, sections } = useMemo(() => recordView(record, chosen), [record, chosen]);
  // The warning about the searched species stays up while the vet looks at the others.
  const reading = { checkedAt, nationalCode, species: searched };
  const narrowedTo = chosen && canNarrow(record, chosen) ? wholeAnimal(chosen) : null;
  const animals = animalsOf(record);
  const offered =
    narrowedTo && !animals.some(({ name }) => name === narrowedTo.name) ? [narrowedTo, ...animals] : animals;

  const page = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const [anchors] = useState<Anchors>(() => new Map());
  function jumpTo(title: string) {
    if (content.current) anchors.get(title)?.measureLayout(content.current, (_x, y) => page.current?.scrollTo({ y }));
  }

  return (
    <>
      <View className="border-b border-divider bg-card">
        <ChipRow label={messages.jumpLinks}>
          {[withdrawal.title, ...sections.map(({ title }) => title), noteMessages.title].map((title) => (
            <Chip key={title} label={title} onPress={() => jumpTo(title)} />
          ))}
        </ChipRow>
      </View>
      <Page ref={page}>
        <View ref={content} collapsable={false} className="gap-5">
          <View className="gap-2">
            {!listed && <Notice tone="danger" title={changeWords.vanished} detail={messages.lastKnown(checkedAt)} />}
            <WhatChanged shown={shown} />
            {recordWarnings(record, reading).map((warning) => (
              <Notice key={warning.title} {...warning} />
            ))}
            <AlertsOffer medicineId={record.id} />
            <RecordHeader record={record} reading={reading} />
            <RecordActions record={record} listed={listed} species={searched} />
          </View>
          {animals.length > 1 && (
            <Labelled label={messages.narrowedTo}>
              <Wrap>
                <Chip label={speciesMessages.all} selected={!narrowedTo} onPress={() => setChosen(null)} />
                {offered.map((animal) => (
                  <Chip
                    key={animal.name}
                    label={animal.name}
                    selected={animal.name === narrowedTo?.name}
                    onPress={() => setChosen(animal)}
                  />
                ))}
              </Wrap>
            </Labelled>
          )}
          <Anchored title={withdrawal.title} anchors={anchors}>
            <WithdrawalTable rows={withdrawal.rows} />
            {withdrawal.quote && <QuoteCard quote={withdrawal.quote} medicineId={record.id} />}
          </Anchored>
          <AfterFirstFrame>
            {sections.map((section) => (
              <Anchored key={section.key} title={section.title} anchors={anchors}>
                <SectionBody section={section} medicineId={record.id} />
              </Anchored>
            ))}
            <View className="gap-2">
              <OfficialRecordButton record={record} />
              {record.assessmentUrl && <WebLink label={recordWords.documents.assessment} url={record.assessmentUrl} />}
            </View>
            <Anchored title={noteMessages.title} anchors={anchors}>
              <MedicineNotes medicine={refTo(record)} />
            </Anchored>
            <SameSubstances medicineId={record.id} species={chosen} />
            <Text variant="small" colour="muted">
              {`${attribution(record.copiedAt ?? checkedAt, fictitious)}\n${noticeMessages.professional}`}
            </Text>
          </AfterFirstFrame>
        </View>
      </Page>
    </>
  );
}
