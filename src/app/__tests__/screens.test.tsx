import { CommonActions } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createSamplePhone } from '../../../dev/sampleData/createSamplePhone';
import { renderNodeForm } from '../../../dev/testing/nodeForm';
import { renderApp } from '../../../dev/testing/renderApp';
import { startApp, type TestApp } from '../../../dev/testing/testApp';
import type { RootRouteParams } from '../../hooks/useAppNavigation';
import { NODE_DEFINITIONS } from '../../nodes/registry';
import { createNodeFromVariant } from '../../workflow/edits/nodeEdits';
import { navigationRef } from '../navigationRef';

// jest.setup.js also fails each test on text outside `Text`, and on a console error or warning.

const NOW_MS = new Date(2026, 5, 17, 21).getTime();
const HISTORY_DAY_COUNT = 3;

let app: TestApp;

function getWorkflow() {
  return app.workflows.state
    .getState()
    .find(({ name }) => /spend/i.test(name))!;
}

async function openRoute(name: string, params?: object) {
  await renderApp(app);
  await act(async () =>
    navigationRef.dispatch(CommonActions.navigate(name, params)),
  );
}

function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

beforeAll(async () => {
  app = await startApp(await createSamplePhone(NOW_MS, HISTORY_DAY_COUNT));
});

it.each([
  ['Workflows', 'Front door'],
  ['Runs', 'Front door'],
  ['Data', /^expenses$/i],
  ['Settings', 'Gemini'],
])('renders the %s tab', async (tabName, expectedText) => {
  await openRoute('Tabs', { screen: tabName });

  expect(getHeading(tabName)).toBeOnTheScreen();
  expect(screen.getAllByText(expectedText)[0]).toBeOnTheScreen();
});

type RouteCases = {
  [Name in Exclude<keyof RootRouteParams, 'Tabs'>]: {
    getParams?(): RootRouteParams[Name];
    expectedTitle: RegExp;
  };
};

// The type requires a case for each route.
const ROUTE_CASES: RouteCases = {
  Editor: {
    getParams: () => ({ workflowId: getWorkflow().id }),
    expectedTitle: /spend/i,
  },
  Run: {
    getParams: () => ({
      runId: app.runs.state.getState().lastRuns.get(getWorkflow().id)!.id,
    }),
    expectedTitle: /spend/i,
  },
  SamplePayload: {
    getParams: () => ({ workflow: getWorkflow(), origin: 'test' }),
    expectedTitle: /^Test run$/,
  },
  Table: {
    getParams: () => ({ tableId: app.tables.state.getState()[0]!.id }),
    expectedTitle: /^expenses$/i,
  },
  Templates: { expectedTitle: /^Templates$/ },
  ProviderSettings: {
    getParams: () => ({ provider: 'gemini' }),
    expectedTitle: /^Gemini$/,
  },
  WebhookSettings: { expectedTitle: /^Webhook/ },
  Secrets: { expectedTitle: /^Secrets$/ },
  Permission: {
    getParams: () => ({ permission: 'notificationAccess' }),
    expectedTitle: /^Notification access$/,
  },
  About: { expectedTitle: /^About/ },
  Licenses: { expectedTitle: /licen[cs]es/i },
};

it.each(Object.entries(ROUTE_CASES))(
  'renders the %s screen',
  async (routeName, { getParams, expectedTitle }) => {
    await openRoute(routeName, getParams?.());

    expect(getHeading(expectedTitle)).toBeOnTheScreen();
  },
);

it('renders a card for each node on the canvas', async () => {
  const { id, nodes } = getWorkflow();
  await openRoute('Editor', { workflowId: id });

  fireEvent(screen.getByTestId('canvas-frame'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 560 } },
  });

  expect(screen.getAllByTestId(/^node-/)).toHaveLength(nodes.length);
});

it('renders the details of a template', async () => {
  await openRoute('Templates', { templateId: 'logSpending' });

  expect(getHeading(/spend/i)).toBeOnTheScreen();
});

it.each(
  NODE_DEFINITIONS.flatMap(({ type, getVariants }) =>
    getVariants().map(({ id }) => [type, id]),
  ),
)('renders the form of %s (%s) with its errors', async (type, variantId) => {
  const node = createNodeFromVariant(type, variantId, {});
  const workflow = getWorkflow();

  await renderNodeForm(
    { ...workflow, nodes: [...workflow.nodes, node] },
    { app, shouldShowErrors: true },
  );

  expect(getHeading(node.label)).toBeOnTheScreen();
});
