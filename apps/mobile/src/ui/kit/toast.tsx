import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { create } from 'zustand';

import { commonMessages } from '@/messages/common';

import { Text } from './text';

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
  undoes?: boolean;
}

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 10_000;

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hide = () => useToast.setState({ toast: null });

function show(toast: Toast): void {
  AccessibilityInfo.announceForAccessibility(toast.text);
  useToast.setState({ toast });
}

export const showToast = (text: string, action?: Toast['action']): void => show({ text, action });

/** Runs a write to the device, and tells the user if it fails. */
export const saving = (write: Promise<unknown>): void => void write.catch(() => showToast(commonMessages.saveFailed));

/** An offer that this one covers comes back after it, so that a double tap on a bin loses nothing. */
function offerUndo(text: string, undo: () => Promise<unknown>): void {
  const covered = useToast.getState().toast;
  function onPress() {
    saving(undo());
    if (covered?.undoes) show(covered);
  }
  show({ text, action: { label: commonMessages.undo, onPress }, undoes: true });
}

/** Runs a removal, and offers to undo it. */
export const withUndo = (text: string, removal: Promise<() => Promise<unknown>>): void =>
  saving(removal.then((undo) => offerUndo(text, undo)));

/** Floats at the foot of its parent. */
export function Toaster() {
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    const timer = toast && setTimeout(hide, toast.action ? WITH_ACTION_MS : PLAIN_MS);
    return () => clearTimeout(timer ?? undefined);
  }, [toast]);

  if (!toast) return null;
  const { text, action } = toast;
  return (
    <View role="status" pointerEvents="box-none" className="absolute bottom-3 left-4 right-4">
      <View pointerEvents="none" className="absolute inset-0 rounded-card bg-main" />
      <View
        pointerEvents="box-none"
        className="min-h-12 flex-row flex-wrap content-center items-center justify-between pl-4 pr-1"
      >
        <View pointerEvents="none" className="max-w-full py-2 pr-3">
          <Text colour="screen">{text}</Text>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={() => {
              hide();
              action.onPress();
            }}
            className="min-h-11 min-w-11 justify-center pr-3 active:opacity-60"
          >
            <Text variant="strong" colour="screen" className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
