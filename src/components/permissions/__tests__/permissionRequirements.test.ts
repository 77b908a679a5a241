import { createGrants } from '../../../../dev/fakes/phoneState';
import {
  createManualWorkflow,
  createNode,
} from '../../../../dev/testing/factories';
import {
  createNotificationWorkflow,
  createScheduleWorkflow,
} from '../../../../dev/testing/triggers';
import {
  listMissingPermissions,
  listPermissionsToRequest,
} from '../permissionRequirements';

const NO_GRANTS = createGrants(false);
const NOTIFY = createNode('device.notify', 'Notify');
const LAUNCH = createNode('device.launchApp', 'Open');

describe('listPermissionsToRequest', () => {
  it('asks before a run only for what its steps use', () => {
    const workflow = createNotificationWorkflow({}, LAUNCH, NOTIFY);
    expect(listPermissionsToRequest(workflow, 'run', NO_GRANTS, 36)).toEqual([
      'postNotifications',
    ]);
  });

  it('asks on enabling for what a background run uses, failure notifications included', () => {
    const workflow = createScheduleWorkflow({}, LAUNCH);
    expect(listPermissionsToRequest(workflow, 'enable', NO_GRANTS, 36)).toEqual(
      ['postNotifications', 'exactAlarms', 'displayOverApps'],
    );
  });

  it('asks for no overlay before Android 10', () => {
    const workflow = createScheduleWorkflow({}, LAUNCH);
    expect(
      listPermissionsToRequest(workflow, 'enable', NO_GRANTS, 28),
    ).not.toContain('displayOverApps');
  });

  it('asks for nothing on enabling a manual workflow that opens an app', () => {
    const workflow = createManualWorkflow(LAUNCH);
    expect(listPermissionsToRequest(workflow, 'enable', NO_GRANTS, 36)).toEqual(
      [],
    );
  });
});

describe('listMissingPermissions', () => {
  it('lists notification access first', () => {
    const workflow = createNotificationWorkflow({}, NOTIFY);
    expect(listMissingPermissions(workflow, NO_GRANTS, 36)).toEqual([
      'notificationAccess',
      'postNotifications',
    ]);
  });

  it('ignores an unconnected node', () => {
    const workflow = { ...createManualWorkflow(NOTIFY), edges: [] };
    expect(listMissingPermissions(workflow, NO_GRANTS, 36)).toEqual([]);
  });

  it.each([
    [true, ['exactAlarms']],
    [false, []],
  ])('for a schedule with enabled %s lists %j', (enabled, expected) => {
    const workflow = { ...createScheduleWorkflow({}), enabled };
    expect(listMissingPermissions(workflow, NO_GRANTS, 36)).toEqual(expected);
  });

  it.each([
    [true, []],
    [false, ['displayOverApps']],
  ])(
    'for a launch with postNotifications %s lists %j',
    (postNotifications, expected) => {
      const workflow = { ...createScheduleWorkflow({}, LAUNCH), enabled: true };
      const grants = { ...NO_GRANTS, exactAlarms: true, postNotifications };
      expect(listMissingPermissions(workflow, grants, 36)).toEqual(expected);
    },
  );
});
