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
import { useServices } from '../../hooks/useServices';
import { MOTION_DURATION_MS, spacing } from '../../theme';

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  /** The view that starts the scroll view's content. */
  contentRef: RefObject<View | null>;
  /** A new object for each request, so that a repeated one scrolls again. */
  request: { targetName: string; delayMs: number } | null;
  scrollToTarget(targetName: string): void;
}

/** A scroll view learns its new content size one frame after the commit. */
const FRAME_DURATION_MS = 17;

export const FormScrollContext = createContext<FormScroll | null>(null);

export function useFormScroll(initialTargetName?: string): FormScroll {
  // The scroll view has its final height only once the sheet has opened.
  const [request, setRequest] = useState(
    initialTargetName === undefined
      ? null
      : { targetName: initialTargetName, delayMs: MOTION_DURATION_MS },
  );
  return {
    scrollRef: useRef<ScrollView>(null),
    contentRef: useRef<View>(null),
    request,
    scrollToTarget: targetName =>
      setRequest({ targetName, delayMs: FRAME_DURATION_MS }),
  };
}

interface ScrollTargetProps {
  name: string;
  children: ReactNode;
}

/** Returns the smallest offset that shows the whole target, or its top if it is taller than the viewport. */
function getScrollOffset(
  top: number,
  height: number,
  viewportHeight: number,
): number {
  const bottomAlignedOffset = top + height + spacing.xl - viewportHeight;
  return Math.max(0, Math.min(top - spacing.sm, bottomAlignedOffset));
}

/** Scrolls itself into view when `scrollToTarget` names it. */
export function ScrollTarget({
  name,
  children,
}: ScrollTargetProps): ReactElement {
  const { scrollRef, contentRef, request } =
    useContext(FormScrollContext) ?? {};
  const { clock } = useServices().platform;
  const viewRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (request?.targetName !== name) {
      return;
    }
    return clock.startTimer(request.delayMs, () => {
      const scrollView = scrollRef?.current;
      if (!scrollView || !contentRef?.current) {
        return;
      }
      viewRef.current?.measureLayout(
        contentRef.current,
        (_left, top, _width, height) =>
          scrollView
            .getNativeScrollRef()
            ?.measure((_x, _y, _viewportWidth, viewportHeight) =>
              scrollView.scrollTo({
                y: getScrollOffset(top, height, viewportHeight),
                animated: !isMotionReduced,
              }),
            ),
      );
    });
  }, [clock, request, name, scrollRef, contentRef, isMotionReduced]);

  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
