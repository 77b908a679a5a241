import {
  fillInput,
  openNode,
  pressBack,
  scrollToEnd,
  setAiMode,
  setPhoneState,
  tapRole,
  waitForText,
} from '../actions';
import type { Scenes } from '../scene';
import { MESSAGE, openChain, openNodeCatalog } from './editorWorkflows';

export const AI_FORM_SCENES: Scenes = {
  aiForm: {
    dataset: 'sample',
    views: {
      tokens: [
        openNodeCatalog,
        openNode('Category'),
        'Insert a value into Text',
      ],
      costWarning: [pressBack, 'Try it'],
      result: ['Continue', waitForText('Result')],
      samples: ['Sample values', scrollToEnd],
      refusedKey: [setAiMode('401'), 'Try it', waitForText('refused the key')],
      loading: [setAiMode('noResponse'), 'Try it'],
      options: [pressBack, openNode('Category'), 'More options', scrollToEnd],
      model: [setAiMode('ok'), 'Model:'],
      offline: [
        pressBack,
        setPhoneState({ isConnected: false }),
        'Try it',
        waitForText('No connection'),
      ],
      fields: [pressBack, openNode('Details'), 'Add amount'],
      fieldType: ['Type of field 1'],
      discard: [pressBack, pressBack],
    },
  },
  aiModes: {
    dataset: 'sample',
    views: {
      summarize: [
        openChain(
          [
            'Alert',
            'trigger.notification',
            { packages: ['com.example.northbank'] },
          ],
          ['Summary', 'ai.prompt', { prompt: MESSAGE }],
        ),
        openNode('Summary'),
      ],
      summary: ['Try it', 'Continue', waitForText('Result')],
      reply: [pressBack, openNode('Summary'), tapRole('radio', 'Reply')],
      analyze: [tapRole('radio', 'Analyze')],
      custom: [tapRole('radio', 'Custom')],
      extracted: [
        tapRole('radio', 'Extract'),
        'Add amount',
        'Add merchant',
        'Add date',
        'Try it',
        waitForText('Result'),
      ],
      labelsError: [tapRole('radio', 'Classify'), 'Save'],
      switchCases: [
        fillInput('Labels', 'Food, Travel, Bills'),
        'Save',
        ({ editor }) => editor.addNodeAfter('Category', 'Switch'),
      ],
    },
  },
  aiNoKey: {
    views: {
      form: [
        openChain(
          ['Start', 'trigger.manual'],
          [
            'Answer',
            'ai.prompt',
            { mode: 'custom', prompt: 'Suggest a dinner' },
          ],
        ),
        openNode('Answer'),
      ],
      noValues: ['Insert a value'],
      failed: [pressBack, 'Try it', 'Continue', waitForText('Add an API key')],
    },
  },
};
