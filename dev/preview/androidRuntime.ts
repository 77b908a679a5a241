// Supplies the React Native behavior that react-native-web lacks or takes from the browser window.
import {
  AppState,
  BackHandler,
  Dimensions,
  TextInput,
  type AppStateStatus,
  type ScaledSize,
} from 'react-native';
import type { Phone } from '../fakes/phoneState';

function addSubscriber<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): { remove(): void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

/** Escape is the back button: an open `Modal` consumes it, as on Android. */
export function pressBackButton(): void {
  document.dispatchEvent(
    new KeyboardEvent('keyup', { key: 'Escape', bubbles: true }),
  );
}

/** @param navigateBack Called when no `BackHandler` subscriber handles a press. */
export function installBackHandler(navigateBack: () => void): void {
  const handlers = new Set<() => boolean | null | undefined>();
  Object.assign(BackHandler, {
    addEventListener: (_type: string, handler: () => boolean) =>
      addSubscriber(handlers, handler),
  });
  window.addEventListener('keyup', ({ key }) => {
    if (
      key === 'Escape' &&
      ![...handlers].reverse().some(handler => handler())
    ) {
      navigateBack();
    }
  });
}

export function installAppState(phone: Phone): void {
  const listeners = new Set<(status: AppStateStatus) => void>();
  const getStatus = (): AppStateStatus =>
    phone.getState().isForeground ? 'active' : 'background';
  const emitStatus = (status: AppStateStatus): void =>
    listeners.forEach(listener => listener(status));

  Object.defineProperty(AppState, 'currentState', { get: getStatus });
  Object.assign(AppState, {
    addEventListener: (
      type: string,
      listener: (status: AppStateStatus) => void,
    ) => addSubscriber(type === 'change' ? listeners : new Set(), listener),
  });
  phone.subscribe((state, previous) => {
    if (state.isForeground !== previous.isForeground) {
      emitStatus(getStatus());
    } else if (state.isForeground && state.grants !== previous.grants) {
      // On Android a permission changes in a system screen, from which the user returns.
      emitStatus('background');
      emitStatus('active');
    }
  });
}

/** Makes `screenElement` the app's window, and scales its text by `fontScale`. */
export function installDimensions(
  screenElement: HTMLElement,
  fontScale: number,
): void {
  const listeners = new Set<
    (sizes: Record<'window' | 'screen', ScaledSize>) => void
  >();
  const measureSize = (): ScaledSize => ({
    width: screenElement.clientWidth,
    height: screenElement.clientHeight,
    scale: window.devicePixelRatio,
    fontScale,
  });
  let size = measureSize();

  document.documentElement.style.setProperty(
    '--font-scale',
    `${fontScale * 100}%`,
  );
  Object.assign(Dimensions, {
    get: () => size,
    addEventListener: (_type: string, listener: () => void) =>
      addSubscriber(listeners, listener),
  });
  window.addEventListener('resize', () => {
    size = measureSize();
    listeners.forEach(listener => listener({ window: size, screen: size }));
  });
}

/** Defines what `BottomSheetTextInput` uses to identify the focused input. */
export function installTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    Object.assign(prototype, {
      getScrollableNode() {
        return this;
      },
    });
  }
}

/** A browser follows a tap with a click on the sheet that the tap opened; Android does not. */
export function installClickFilter(): void {
  let pressedPath: EventTarget[] = [];
  function recordPress(event: PointerEvent): void {
    pressedPath = event.composedPath();
  }
  function filterClick(event: MouseEvent): void {
    const dialog = (event.target as Element).closest('[role=dialog]');
    // `detail` is 0 for a click from the keyboard or from a script.
    if (event.detail > 0 && dialog && !pressedPath.includes(dialog)) {
      event.stopPropagation();
    }
  }
  window.addEventListener('pointerdown', recordPress, { capture: true });
  window.addEventListener('click', filterClick, { capture: true });
}

/**
 * Sets `data-covered` on the screens that the stack hides, for preview.css.
 * A `[style]` selector in the style sheet would double the cost of every animated style change.
 */
export function installCoveredScreenMarker(screenElement: HTMLElement): void {
  new MutationObserver(() => {
    screenElement
      .querySelectorAll<HTMLElement>("[aria-hidden='true'], [data-covered]")
      .forEach(element =>
        element.toggleAttribute(
          'data-covered',
          element.style.display === 'none',
        ),
      );
  }).observe(screenElement, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
  });
}
