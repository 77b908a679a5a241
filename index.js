import cloneValue from '@ungap/structured-clone';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { createAppServices } from './src/app/createAppServices';
import { createAndroidPlatform } from './src/platform/android/createAndroidPlatform';

// dagre calls structuredClone, which Hermes lacks.
global.structuredClone ??= cloneValue;

const platform = createAndroidPlatform();
const services = createAppServices(platform);

function Root() {
  return <App services={services} />;
}

async function runBackgroundTask() {
  try {
    await services.runInBackground();
  } catch (error) {
    // React Native never finishes a rejected task, which would hold the wake lock.
    console.error('runInBackground failed', error);
  }
  await platform.backgroundExecution.waitUntilReleased();
  // A run that ended after a short delay may have left a failure notification to post.
  await services.triggers.drainEvents();
}

AppRegistry.registerComponent(appName, () => Root);
AppRegistry.registerHeadlessTask(
  'CuewireBackgroundTask',
  () => runBackgroundTask,
);
