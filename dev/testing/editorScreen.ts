import { act, fireEvent, screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/app/navigationRef';
import type { RootRouteParams } from '../../src/hooks/useAppNavigation';
import type { Workflow } from '../../src/model/workflow';
import { pressControl } from './controls';
import { renderApp } from './renderApp';
import { startApp, type TestApp } from './testApp';

export async function navigateToEditor(params: RootRouteParams['Editor']) {
  await act(async () => navigationRef.navigate('Editor', params));
}

export async function openEditor(
  workflow: Workflow,
  params: Partial<RootRouteParams['Editor']> = {},
  preparedApp?: TestApp,
) {
  const app = preparedApp ?? (await startApp());
  if (!params.draft) {
    await app.workflows.saveWorkflow(workflow);
  }
  await renderApp(app);
  await navigateToEditor({ workflowId: workflow.id, ...params });
  fireEvent(
    screen.getByTestId('canvas-frame', { includeHiddenElements: true }),
    'layout',
    { nativeEvent: { layout: { width: 400, height: 800 } } },
  );
  return app;
}

export function getCard(label: string) {
  return screen.getByTestId(`node-${label}`);
}

export function performAction(label: string, actionName: string) {
  fireEvent(getCard(label), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

export async function saveAndGetWorkflow(app: TestApp) {
  await pressControl('Save');
  return app.workflows.state.getState()[0]!;
}
