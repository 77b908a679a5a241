import { renderApp } from '../../../dev/testing/renderApp';
import { startApp } from '../../../dev/testing/testApp';

it('reads a permission that changed between the start of the services and the first screen', async () => {
  const app = await startApp();
  app.platform.permissions.setGranted('notificationAccess', false);
  await renderApp(app);
  expect(app.permissions.state.getState().notificationAccess).toBe(false);
});
