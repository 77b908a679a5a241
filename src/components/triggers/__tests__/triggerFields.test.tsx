import { act, screen, userEvent } from '@testing-library/react-native';
import { useState, type ComponentType } from 'react';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { startApp, type TestApp } from '../../../../dev/testing/testApp';
import type { JsonValue } from '../../../model/json';
import type { FieldProps } from '../../fields/fieldProps';
import { AppField } from '../AppField';
import { AppsField } from '../AppsField';
import { TimeField } from '../TimeField';
import { WeekdaysField } from '../WeekdaysField';

const MAIL = 'com.example.mail';

async function renderField(
  Component: ComponentType<FieldProps>,
  initialValue: JsonValue,
  app?: TestApp,
) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(initialValue);
    return (
      <Component
        field={{ kind: 'toggle', name: 'field', label: 'Field' }}
        value={value}
        error={undefined}
        config={{}}
        resolveSample={template => template}
        onChange={newValue => {
          onChange(newValue);
          setValue(newValue);
        }}
      />
    );
  }
  await renderInApp(<Form />, app);
  return onChange;
}

async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

describe('AppsField', () => {
  it('lists the selected apps first, uninstalled ones included', async () => {
    await renderField(AppsField, [MAIL, 'com.example.gone']);
    await pressControl('button', 'Choose apps');
    const [first, second, third] = await screen.findAllByRole('checkbox');
    expect(first).toHaveTextContent('Mail');
    expect(second).toHaveTextContent(/Not installed/);
    expect(second).toBeChecked();
    expect(third).not.toBeChecked();
  });

  it('finds an app despite a typo, and adds it', async () => {
    const onChange = await renderField(AppsField, [MAIL]);
    await pressControl('button', 'Choose apps');
    await userEvent.paste(screen.getByLabelText('Search apps'), 'nortbank');
    expect(screen.getAllByRole('checkbox')).toHaveLength(1);
    await pressControl('checkbox', 'Northbank');
    expect(onChange).toHaveBeenLastCalledWith([MAIL, 'com.example.northbank']);
  });

  it('shows the explainer in place of the list until access is granted', async () => {
    const app = await startApp();
    app.platform.permissions.setGranted('notificationAccess', false);
    await app.permissions.load();
    await renderField(AppsField, [], app);
    await pressControl('button', 'Choose apps');
    expect(screen.queryByRole('checkbox')).toBeNull();
    await pressControl('button', 'Open settings');
    expect(await screen.findByRole('checkbox', { name: 'Mail' })).toBeTruthy();
  });

  it('offers a retry when the apps cannot be listed', async () => {
    const app = await startApp();
    jest
      .spyOn(app.platform.installedApps, 'listApps')
      .mockRejectedValueOnce(new Error('Package manager has died'));
    await renderField(AppsField, [], app);
    await pressControl('button', 'Choose apps');
    await pressControl('button', 'Try again');
    expect(await screen.findByRole('checkbox', { name: 'Mail' })).toBeTruthy();
  });
});

describe('AppField', () => {
  it('takes the pressed app', async () => {
    const onChange = await renderField(AppField, '');
    await pressControl('button', 'Choose an app');
    await pressControl('radio', 'Mail');
    expect(onChange).toHaveBeenLastCalledWith(MAIL);
  });
});

describe('TimeField', () => {
  it('combines the picked hour and minute', async () => {
    const onChange = await renderField(TimeField, '08:00');
    await pressControl('button', 'Field: 08:00');
    await pressControl('radio', 'Hour 07');
    await pressControl('radio', 'Minute 05');
    expect(onChange).toHaveBeenLastCalledWith('07:05');
  });

  it('steps by one minute across midnight', async () => {
    const onChange = await renderField(TimeField, '00:00');
    await pressControl('button', 'Field: 00:00');
    await pressControl('button', 'One minute earlier');
    expect(onChange).toHaveBeenLastCalledWith('23:59');
  });
});

describe('WeekdaysField', () => {
  it('toggles a day after a preset, with Sunday as 0', async () => {
    const onChange = await renderField(WeekdaysField, []);
    await pressControl('radio', 'Weekends');
    await pressControl('checkbox', 'Saturday');
    await pressControl('checkbox', 'Monday');
    expect(onChange).toHaveBeenLastCalledWith([0, 1]);
  });
});
