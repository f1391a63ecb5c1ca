import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

/** The input that moves the sheet clear of the keyboard. */
export const SheetInput: ComponentType<TextInputProps> = cssInterop(BottomSheetTextInput, { className: 'style' });
