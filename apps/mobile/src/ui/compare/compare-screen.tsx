import { changeWords, joined, recordFlags, recordWarnings } from '@vdr/catalogue';
import { useState } from 'react';
import { Pressable } from 'react-native';

import { useRecord, type ShownRecord } from '@/data/catalogue/queries';
import { compare, useComparison } from '@/data/comparison';
import type { Slot } from '@/domain/comparison-rules';
import { compareMessages as messages } from '@/messages/record';

import { Card } from '../kit/card';
import { Columns2 } from '../kit/icons';
import { StateView } from '../kit/states';
import { Text } from '../kit/text';
import { Unread } from '../shell/problems';
import { Page, Screen } from '../shell/screen';
import { Columns } from './columns';
import { ComparedSections } from './compared-sections';
import { MedicinePicker } from './medicine-picker';

function SlotButton({ shown, onPress }: { shown?: ShownRecord | null; onPress: () => void }) {
  return (
    <Pressable role="button" onPress={onPress} className="min-h-16 grow gap-1 active:opacity-60">
      {shown && (
        <>
          <Text variant="smallStrong">{shown.record.name}</Text>
          <Text variant="figureSmall" colour="muted">
            {shown.record.registrationNumber}
          </Text>
          {[...(shown.listed ? [] : [{ title: changeWords.vanished }]), ...recordWarnings(shown.record, shown)].map(
            ({ title }) => (
              <Text key={title} variant="label">
                {title}
              </Text>
            ),
          )}
          <Text variant="small" colour="muted" className="grow">
            {joined(recordFlags(shown.record))}
          </Text>
        </>
      )}
      <Text variant="strong" colour="link">
        {shown ? messages.replace : messages.choose}
      </Text>
    </Pressable>
  );
}

export function CompareScreen() {
  const { ids } = useComparison();
  const [picking, setPicking] = useState<Slot | null>(null);
  const reads = [useRecord(ids[0] ?? ''), useRecord(ids[1] ?? '')];
  const [left, right] = reads.map(({ data }) => data);
  const unread = reads.find(({ data }) => data === undefined);

  if (picking !== null) {
    const close = () => setPicking(null);
    const pick = (id: string) => {
      compare(id, picking);
      close();
    };
    return (
      <Screen title={messages.choose} kind="detail" onBack={close}>
        <MedicinePicker onPick={pick} onCancel={close} />
      </Screen>
    );
  }

  function content() {
    if (unread) return <Unread query={unread} />;
    return (
      <Page>
        <Card className="bg-brand-tint">
          <Columns
            cells={[
              <SlotButton key="left" shown={left} onPress={() => setPicking(0)} />,
              <SlotButton key="right" shown={right} onPress={() => setPicking(1)} />,
            ]}
          />
        </Card>
        {left && right ? (
          <ComparedSections left={left} right={right} />
        ) : (
          <StateView icon={Columns2} title={messages.emptyTitle} reason={messages.emptyReason} />
        )}
      </Page>
    );
  }

  return (
    <Screen title={messages.title} kind="detail">
      {content()}
    </Screen>
  );
}
