import { getCenter } from '../../support/touch';
import {
  fillInput,
  openNode,
  pressBack,
  scrollToEnd,
  tapRole,
  waitForText,
} from '../actions';
import type { Action, Scenes } from '../scene';
import { AI_FORM_SCENES } from './editorAiForms';
import { FORM_SCENES } from './editorForms';
import { openChain } from './editorWorkflows';

function longPressNode(label: string): Action {
  return async ({ editor, touch }) => {
    await editor.fitToScreen();
    await touch.longPress(editor.getCard(label));
  };
}

const tapFirstEdge: Action = async ({ editor, touch }) => {
  await editor.fitToScreen();
  const port = await getCenter(editor.getPort('Bank alert'));
  const card = await editor.getCard('Spending words').boundingBox();
  await touch.tap({ x: port.x, y: (port.y + card!.y) / 2 });
};

function setDiskFull(isFull: boolean): Action {
  return ({ page }) =>
    page.evaluate(
      value => window.cuewirePreview.platform.keyValueStore.setDiskFull(value),
      isFull,
    );
}

const tapErrorPort: Action = async ({ editor, touch }) => {
  await editor.fitToScreen();
  await touch.tap(editor.getPort('Request', 'error'));
};

export const EDITOR_SCENES: Scenes = {
  blank: {
    views: {
      canvas: [({ editor }) => editor.createWorkflow()],
      triggers: ['Add a trigger'],
      palette: ['Manual', 'Add node'],
      paletteEnd: [scrollToEnd],
      noResults: [fillInput('Search nodes', 'teleport')],
      added: [fillInput('Search nodes', 'torch'), 'Flashlight'],
      leave: [pressBack],
    },
  },
  editor: {
    dataset: 'sample',
    views: {
      canvas: ['Log my spending'],
      nodeMenu: [longPressNode('Find amount')],
      connect: ['Connect to'],
      disconnect: [pressBack, longPressNode('Find amount'), 'Disconnect'],
      edgeMenu: [pressBack, tapFirstEdge],
      rename: [pressBack, 'Rename'],
      tested: [
        'Cancel',
        'Test run',
        'Start test',
        waitForText('Succeeded'),
        pressBack,
      ],
    },
  },
  branching: {
    views: {
      cycle: [
        openChain(
          ['Morning', 'trigger.schedule'],
          ['Request', 'http.request', { url: 'https://api.example/weather' }],
          [
            'Is it fine',
            'logic.if',
            { left: '{{Request.status}}', right: '200' },
          ],
        ),
        ({ editor }) => editor.connect('Is it fine', 'Request', 'true'),
      ],
      noTargets: [longPressNode('Is it fine'), 'Connect to'],
      connectAfter: [
        pressBack,
        ({ editor }) => editor.addNode('Flashlight'),
        'Connect after',
      ],
      palette: [
        'Is it fine (true)',
        openNode('Request'),
        pressBack,
        tapErrorPort,
      ],
      errorPort: [tapRole('radio', 'Device'), 'Wi-Fi'],
    },
  },
  saving: {
    views: {
      diskFull: [
        openChain(['Morning', 'trigger.schedule'], ['Wait', 'logic.delay']),
        longPressNode('Wait'),
        'Edit',
        fillInput('Wait for', '10'),
        'Save',
        ({ editor }) => editor.fitToScreen(),
        setDiskFull(true),
        'Save',
      ],
      saved: [setDiskFull(false), 'Save'],
      switchedOff: [
        'Switch on',
        'Switch on anyway',
        'Not now',
        'Not now',
        longPressNode('Morning'),
        'Duplicate',
        'Save',
      ],
      problem: ['OK', '1 to fix'],
    },
  },
  ...FORM_SCENES,
  ...AI_FORM_SCENES,
};
