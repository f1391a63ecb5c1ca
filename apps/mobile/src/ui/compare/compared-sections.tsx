import {
  compareWithdrawal,
  joined,
  recordView,
  recordWords,
  type ComparedCell,
  type Quote,
  type Section,
} from '@vdr/catalogue';
import { View } from 'react-native';

import type { ShownRecord } from '@/data/catalogue/queries';
import { compareMessages as messages } from '@/messages/record';

import { AfterFirstFrame } from '../kit/after-first-frame';
import { Card, Labelled } from '../kit/card';
import { Wrap } from '../kit/chip';
import { Text } from '../kit/text';
import { BlockView, QuoteView } from '../record/section-body';
import { WithdrawalValue } from '../record/withdrawal-table';
import { Columns } from './columns';

const absent = (text: string = recordWords.missing) => <Text colour="muted">{text}</Text>;
const quoteCell = (quote: Quote | null) => (quote ? <QuoteView quote={quote} /> : absent());

function WithdrawalRow({ species, tissue, sides, notes, differs }: ComparedCell) {
  return (
    <Card tone={differs ? 'caution' : null} className="">
      <Wrap className="justify-between gap-x-2 border-b border-divider px-2.5 py-2">
        <Text variant="smallStrong">{joined([species, tissue])}</Text>
        {differs && <Text variant="label">{messages.differs}</Text>}
      </Wrap>
      <Columns
        cells={sides.map((values, side) =>
          values?.length ? (
            <>
              {values.map((value, i) => (
                <WithdrawalValue key={i} value={value} />
              ))}
              {notes[side]?.map((note) => (
                <Text key={note} variant="smallStrong">
                  {note}
                </Text>
              ))}
            </>
          ) : (
            absent(values ? undefined : messages.notListed)
          ),
        )}
      />
    </Card>
  );
}

function sectionCell(section: Section | undefined) {
  if (!section || (section.blocks.length === 0 && !section.quote)) return absent();
  return (
    <View className="gap-3">
      {section.blocks.map((block, i) => (
        <BlockView key={i} {...block} className="" />
      ))}
      {section.quote && <QuoteView quote={section.quote} />}
    </View>
  );
}

export function ComparedSections({ left, right }: { left: ShownRecord; right: ShownRecord }) {
  const views = [recordView(left.record), recordView(right.record)];
  const quotes = views.map(({ withdrawal }) => withdrawal.quote);
  const titles = new Map(views.flatMap(({ sections }) => sections.map(({ key, title }) => [key, title] as const)));
  return (
    <>
      <Labelled label={recordWords.sections.withdrawal}>
        {compareWithdrawal(left.record, right.record).map((row) => (
          <WithdrawalRow key={`${row.species}|${row.tissue}`} {...row} />
        ))}
        {quotes.some(Boolean) && (
          <Card className="">
            <Columns cells={quotes.map(quoteCell)} />
          </Card>
        )}
      </Labelled>
      <AfterFirstFrame>
        {[...titles].map(([key, title]) => (
          <Labelled key={key} label={title}>
            <Card className="">
              <Columns
                cells={views.map(({ sections }) => sectionCell(sections.find((section) => section.key === key)))}
              />
            </Card>
          </Labelled>
        ))}
      </AfterFirstFrame>
    </>
  );
}
