import type {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import type { ContextType } from 'react';
import { create } from 'zustand';
import type { SheetOptions } from './SheetContext';

/** What a `Sheet` passes from its screen to the host. */
interface SheetContent {
  options: SheetOptions;
  navigation: ContextType<typeof NavigationContext>;
  route: ContextType<typeof NavigationRouteContext>;
  isScreenFocused: boolean;
}

export interface SheetEntry extends SheetContent {
  id: number;
  /** False during the closing animation, which shows the last `options`. */
  isOpen: boolean;
}

/** Presented sheets, bottom first. */
export const useSheetStore = create<{ entries: SheetEntry[] }>(() => ({
  entries: [],
}));

let nextSheetId = 0;

/** Presents a sheet above the others and returns its id. */
export function addSheet(content: SheetContent): number {
  const id = nextSheetId++;
  useSheetStore.setState(({ entries }) => ({
    entries: [...entries, { ...content, id, isOpen: true }],
  }));
  return id;
}

export function updateSheet(
  id: number,
  changes: Partial<Omit<SheetEntry, 'id'>>,
): void {
  useSheetStore.setState(({ entries }) => ({
    entries: entries.map(entry =>
      entry.id === id ? { ...entry, ...changes } : entry,
    ),
  }));
}

export function removeSheet(id: number): void {
  useSheetStore.setState(({ entries }) => ({
    entries: entries.filter(entry => entry.id !== id),
  }));
}

export function removeAllSheets(): void {
  useSheetStore.setState({ entries: [] });
}

export function isSheetOpen(id: number): boolean {
  return useSheetStore
    .getState()
    .entries.some(entry => entry.id === id && entry.isOpen);
}
