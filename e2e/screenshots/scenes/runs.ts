import { createGrants } from '../../../dev/fakes/phoneState';
import {
  fillInput,
  openTab,
  pressBack,
  scrollToEnd,
  setAiMode,
  setPhoneState,
  setReadMode,
  tapRole,
  tapTestId,
  waitForText,
} from '../actions';
import type { Action, Scenes } from '../scene';

function openRun(text: string): Action {
  return tapTestId('run-row', text);
}

function filterByStatus(label: string): Action[] {
  return ['Filter by status', tapRole('radio', label)];
}

const deleteAllWorkflows: Action = ({ page }) =>
  page.evaluate(async () => {
    const { workflows } = window.cuewirePreview.services;
    for (const { id } of workflows.state.getState()) {
      await workflows.deleteWorkflow(id);
    }
  });

/** The workflow cards still link to their last runs afterwards. */
const pruneRuns: Action = ({ page }) =>
  page.evaluate(() =>
    window.cuewirePreview.services.settings.update(settings => ({
      ...settings,
      maxRunsKept: 1,
    })),
  );

export const RUN_SCENES: Scenes = {
  runs: {
    dataset: 'sample',
    views: {
      list: [openTab('Runs')],
      statusFilter: ['Filter by status'],
      workflowFilter: [tapRole('radio', 'Failed'), 'Filter by workflow'],
      noResults: [tapRole('radio', 'Front door')],
      error: [setReadMode('rejected'), ...filterByStatus('Succeeded')],
      loading: [setReadMode('pending'), ...filterByStatus('Cancelled')],
    },
  },
  run: {
    dataset: 'sample',
    views: {
      succeeded: [openTab('Runs'), openRun('Log my spending')],
      output: [tapTestId('run-step-header', 'Bank alert')],
      waiting: [pressBack, openRun('Waiting until')],
      cancelled: [pressBack, ...filterByStatus('Cancelled'), openRun('')],
      offline: [pressBack, ...filterByStatus('Failed'), openRun('')],
      timedOut: [pressBack, ...filterByStatus('Timed out'), openRun('')],
      error: [pressBack, setReadMode('rejected'), openRun('')],
      loading: [setReadMode('pending'), 'Try again'],
    },
  },
  staleRun: {
    dataset: 'sample',
    views: {
      pruned: [
        pruneRuns,
        ({ page }) => page.getByText('Failed').first().tap(),
        waitForText('no longer kept'),
      ],
      deletedWorkflow: [
        pressBack,
        deleteAllWorkflows,
        openTab('Runs'),
        openRun(''),
        'Run again',
        waitForText('is gone'),
      ],
      workflowFilter: [
        'OK',
        pressBack,
        'Filter by workflow',
        waitForText('Deleted or never saved'),
      ],
    },
  },
  testRun: {
    dataset: 'sample',
    views: {
      payload: ['Log my spending', 'Test run'],
      finished: ['Start test', waitForText('Delete test row')],
      jsonPayload: [pressBack, pressBack, 'Front door', 'Test run'],
      invalidJson: [fillInput('Sample JSON', '{"door": open}')],
      permissionPrompt: [
        pressBack,
        'Discard',
        setPhoneState({ grants: createGrants(false) }),
        'Test run',
      ],
      permissionDenied: ['Not now', 'Start test', waitForText('Failed at')],
    },
  },
  payload: {
    dataset: 'sample',
    views: {
      error: [setReadMode('rejected'), 'Run now: Log my spending'],
      loading: [setReadMode('pending'), 'Try again'],
    },
  },
  aiRun: {
    dataset: 'sample',
    views: {
      succeeded: [
        'Create',
        'From a template',
        'Sort my messages',
        'Use this template',
        'Choose apps',
        tapRole('checkbox', 'Messages'),
        'Done',
        'Save',
        'Test it',
        'Continue',
        'Start test',
        waitForText('tokens'),
      ],
      output: [tapTestId('run-step-header', 'Urgency')],
      guide: [pressBack],
      canvas: ['Close the guide', 'Fit to screen'],
      running: [setAiMode('noResponse'), 'Test run', 'Start test'],
      keyRefused: [
        'Cancel',
        setAiMode('401'),
        'Run again',
        waitForText('Failed at'),
      ],
      interrupted: [
        setAiMode('noResponse'),
        'Run again',
        waitForText('Step 2 of'),
        ({ page }) => page.reload(),
        openTab('Runs'),
        openRun('Interrupted'),
      ],
      list: [pressBack],
    },
  },
  longRuns: {
    dataset: 'longContent',
    views: {
      list: [openTab('Runs')],
      largeOutput: [
        openRun('Download'),
        tapTestId('run-step-header', 'Download'),
      ],
      largeOutputEnd: [scrollToEnd],
      workflowFilter: [pressBack, 'Filter by workflow'],
      filtered: [tapRole('radio', 'Log every'), scrollToEnd],
    },
  },
};
