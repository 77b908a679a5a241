import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/app/navigationRef';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/components/runs/view/RunActionBar';
import type { Run } from '../../src/model/run';
import { useDialogStore } from '../../src/store/dialogs';
import type { TestApp } from './testApp';

/** For `beforeEach`: closes the previous test's dialogs. */
export function resetDialogs(): void {
  useDialogStore.setState(useDialogStore.getInitialState());
}

/** Advances the clock by DOUBLE_TAP_TIMEOUT_MS, presses the control, and applies the updates that follow without a timer. */
export async function pressAfterDoubleTapTimeout(
  app: TestApp,
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  await act(() => app.platform.clock.advance(DOUBLE_TAP_TIMEOUT_MS));
  fireEvent.press(screen.getByRole(role, { name }));
  await act(() => app.platform.clock.advance(0));
}

export async function openRun(app: TestApp, runId: string): Promise<void> {
  act(() => navigationRef.navigate('Run', { runId }));
  await act(() => app.platform.clock.advance(0));
}

export function findLatestRun(app: TestApp): Promise<Run | null> {
  return app.runs.findLatestRun({});
}

export function listRouteNames(): string[] {
  return navigationRef.getRootState().routes.map(({ name }) => name);
}
