import type { PropsWithChildren } from 'react';
import { Pressable, type PressableProps } from 'react-native-gesture-handler';

const PRESSED = { opacity: 0.6 };
const pressedStyle = ({ pressed }: { pressed: boolean }) => pressed && PRESSED;

type Props = Pick<
  PressableProps,
  'aria-label' | 'onPress' | 'onLongPress' | 'accessibilityHint' | 'accessibilityActions' | 'onAccessibilityAction'
>;

/** A button that gives way to gestures: for what takes a long press or sits in a row that swipes. */
export function TouchArea(props: PropsWithChildren<Props>) {
  return <Pressable role="button" style={pressedStyle} {...props} />;
}
