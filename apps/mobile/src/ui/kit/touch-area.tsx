import { createContext, use, useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { Pressable } from 'react-native-gesture-handler';

const PRESSED = { opacity: 0.6 };
const pressedStyle = ({ pressed }: { pressed: boolean }) => pressed && PRESSED;

const ContentContext = createContext<ReactNode>(null);
const Content = () => use(ContentContext);

interface Props {
  onPress: () => void;
  /** Screen readers offer it as an action with this label. */
  longPress?: { label: string; hint: string; run: () => void };
  children: ReactNode;
}

/**
 * A button that gives way to gestures: for what takes a long press or sits in a row that swipes.
 * Each render of the library's button sets its gestures up again, which a recycled row would pay for on every key press.
 * So that button is drawn once, and new content and handlers reach it from outside.
 */
export function TouchArea(props: Props) {
  const latest = useRef(props);
  useLayoutEffect(() => {
    latest.current = props;
  });

  const { longPress } = props;
  const [action, hint] = [longPress?.label, longPress?.hint];
  const button = useMemo(() => {
    const hold = () => latest.current.longPress?.run();
    return (
      <Pressable
        role="button"
        style={pressedStyle}
        onPress={() => latest.current.onPress()}
        onLongPress={action ? hold : undefined}
        accessibilityHint={hint}
        accessibilityActions={action ? [{ name: 'longpress', label: action }] : undefined}
        onAccessibilityAction={action ? hold : undefined}
      >
        <Content />
      </Pressable>
    );
  }, [action, hint]);

  return <ContentContext value={props.children}>{button}</ContentContext>;
}
