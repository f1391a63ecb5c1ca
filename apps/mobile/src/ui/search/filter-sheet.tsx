import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { fold, recordWords, sentenceCase, type SearchIndex } from '@vdr/catalogue';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { changeFilters, clearAdvancedFilters, useSearch } from '@/data/search-state';
import { commonMessages } from '@/messages/common';
import { filterMessages as messages } from '@/messages/search';

import { Button } from '../kit/button';
import { Labelled } from '../kit/card';
import { Chip, Wrap } from '../kit/chip';
import { Field } from '../kit/field';
import { Text } from '../kit/text';
import { useBackKey } from '../kit/use-back-key';
import { SheetInput } from './sheet-input';

const SNAP_POINTS = ['88%'];
const OPTIONS_SHOWN = 6;
const YES_NO = [true, false];
const WITHDRAWAL_STATES = ['stated', 'notApplicable', 'missing'] as const;

interface ChoiceProps<Value> {
  options: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Tapping the chosen option again clears it. */
function Options<Value>({ options, labelOf, value, onChange }: ChoiceProps<Value>) {
  return (
    <Wrap>
      {options.map((option) => (
        <Chip
          key={String(option)}
          label={labelOf(option)}
          selected={option === value}
          onPress={() => onChange(option === value ? undefined : option)}
        />
      ))}
    </Wrap>
  );
}

/** For the hundred or so forms and routes: a few at a time, narrowed by typing. */
function LongChoice({ label, options, value, onChange }: { label: string } & Omit<ChoiceProps<string>, 'labelOf'>) {
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(OPTIONS_SHOWN);
  const words = fold(typed).split(' ');
  const matching = options.filter((option) => words.every((word) => fold(option).includes(word)));
  const first = matching.slice(0, limit);
  const shown = value === undefined || first.includes(value) ? first : [value, ...first];
  return (
    <View className="gap-1">
      <Field
        label={label}
        placeholder={messages.narrowList}
        value={typed}
        onChangeText={setTyped}
        autoCorrect={false}
        Input={SheetInput}
      />
      <Options options={shown} labelOf={sentenceCase} value={value} onChange={onChange} />
      {matching.length > first.length && (
        <Button
          kind="link"
          className="-ml-2 self-start"
          label={messages.moreOptions(matching.length - first.length)}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={commonMessages.close}
      accessibilityHint=""
    />
  );
}

/** It opens as it is mounted, and asks to be unmounted through `onClosed`. */
export function FilterSheet({ index, count, onClosed }: { index: SearchIndex; count: number; onClosed: () => void }) {
  const sheet = useRef<BottomSheetModal>(null);
  const filters = useSearch((state) => state.filters);
  const { top, bottom } = useSafeAreaInsets();

  const dismiss = () => sheet.current?.dismiss();
  useBackKey(dismiss);
  useEffect(() => sheet.current?.present(), []);

  return (
    <BottomSheetModal
      ref={sheet}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
      topInset={top}
      onDismiss={onClosed}
      // Otherwise a screen reader takes the whole sheet as one control, with an English name.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={null}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={messages.title}
        className="flex-1 rounded-t-sheet bg-screen"
        style={{ paddingBottom: bottom }}
      >
        <View className="mt-2 h-1 w-10 self-center rounded-full bg-edge" />
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-4 px-4 pb-4 pt-1">
            <Wrap className="justify-between">
              <Text role="heading" aria-level={2} variant="title">
                {messages.title}
              </Text>
              <Button kind="link" label={messages.clear} onPress={clearAdvancedFilters} />
            </Wrap>
            <Labelled label={messages.withdrawal}>
              <Options
                options={WITHDRAWAL_STATES}
                labelOf={(state) => messages.withdrawalStates[state]}
                value={filters.withdrawal}
                onChange={(withdrawal) => changeFilters({ withdrawal })}
              />
            </Labelled>
            <Labelled label={messages.prescription}>
              <Options
                options={YES_NO}
                labelOf={recordWords.prescription}
                value={filters.prescription}
                onChange={(prescription) => changeFilters({ prescription })}
              />
            </Labelled>
            <Labelled label={messages.marketed}>
              <Options
                options={YES_NO}
                labelOf={recordWords.marketed}
                value={filters.marketed}
                onChange={(marketed) => changeFilters({ marketed })}
              />
            </Labelled>
            <Field
              label={messages.atcvet}
              placeholder={messages.atcvetPlaceholder}
              value={filters.atcvetPrefix ?? ''}
              onChangeText={(typed) => changeFilters({ atcvetPrefix: typed || undefined })}
              autoCapitalize="characters"
              autoCorrect={false}
              Input={SheetInput}
            />
            <LongChoice
              label={messages.form}
              options={index.forms}
              value={filters.form}
              onChange={(form) => changeFilters({ form })}
            />
            <LongChoice
              label={messages.route}
              options={index.routes}
              value={filters.route}
              onChange={(route) => changeFilters({ route })}
            />
          </View>
        </BottomSheetScrollView>
        <View className="border-t border-divider px-4 py-2">
          <Button label={messages.show(count)} onPress={dismiss} />
        </View>
      </View>
    </BottomSheetModal>
  );
}
