import { checkProject } from '../checkProject';
import { readAndroidProject } from '../project';

const project = readAndroidProject();

/** Checks a copy of the real project in which `text` is replaced in one group of files. */
function checkMutation(group, text, replacement) {
  const mutateText = source => source.replaceAll(text, replacement);
  const mutatedGroup =
    group === 'manifest'
      ? mutateText(project.manifest)
      : Object.fromEntries(
          Object.entries(project[group]).map(([filePath, source]) => [filePath, mutateText(source)]),
        );
  return checkProject({ ...project, [group]: mutatedGroup });
}

describe('checkProject', () => {
  it('accepts the project', () => {
    expect(checkProject(project)).toEqual([]);
  });

  it('reports a parameter type that differs from the spec', () => {
    expect(checkMutation('kotlinFiles', 'cancelTimer(timerId: Double)', 'cancelTimer(timerId: Int)')).toEqual([
      'TimerModule does not override cancelTimer(Double)',
      'TimerModule overrides cancelTimer(Int), which NativeTimerSpec lacks',
    ]);
  });

  it('reports a parameter that is nullable only in the spec', () => {
    expect(checkMutation('specFiles', 'getSecret(String', 'getSecret(@Nullable String')).toContain(
      'SecretStoreModule does not override getSecret(String?, Promise)',
    );
  });

  it('reports a method without an override', () => {
    expect(checkMutation('kotlinFiles', 'override fun cancelAlarm', 'fun cancelAlarm')).toEqual([
      'AlarmModule does not override cancelAlarm(Promise)',
    ]);
  });

  it('reports a spec without a module, and a module without a spec', () => {
    expect(checkMutation('kotlinFiles', 'NativeTimerSpec(', 'NativeClockSpec(')).toEqual([
      'No Kotlin class extends NativeTimerSpec',
      'TimerModule extends NativeClockSpec, which codegen does not emit',
    ]);
  });

  it('reports a module whose registration is commented out', () => {
    expect(checkMutation('kotlinFiles', 'NativeTimerSpec.NAME', '// NativeTimerSpec.NAME')).toEqual([
      'CuewirePackage does not register TimerModule as NativeTimerSpec.NAME',
    ]);
  });

  it('reports a component that the manifest declares in another package', () => {
    expect(checkMutation('manifest', '.scheduling.AlarmReceiver', '.AlarmReceiver')).toEqual([
      'The manifest does not declare <receiver> app.cuewire.scheduling.AlarmReceiver',
      'No Kotlin class defines <receiver> app.cuewire.AlarmReceiver',
    ]);
  });

  it.each(['WAKE_LOCK', 'POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'FOREGROUND_SERVICE'])(
    'reports the absent permission %s',
    permission => {
      expect(checkMutation('manifest', `.${permission}"`, '.OTHER"')).toEqual([
        `The manifest does not request ${permission}`,
      ]);
    },
  );

  it('reports a required permission that the manifest removes', () => {
    expect(checkMutation('manifest', 'WAKE_LOCK"', 'WAKE_LOCK" tools:node="remove"')).toEqual([
      'The manifest does not request WAKE_LOCK',
    ]);
  });

  it.each([
    ['manifest', '@xml/network_security_config', '@xml/absent', '@xml/absent'],
    ['kotlinFiles', 'R.string.service_listening', 'R.string.absent', '@string/absent'],
    ['resourceFiles', '@color/primary', '@color/absent', '@color/absent'],
    ['adapterFiles', 'ic_notification', 'absent', '@drawable/absent'],
  ])('reports an absent resource that %s references', (group, text, replacement, resource) => {
    expect(checkMutation(group, text, replacement)).toEqual([`The resource ${resource} does not exist`]);
  });

  it('reports a headless task that index.js does not register', () => {
    expect(checkMutation('kotlinFiles', 'CuewireBackgroundTask', 'OtherTask')).toEqual([
      'index.js does not register the headless task OtherTask',
    ]);
  });
});
