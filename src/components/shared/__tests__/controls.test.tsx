import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  AppText,
  Button,
  CollapsibleSection,
  Highlight,
  Switch,
  TextField,
} from '..';
import { lightTheme } from '../../../theme/themes';

it('requests the opposite value when a switch is pressed', () => {
  const onValueChange = jest.fn();
  render(<Switch label="Enabled" value onValueChange={onValueChange} />);
  fireEvent.press(
    screen.getByRole('switch', { name: 'Enabled', checked: true }),
  );
  expect(onValueChange).toHaveBeenCalledWith(false);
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

it('makes live text a live region on Android', () => {
  render(<AppText aria-live="polite">Saved</AppText>);
  expect(screen.getByText('Saved')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});

describe('a text field with highlights', () => {
  const { colors } = lightTheme;

  function getHighlight() {
    return screen.getByText('{{name}}', { includeHiddenElements: true });
  }

  beforeEach(() => {
    render(
      <TextField label="Text" value="Hi {{name}}">
        Hi <Highlight tone="ai">{'{{name}}'}</Highlight>
      </TextField>,
    );
  });

  it('draws colored text behind the input while it has no focus', () => {
    expect(getHighlight()).toHaveStyle({ color: colors.ai });
    expect(screen.getByLabelText('Text')).not.toHaveStyle({
      color: colors.text,
    });
  });

  it("draws only the input's own text while it has the focus", () => {
    fireEvent(screen.getByLabelText('Text'), 'focus');
    expect(getHighlight()).not.toHaveStyle({ color: colors.ai });
    expect(screen.getByLabelText('Text')).toHaveStyle({ color: colors.text });
  });
});
