import { joined } from '@vdr/catalogue';
import { View } from 'react-native';

import { exactText } from '@/domain/calculators/format-number';
import type { Field as CalculatorFieldRow } from '@/domain/calculators/table';
import { calculatorScreenMessages as messages } from '@/messages/calculator-screen';

import { IconButton } from '../kit/button';
import { Chip, Wrap } from '../kit/chip';
import { Field } from '../kit/field';
import { Diff } from '../kit/icons';
import { Text } from '../kit/text';

interface Props {
  field: CalculatorFieldRow;
  value: string;
  error?: string;
  onChange: (text: string) => void;
}

const flipSign = (text: string) => (/^\s*[-−]/.test(text) ? text.replace(/^\s*[-−]/, '') : `-${text.trim()}`);

export function CalculatorField({ field, value, error, onChange }: Props) {
  const options =
    field.kind === 'choice'
      ? field.options
      : (field.presets ?? []).map(exactText).map((text) => ({ value: text, label: text }));
  return (
    <View className="gap-1">
      {field.kind === 'choice' ? (
        <Text variant="smallStrong">{field.label}</Text>
      ) : (
        <Field
          label={field.label}
          hint={joined([field.unit, field.optional && messages.optional], ', ')}
          inputMode="decimal"
          autoComplete="off"
          className="font-figure text-lead"
          value={value}
          error={error}
          onChangeText={onChange}
          // The decimal keypad of iOS has no minus.
          after={
            field.allowsNegative ? (
              <IconButton
                label={messages.flipSign}
                icon={Diff}
                colour="brand"
                onPress={() => onChange(flipSign(value))}
              />
            ) : undefined
          }
        />
      )}
      {options.length > 0 && (
        <Wrap>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Wrap>
      )}
    </View>
  );
}
