import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme';

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that starts the scroll view's content. */
  contentRef: RefObject<View | null>;
  /** A new object for each request, so that a repeated one scrolls again. */
  request: { targetName: string } | null;
  scrollToTarget(targetName: string): void;
}

export const FormScrollContext = createContext<FormScroll | null>(null);

export function useFormScroll(initialTargetName?: string): FormScroll {
  const [request, setRequest] = useState(
    initialTargetName === undefined ? null : { targetName: initialTargetName },
  );
  return {
    scrollRef: useRef<ScrollView>(null),
    contentRef: useRef<View>(null),
    request,
    scrollToTarget: targetName => setRequest({ targetName }),
  };
}

interface ScrollTargetProps {
  name: string;
  children: ReactNode;
}

/** Scrolls itself to the top of the form when `scrollToTarget` names it. */
export function ScrollTarget({
  name,
  children,
}: ScrollTargetProps): ReactElement {
  const { scrollRef, contentRef, request } =
    useContext(FormScrollContext) ?? {};
  const viewRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (request?.targetName !== name) {
      return;
    }
    // The scroll view learns its new content size one frame after the commit.
    const frameId = requestAnimationFrame(() => {
      if (contentRef?.current) {
        viewRef.current?.measureLayout(contentRef.current, (_, top) =>
          scrollRef?.current?.scrollTo({
            y: Math.max(0, top - spacing.sm),
            animated: !isMotionReduced,
          }),
        );
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [request, name, scrollRef, contentRef, isMotionReduced]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
