import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { SheetOptions } from './SheetContext';
import { addSheet, updateSheet } from './sheetStore';

export interface SheetProps extends SheetOptions {
  isOpen: boolean;
}

/**
 * A modal bottom sheet. Unmounting it closes it, as `isOpen={false}` does.
 *
 * The content mounts in `SheetHost` on each opening. It sees the app's root
 * contexts, but no provider that a screen renders around this component.
 */
export function Sheet({ isOpen, ...options }: SheetProps): ReactElement | null {
  return isOpen ? <SheetPortal {...options} /> : null;
}

function SheetPortal(options: SheetOptions): null {
  const sheetIdRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    if (sheetIdRef.current === null) {
      Keyboard.dismiss();
      sheetIdRef.current = addSheet(options);
    } else {
      updateSheet(sheetIdRef.current, { options });
    }
  }, [options]);

  useLayoutEffect(
    () => () => {
      if (sheetIdRef.current !== null) {
        Keyboard.dismiss();
        updateSheet(sheetIdRef.current, { isOpen: false });
        sheetIdRef.current = null;
      }
    },
    [],
  );

  return null;
}
