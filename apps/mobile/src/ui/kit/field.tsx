import type { ComponentType, ReactNode } from 'react';
import { useState } from 'react';
import { TextInput, useWindowDimensions, View, type TextInputProps } from 'react-native';

import { commonMessages } from '@/messages/common';

import { useTextScale } from '../theme/system';
import { usePalette } from '../theme/theme';
import { IconButton } from './button';
import { Icon } from './icon';
import { Search, X } from './icons';
import { Text } from './text';

/** A letter's usual width, and the most that margins, icons and a button take from a field's line. */
const LETTER_WIDTH = 7.1;
const AROUND_TEXT = 120;

/** A placeholder cannot wrap, so one that would be cut is not shown. */
function useFitsField(placeholder = ''): boolean {
  return placeholder.length * LETTER_WIDTH * useTextScale() <= useWindowDimensions().width - AROUND_TEXT;
}

interface BoxProps extends TextInputProps {
  before?: ReactNode;
  after?: ReactNode;
  invalid?: boolean;
  /** Another text input with the same props, such as the one that a bottom sheet needs. */
  Input?: ComponentType<TextInputProps>;
}

function InputBox({
  before,
  after,
  invalid = false,
  Input = TextInput,
  className = 'font-regular text-lead',
  ...props
}: BoxProps) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const border = invalid ? 'border-error' : focused ? 'border-brand' : 'border-edge';
  return (
    <View className={`flex-row items-center gap-2 rounded-control border bg-card pl-3 ${border}`}>
      {before}
      <Input
        placeholderTextColor={palette.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        aria-invalid={invalid}
        className={`min-h-12 w-0 min-w-0 flex-1 py-2 text-main web:outline-none ${className}`}
        {...props}
      />
      {after ?? <View />}
    </View>
  );
}

interface FieldProps extends BoxProps {
  label: string;
  hint?: string;
  error?: string;
}

export function Field({ label, hint, error, placeholder, ...props }: FieldProps) {
  const fits = useFitsField(placeholder) || props.multiline;
  return (
    <View className="gap-1">
      <Text variant="smallStrong">
        {label}
        {hint ? <Text variant="small" colour="muted">{` (${hint})`}</Text> : null}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={hint}
        invalid={Boolean(error)}
        placeholder={fits ? placeholder : undefined}
        {...props}
      />
      {error ? (
        <Text role="alert" variant="small" colour="error">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

interface SearchFieldProps extends Pick<TextInputProps, 'placeholder' | 'onSubmitEditing' | 'inputMode' | 'autoFocus'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, placeholder = label, ...props }: SearchFieldProps) {
  const fits = useFitsField(placeholder);
  const clear = <IconButton label={commonMessages.clearField} icon={X} onPress={() => props.onChangeText('')} />;
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={fits ? placeholder : commonMessages.search}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      spellCheck={false}
      enterKeyHint="search"
      className="font-regular text-body"
      before={<Icon icon={Search} />}
      after={props.value ? clear : undefined}
      {...props}
    />
  );
}
