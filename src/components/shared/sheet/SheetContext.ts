import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactNode, type Ref } from 'react';
import type { ScrollView } from 'react-native';
import type { Tone } from '../../../theme';

export interface SheetOptions {
  /** Called by the close button, the backdrop, back and a swipe down. Leaving `isOpen` true declines. */
  onRequestClose: () => void;
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Fixed below the header, such as a `SearchField`. */
  toolbar?: ReactNode;
  /** Fixed at the bottom and above the keyboard, such as a `ButtonRow`. */
  footer?: ReactNode;
  /** `content` (the default) fits the children, up to the height of `tall`. */
  size?: 'content' | 'tall';
  /**
   * `scroll` (the default) pads, spaces and scrolls the children. `list` gives
   * them the whole body of a tall sheet, for a FlashList or another scroller.
   */
  body?: 'scroll' | 'list';
  /** Lets a swipe on a `scroll` body close the sheet, as one on the header does. */
  isBodyDraggable?: boolean;
  /** Receives the scroll view of a `scroll` body. */
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

interface SheetContextValue {
  options: SheetOptions;
  onHeaderHeightChange: (height: number) => void;
}

/** The enclosing sheet, or null outside one. */
export const SheetContext = createContext<SheetContextValue | null>(null);
