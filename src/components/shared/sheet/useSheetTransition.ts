import type BottomSheet from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MOTION_DURATION_MS } from '../../../theme';
import { isSheetOpen, removeSheet, type SheetEntry } from './sheetStore';

const CLOSED_INDEX = -1;

interface SheetTransition {
  sheetRef: RefObject<BottomSheet | null>;
  backdropOpacity: SharedValue<number>;
  handleAnimate: (fromIndex: number, toIndex: number) => void;
  handleClose: () => void;
}

/** Keeps the library's imperative sheet in step with the entry's `isOpen`. */
export function useSheetTransition({
  id,
  isOpen,
  options: { onRequestClose },
}: SheetEntry): SheetTransition {
  const sheetRef = useRef<BottomSheet>(null);
  const backdropOpacity = useSharedValue(0);
  const [swipeCount, setSwipeCount] = useState(0);

  // The fade removes the entry, because the library's `onClose` does not fire
  // for a sheet that is closed before its first layout.
  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
    backdropOpacity.set(
      withTiming(isOpen ? 1 : 0, { duration: MOTION_DURATION_MS }, () => {
        if (!isOpen) {
          scheduleOnRN(removeSheet, id);
        }
      }),
    );
  }, [backdropOpacity, id, isOpen]);

  // Reverses a declined swipe. The store has the owner's answer one render before `isOpen` does.
  useEffect(() => {
    if (swipeCount > 0 && isSheetOpen(id)) {
      sheetRef.current?.snapToIndex(0);
    }
  }, [id, swipeCount]);

  const onRequestCloseRef = useRef(onRequestClose);
  useEffect(() => {
    onRequestCloseRef.current = onRequestClose;
  });

  // The handlers are stable, because the library rebuilds its worklets when they change.
  const requestClose = useCallback(() => {
    if (isSheetOpen(id)) {
      onRequestCloseRef.current();
    }
  }, [id]);
  const wasSwipeReportedRef = useRef(false);

  const handleAnimate = useCallback(
    (_fromIndex: number, toIndex: number) => {
      if (toIndex === CLOSED_INDEX) {
        wasSwipeReportedRef.current = true;
        requestClose();
        setSwipeCount(count => count + 1);
      }
    },
    [requestClose],
  );

  // Under reduced motion, or while the sheet is opening, a swipe closes it without `onAnimate`.
  const handleClose = useCallback(() => {
    if (!wasSwipeReportedRef.current) {
      requestClose();
    }
    wasSwipeReportedRef.current = false;
    setSwipeCount(count => count + 1);
  }, [requestClose]);

  return { sheetRef, backdropOpacity, handleAnimate, handleClose };
}
