// Checks what can be checked about android/ without the Android SDK.
import { checkProject } from './android/checkProject';
import { readAndroidProject } from './android/project';

const project = readAndroidProject();
const errors = checkProject(project);

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  const moduleCount = Object.keys(project.specFiles).length;
  console.log(
    `${moduleCount} modules match their specs; the manifest and resources are consistent.`,
  );
}
