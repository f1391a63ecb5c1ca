import { zodResolver } from '@hookform/resolvers/zod';
import { joined, type MedicineRecord, type Warning } from '@vdr/catalogue';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { put, stored } from '@/data/stored/store';
import { evaluate, formSchema, toStored, toTyped, type Result, type Typed } from '@/domain/calculators/evaluate';
import { concentrationPrefill } from '@/domain/calculators/prefill';
import type { Calculator } from '@/domain/calculators/table';
import { calculatorScreenMessages as messages } from '@/messages/calculator-screen';

import { Button } from '../kit/button';
import { Card, Labelled, Notice } from '../kit/card';
import { Wrap } from '../kit/chip';
import { SectionLabel, Text } from '../kit/text';
import { saving } from '../kit/toast';
import { useKeyboardShown } from '../kit/use-keyboard-shown';
import { Page } from '../shell/screen';

import { CalculatorField } from './calculator-field';

function Results({ results }: { results: Result[] | null }) {
  return (
    <View aria-live="polite" className="gap-2 rounded-card bg-brand-tint p-3.5">
      <SectionLabel>{messages.result}</SectionLabel>
      {results?.map(({ label, value, unit }) => (
        <View key={`${label}|${unit}`} accessible>
          <Text variant="small">{label}</Text>
          <Text variant="figureLarge" selectable>{`${value} ${unit}`}</Text>
        </View>
      )) ?? <Text colour="muted">{messages.incomplete}</Text>}
      <Text variant="smallStrong" colour="brand">
        {messages.verify}
      </Text>
    </View>
  );
}

interface Props {
  calculator: Calculator;
  medicine?: MedicineRecord;
  warnings?: Warning[];
}

/** With a `medicine`, it starts from that medicine's concentration alone, never from the last patient's values. */
export function CalculatorForm({ calculator, medicine, warnings = [] }: Props) {
  const prefill = medicine && concentrationPrefill(medicine);
  const blank = toTyped(calculator, prefill && 'mgPerMl' in prefill ? { concentration: prefill.mgPerMl } : {});
  const typing = useKeyboardShown();
  const { control, reset, setValue, getValues, trigger, formState } = useForm<Typed>({
    resolver: zodResolver(formSchema(calculator)),
    defaultValues: medicine ? blank : toTyped(calculator, stored().calcRun.get(calculator.id)?.inputs ?? {}),
  });
  const typed = useWatch({ control }) as Typed;
  // The whole form, because one field's refusal can depend on another's value.
  useEffect(() => void trigger(), [typed, trigger]);

  const keep = (values: Typed) =>
    saving(
      put('calcRun', calculator.id, {
        calculatorId: calculator.id,
        inputs: toStored(calculator, values),
        at: new Date().toISOString(),
      }),
    );

  function fill(values: Typed) {
    reset(values);
    keep(values);
  }

  const untouched = typed.concentration === blank.concentration;
  const results = evaluate(calculator, typed);
  return (
    <>
      <Page>
        {warnings.map((warning) => (
          <Notice key={warning.title} {...warning} />
        ))}
        {medicine && prefill && (
          <Notice
            title={medicine.name}
            detail={'reason' in prefill ? prefill.reason : untouched ? messages.prefilled : undefined}
          />
        )}
        <Card className="gap-3 p-3.5">
          {calculator.fields.map((field) => (
            <CalculatorField
              key={field.key}
              field={field}
              value={typed[field.key] ?? ''}
              error={formState.errors[field.key]?.message}
              onChange={(text) => {
                setValue(field.key, text);
                keep(getValues());
              }}
            />
          ))}
        </Card>
        <Results results={results} />
        <Wrap className="gap-2">
          {/* The example's figures, its concentration above all, would pass for this medicine's. */}
          {!medicine && (
            <Button
              kind="secondary"
              className="grow"
              label={messages.example}
              onPress={() => fill(toTyped(calculator, calculator.example))}
            />
          )}
          <Button kind="secondary" className="grow" label={messages.reset} onPress={() => fill(blank)} />
        </Wrap>
        <Labelled label={messages.formula}>
          <Card>
            {calculator.formula.split('\n').map((line) => (
              <Text key={line} variant="figureSmall">
                {line}
              </Text>
            ))}
          </Card>
        </Labelled>
      </Page>
      {typing && results && (
        // The keypad covers the result's card.
        <Text variant="figure" className="border-t border-divider bg-brand-tint px-4 py-2">
          {joined(results.map(({ label, value, unit }) => `${label}: ${value} ${unit}`))}
        </Text>
      )}
    </>
  );
}
