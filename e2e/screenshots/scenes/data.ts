import {
  fillInput,
  openTab,
  pressBack,
  scrollBy,
  setReadMode,
  tapRole,
  tapTestId,
} from '../actions';
import type { Scenes } from '../scene';

export const DATA_SCENES: Scenes = {
  table: {
    dataset: 'sample',
    views: {
      rows: [openTab('Data'), 'expenses'],
      day: [tapRole('slider', 'Sum per day')],
      row: [tapTestId('table-row')],
      deleteRow: ['Delete row'],
      addRow: ['Cancel', pressBack, 'Add row'],
      addRowError: ['Save'],
      discardRow: [fillInput('amount', '12'), pressBack],
      export: ['Discard', 'Export'],
      menu: [pressBack, 'More actions'],
      rename: ['Rename table'],
      delete: ['Cancel', 'More actions', 'Delete table'],
      noResults: ['Cancel', fillInput('Search rows', 'yacht')],
    },
  },
  tables: {
    dataset: 'sample',
    views: {
      create: [openTab('Data'), 'New table'],
      empty: [fillInput('Table name', 'Weights'), 'Create'],
      firstRow: ['Add row'],
      list: [pressBack, pressBack],
      error: [setReadMode('rejected'), 'expenses'],
      loading: [setReadMode('pending'), 'Try again'],
    },
  },
  longTable: {
    dataset: 'longContent',
    views: {
      list: [openTab('Data')],
      summary: ['Household'],
      columns: ['Sum of'],
      rows: [pressBack, scrollBy(1)],
      row: [scrollBy(-1), tapTestId('table-row')],
      exportError: [pressBack, 'Export', setReadMode('rejected'), 'Share'],
      exporting: [setReadMode('pending'), 'Share'],
      searching: [pressBack, fillInput('Search rows', 'yacht')],
    },
  },
};
