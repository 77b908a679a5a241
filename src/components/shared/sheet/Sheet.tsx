import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
} from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { Keyboard } from 'react-native';
import { hideToast } from '../../../store/toasts';
import type { SheetOptions } from './SheetContext';
import { addSheet, updateSheet } from './sheetStore';

export interface SheetProps extends SheetOptions {
  isOpen: boolean;
}

/**
 * A modal bottom sheet. Unmounting it closes it, as `isOpen={false}` does.
 *
 * The content mounts in `SheetHost` on each opening. It sees the app's root
 * contexts and its screen's navigation and route, but no other provider that
 * the screen renders. It is hidden, with its state kept, while another screen
 * has the focus.
 */
export function Sheet({ isOpen, ...options }: SheetProps): ReactElement | null {
  return isOpen ? <SheetPortal {...options} /> : null;
}

function SheetPortal(options: SheetOptions): null {
  const sheetIdRef = useRef<number | null>(null);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isScreenFocused = useIsFocused();

  // A toast would cover the sheet's last rows.
  useEffect(hideToast, []);

  // The keyboard belongs to whatever was on top before this sheet appeared or disappeared.
  useLayoutEffect(() => {
    if (!isScreenFocused) {
      return undefined;
    }
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isScreenFocused]);

  useLayoutEffect(() => {
    const content = { options, navigation, route, isScreenFocused };
    if (sheetIdRef.current === null) {
      sheetIdRef.current = addSheet(content);
    } else {
      updateSheet(sheetIdRef.current, content);
    }
  }, [isScreenFocused, navigation, options, route]);

  useLayoutEffect(
    () => () => {
      if (sheetIdRef.current !== null) {
        updateSheet(sheetIdRef.current, { isOpen: false });
        sheetIdRef.current = null;
      }
    },
    [],
  );

  return null;
}
