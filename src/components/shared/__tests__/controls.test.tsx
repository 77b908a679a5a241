import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppText, Button, CollapsibleSection, Switch, TextField } from '..';

beforeEach(() => jest.useFakeTimers());

it('requests the opposite value when a switch is pressed', () => {
  const onValueChange = jest.fn();
  render(<Switch label="Enabled" value onValueChange={onValueChange} />);
  fireEvent.press(
    screen.getByRole('switch', { name: 'Enabled', checked: true }),
  );
  expect(onValueChange).toHaveBeenCalledWith(false);
});

it('ignores a press on a disabled switch', () => {
  const onValueChange = jest.fn();
  render(
    <Switch label="Enabled" value isDisabled onValueChange={onValueChange} />,
  );
  fireEvent.press(screen.getByRole('switch'));
  expect(onValueChange).not.toHaveBeenCalled();
});

it('ignores a press on a loading button', () => {
  const onPress = jest.fn();
  render(<Button label="Save" isLoading onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

it('masks a secure field until it is revealed', () => {
  render(<TextField label="API key" isSecure value="secret" />);
  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);
  fireEvent.press(screen.getByRole('button', { name: 'Show' }));
  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
});

it('keeps a section expanded after the error that expanded it is fixed', () => {
  const createSection = (shouldExpand: boolean) => (
    <CollapsibleSection shouldExpand={shouldExpand}>
      <AppText>Timeout</AppText>
    </CollapsibleSection>
  );
  render(createSection(false));
  expect(screen.queryByText('Timeout')).toBeNull();
  screen.rerender(createSection(true));
  screen.rerender(createSection(false));
  expect(screen.getByText('Timeout')).toBeOnTheScreen();
});
