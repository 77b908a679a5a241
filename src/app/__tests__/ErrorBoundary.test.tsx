import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderInShell } from '../../../dev/testing/renderInShell';
import { Button, Sheet } from '../../components/shared';

function FailingContent(): never {
  throw new Error('FailingContent always throws');
}

function HomeScreen({ isInSheet }: { isInSheet: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  const content = isInSheet ? (
    <Sheet isOpen title="Details" onRequestClose={jest.fn()}>
      <FailingContent />
    </Sheet>
  ) : (
    <FailingContent />
  );
  return isOpen ? (
    content
  ) : (
    <Button label="Open" onPress={() => setIsOpen(true)} />
  );
}

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['screen', false],
  ['sheet', true],
])(
  'offers a way back to the start after a %s fails to render',
  (_name, isInSheet) => {
    renderInShell(<HomeScreen isInSheet={isInSheet} />);
    fireEvent.press(screen.getByRole('button', { name: 'Open' }));
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('button', { name: 'Back to start' }));
    expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  },
);
