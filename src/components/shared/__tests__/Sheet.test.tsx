import { useNavigation, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { pressControl } from '../../../../dev/testing/controls';
import {
  ActionMenuSheet,
  AppText,
  Button,
  OptionSheet,
  Sheet,
  TextField,
} from '..';
import {
  pressBackButton,
  renderInShell,
} from '../../../../dev/testing/renderInShell';
import { confirmDiscardChanges } from '../../../store/dialogs';

function FormScreen() {
  const [isFormOpen, setIsFormOpen] = useState(true);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [name, setName] = useState('');
  const [method, setMethod] = useState('GET');

  async function closeForm() {
    if (name === '' || (await confirmDiscardChanges())) {
      setIsFormOpen(false);
    }
  }

  return (
    <>
      <AppText>Canvas</AppText>
      <Sheet isOpen={isFormOpen} title="Request" onRequestClose={closeForm}>
        <TextField
          label="Name"
          value={name}
          onChangeText={text => setName(text.trim())}
        />
        <Button
          label={`Method: ${method}`}
          onPress={() => setIsPickerOpen(true)}
        />
        <OptionSheet
          isOpen={isPickerOpen}
          title="Choose a method"
          value={method}
          onValueChange={setMethod}
          options={['GET', 'POST'].map(value => ({ value, label: value }))}
          onRequestClose={() => setIsPickerOpen(false)}
        />
      </Sheet>
    </>
  );
}

it('hides the screen behind it from screen readers', () => {
  renderInShell(<FormScreen />);
  expect(screen.getByText('Request')).toBeOnTheScreen();
  expect(screen.queryByText('Canvas')).toBeNull();
});

it('unmounts its content after the close button is pressed', async () => {
  renderInShell(<FormScreen />);
  await pressControl('Close');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(screen.getByText('Canvas')).toBeOnTheScreen();
  expect(
    screen.queryByText('Request', { includeHiddenElements: true }),
  ).toBeNull();
});

it('closes only the top sheet on the back button', async () => {
  renderInShell(<FormScreen />);
  await pressControl('Method: GET');
  await act(async () => pressBackButton());
  expect(screen.queryByText('Choose a method')).toBeNull();
  expect(screen.getByText('Request')).toBeOnTheScreen();
});

it('keeps its edits when the owner declines to close', async () => {
  renderInShell(<FormScreen />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Weather');
  pressBackButton();
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Weather');
});

it('leaves the back button to a dialog above it', async () => {
  renderInShell(<FormScreen />);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Weather');
  await pressControl('Close');
  pressBackButton();
  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(screen.getByText('Request')).toBeOnTheScreen();
});

it("shows the owner's value in a field when it differs from the typed text", () => {
  renderInShell(<FormScreen />);
  fireEvent.changeText(screen.getByLabelText('Name'), ' Weather ');
  expect(screen.getByLabelText('Name').props.value).toBe('Weather');
});

it('returns the chosen option to the sheet below', async () => {
  renderInShell(<FormScreen />);
  await pressControl('Method: GET');
  await pressControl('POST', 'radio');
  expect(screen.getByText('Method: POST')).toBeOnTheScreen();
});

it('closes when its owner unmounts', async () => {
  renderInShell(<FormScreen />);
  await act(async () => screen.rerender(<AppText>Workflows</AppText>));
  expect(screen.queryByText('Request')).toBeNull();
  expect(screen.getByText('Workflows')).toBeOnTheScreen();
});

it('closes an action menu before it runs the action', async () => {
  const calls: string[] = [];
  renderInShell(
    <ActionMenuSheet
      isOpen
      title="Weather"
      onRequestClose={() => calls.push('close')}
      actions={[
        { label: 'Delete', icon: Trash, onPress: () => calls.push('delete') },
      ]}
    />,
  );
  await pressControl('Delete');
  expect(calls).toEqual(['close', 'delete']);
});

describe('a sheet that links to another screen', () => {
  const Stack = createNativeStackNavigator();

  function LinkingForm() {
    const navigation = useNavigation();
    const route = useRoute();
    const [prompt, setPrompt] = useState('');
    return (
      <>
        <TextField
          label="Prompt"
          hint={`Opened from ${route.name}`}
          value={prompt}
          onChangeText={setPrompt}
        />
        <Button
          label="Add a key"
          onPress={() => navigation.navigate('Provider')}
        />
      </>
    );
  }

  function EditorScreen() {
    const [isOpen, setIsOpen] = useState(true);
    return (
      <Sheet
        isOpen={isOpen}
        title="Summarize"
        onRequestClose={() => setIsOpen(false)}
      >
        <LinkingForm />
      </Sheet>
    );
  }

  function ProviderScreen() {
    return <AppText>API key</AppText>;
  }

  beforeEach(() => {
    renderInShell(
      <Stack.Navigator>
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="Provider" component={ProviderScreen} />
      </Stack.Navigator>,
    );
  });

  it("gives its content the owning screen's route", () => {
    expect(screen.getByText('Opened from Editor')).toBeOnTheScreen();
  });

  it('hides while the other screen has the focus', async () => {
    await pressControl('Add a key');
    expect(screen.getByText('API key')).toBeOnTheScreen();
    expect(screen.queryByText('Summarize')).toBeNull();
  });

  it('returns with its edits after the back button', async () => {
    fireEvent.changeText(screen.getByLabelText('Prompt'), 'In one line');
    await pressControl('Add a key');
    pressBackButton();
    expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('In one line');
  });
});
