import { screen, userEvent } from '@testing-library/react-native';
import { createFakePlatform } from '../../../../dev/fakes/createFakePlatform';
import { createGrants, createPhone } from '../../../../dev/fakes/phoneState';
import { renderInApp } from '../../../../dev/testing/renderApp';
import { startApp } from '../../../../dev/testing/testApp';
import { PermissionExplainer } from '../PermissionExplainer';

const RESTRICTED = 'Is the switch grayed out?';
const HIDDEN_TEXT = 'Android may hide some text';

async function renderExplainer(apiLevel: number) {
  const phone = createPhone({ apiLevel, grants: createGrants(false) });
  await renderInApp(
    <PermissionExplainer permission="notificationAccess" />,
    await startApp(createFakePlatform({ phone })),
  );
  return phone;
}

describe('the notification access explainer', () => {
  it.each([
    [32, []],
    [33, [RESTRICTED]],
    [35, [RESTRICTED, HIDDEN_TEXT]],
  ])('on API level %i adds the notes %j', async (apiLevel, expectedNotes) => {
    await renderExplainer(apiLevel);
    expect(
      [RESTRICTED, HIDDEN_TEXT].filter(note => screen.queryByText(note)),
    ).toEqual(expectedNotes);
  });

  it('opens App info from the note on restricted settings', async () => {
    const phone = await renderExplainer(33);
    await userEvent.press(screen.getByText(RESTRICTED));
    expect(phone.getState().appSettingsOpenCount).toBe(1);
  });
});
