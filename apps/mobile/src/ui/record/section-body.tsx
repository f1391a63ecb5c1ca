import { recordWords, type Block, type Entry, type Quote, type Section } from '@vdr/catalogue';
import { View } from 'react-native';

import { recordMessages } from '@/messages/record';

import { Button } from '../kit/button';
import { Card, RowsCard } from '../kit/card';
import { FileText } from '../kit/icons';
import { Text } from '../kit/text';
import { go } from '../shell/routes';

function EntryView({ label, text, figure }: Entry) {
  return (
    <View>
      {label ? (
        <Text variant="small" colour="muted">
          {label}
        </Text>
      ) : null}
      {text ? <Text selectable>{text}</Text> : null}
      {figure ? (
        <Text variant="figure" selectable>
          {figure}
        </Text>
      ) : null}
    </View>
  );
}

export function BlockView({ heading, entries, className = 'px-3.5 py-3' }: Block & { className?: string }) {
  return (
    <View className={`gap-2 ${className}`}>
      {heading ? (
        <Text variant="smallStrong" colour="brand">
          {heading}
        </Text>
      ) : null}
      {entries.map((entry, i) => (
        <EntryView key={i} {...entry} />
      ))}
    </View>
  );
}

export function QuoteView({ quote }: { quote: Quote }) {
  return (
    <>
      <Text variant="small" colour="muted">
        {quote.caption}
      </Text>
      {quote.text ? <Text selectable>{quote.text}</Text> : null}
    </>
  );
}

export function QuoteCard({ quote, medicineId }: { quote: Quote; medicineId: string }) {
  return (
    <Card className="gap-1 px-3.5 pt-3">
      <QuoteView quote={quote} />
      <Button
        kind="link"
        icon={FileText}
        label={recordMessages.openAtPage(quote.page)}
        onPress={() => go.document(medicineId, 'spc', quote.page)}
        className="-ml-2 self-start"
      />
    </Card>
  );
}

export function SectionBody({ section: { blocks, quote }, medicineId }: { section: Section; medicineId: string }) {
  return (
    <>
      {blocks.length > 0 && (
        <RowsCard>
          {blocks.map((block, i) => (
            <BlockView key={i} {...block} />
          ))}
        </RowsCard>
      )}
      {quote && <QuoteCard quote={quote} medicineId={medicineId} />}
      {blocks.length === 0 && !quote && (
        <Card tone="missing">
          <Text colour="muted">{recordWords.missing}</Text>
        </Card>
      )}
    </>
  );
}
