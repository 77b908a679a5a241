import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../dev/testing/renderApp';

it('selects the tab that is pressed', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Workflows' })).toBeSelected();

  await act(async () =>
    fireEvent.press(screen.getByRole('tab', { name: 'Runs' })),
  );

  expect(screen.getByRole('tab', { name: 'Runs' })).toBeSelected();
  expect(screen.getByRole('tab', { name: 'Workflows' })).not.toBeSelected();
});
