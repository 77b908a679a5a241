import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useBackButton } from '../../../hooks/useBackButton';
import { useDialogStore } from '../../../store/dialogs';
import { OverlayLayer } from '../OverlayLayer';
import { SheetPanel } from './SheetPanel';
import { removeAllSheets, useSheetStore } from './sheetStore';

/** Renders every open `Sheet` above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const entries = useSheetStore(state => state.entries);
  const isDialogOpen = useDialogStore(state => state.requests.length > 0);
  const topEntry = entries
    .filter(entry => entry.isOpen && entry.isScreenFocused)
    .at(-1);
  useBackButton(topEntry !== undefined && !isDialogOpen, () =>
    topEntry?.options.onRequestClose(),
  );
  // Content that crashed must not render again when the error boundary remounts the host.
  useEffect(() => removeAllSheets, []);

  return (
    <>
      <OverlayLayer isActive={!topEntry}>{children}</OverlayLayer>
      {entries.map(entry => (
        <OverlayLayer
          key={entry.id}
          isActive={entry === topEntry}
          isHidden={!entry.isScreenFocused}
        >
          <NavigationContext value={entry.navigation}>
            <NavigationRouteContext value={entry.route}>
              <SheetPanel {...entry} />
            </NavigationRouteContext>
          </NavigationContext>
        </OverlayLayer>
      ))}
    </>
  );
}
