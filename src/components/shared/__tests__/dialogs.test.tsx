import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressControl } from '../../../../dev/testing/controls';
import { AppText, Sheet } from '..';
import {
  pressBackButton,
  renderInShell,
} from '../../../../dev/testing/renderInShell';
import { resetDialogs } from '../../../../dev/testing/runScreens';
import {
  showConfirmation,
  showDialog,
  showPrompt,
} from '../../../store/dialogs';
import { showToast } from '../../../store/toasts';

function openDialog<Result>(show: () => Promise<Result>) {
  let result!: Promise<Result>;
  act(() => {
    result = show();
  });
  return result;
}

function openUnsavedDialog() {
  return openDialog(() =>
    showDialog({
      title: 'Save changes?',
      actions: [
        { id: 'save', label: 'Save' },
        { id: 'discard', label: 'Discard' },
      ],
    }),
  );
}

function openRenamePrompt() {
  return openDialog(() =>
    showPrompt({
      title: 'Rename',
      label: 'Name',
      initialValue: 'Weather',
      validate: text => (text === '' ? 'Enter a name' : null),
    }),
  );
}

function pressBackdrop() {
  fireEvent.press(
    screen.getByTestId('backdrop', { includeHiddenElements: true }),
  );
}

beforeEach(() => {
  resetDialogs();
  renderInShell(<AppText>Workflows</AppText>);
});

describe('a dialog', () => {
  it('resolves to the id of the chosen action', async () => {
    const result = openUnsavedDialog();
    await pressControl('Discard');
    await expect(result).resolves.toBe('discard');
  });

  it('resolves to null on the back button', async () => {
    const result = openUnsavedDialog();
    pressBackButton();
    await expect(result).resolves.toBeNull();
  });

  it('hides the screen from screen readers until it closes', async () => {
    openUnsavedDialog();
    expect(screen.queryByText('Workflows')).toBeNull();
    await pressControl('Save');
    expect(screen.getByText('Workflows')).toBeOnTheScreen();
  });

  it('resolves stacked dialogs from the top, each with its own answer', async () => {
    const lowerResult = openUnsavedDialog();
    const upperResult = openUnsavedDialog();
    await pressControl('Discard');
    await expect(upperResult).resolves.toBe('discard');
    await pressControl('Save');
    await expect(lowerResult).resolves.toBe('save');
  });

  it.each([
    { layout: 'last in a row', fontScale: 1, labels: ['Cancel', 'Delete'] },
    {
      layout: 'first in a stack',
      fontScale: 1.3,
      labels: ['Delete', 'Cancel'],
    },
  ])(
    'puts the confirming action $layout at a font scale of $fontScale',
    ({ fontScale, labels }) => {
      act(() =>
        Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }),
      );
      openDialog(() =>
        showConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }),
      );
      expect(
        screen
          .getAllByText(/^(Cancel|Delete)$/)
          .map(({ props }) => props.children),
      ).toEqual(labels);
    },
  );

  it('treats a dismissed confirmation as declined', async () => {
    const result = openDialog(() =>
      showConfirmation({ title: 'Delete?', confirmLabel: 'Delete' }),
    );
    pressBackdrop();
    await expect(result).resolves.toBe(false);
  });
});

describe('a prompt', () => {
  it('resolves to the trimmed text', async () => {
    const result = openRenamePrompt();
    fireEvent.changeText(screen.getByLabelText('Name'), ' Forecast ');
    await pressControl('Save');
    await expect(result).resolves.toBe('Forecast');
  });

  it('stays open with an inline error while the text is invalid', async () => {
    openRenamePrompt();
    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await pressControl('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name');
  });

  it('keeps typed text after a tap outside and after another dialog', () => {
    openRenamePrompt();
    fireEvent.changeText(screen.getByLabelText('Name'), 'Forecast');
    pressBackdrop();
    openUnsavedDialog();
    pressBackButton();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Forecast');
  });
});

it('dismisses an open dialog when the activity is destroyed', async () => {
  const result = openUnsavedDialog();
  screen.unmount();
  await expect(result).resolves.toBeNull();
});

describe('a toast', () => {
  it('disappears by itself', () => {
    act(() => showToast({ message: 'Saved' }));
    expect(screen.getByRole('alert')).toHaveTextContent('Saved');
    act(() => jest.advanceTimersByTime(3000));
    expect(screen.queryByText('Saved')).toBeNull();
  });

  it('disappears when a sheet opens', () => {
    act(() => showToast({ message: 'Saved' }));
    screen.rerender(
      <Sheet isOpen title="Menu" onRequestClose={jest.fn()}>
        {null}
      </Sheet>,
    );
    expect(screen.queryByText('Saved')).toBeNull();
  });
});
