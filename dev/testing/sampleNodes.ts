import type { FakePlatform } from '../fakes/createFakePlatform';
import { createNode } from './factories';

export function createValueNode(label: string, expression = 'value') {
  return createNode('data.set', label, {
    name: `${label} variable`,
    expression,
  });
}

export function createConditionNode(label: string, result: boolean) {
  return createNode('logic.if', label, {
    left: 'a',
    operator: 'equals',
    right: result ? 'a' : 'b',
  });
}

export function createFailingNode(label: string) {
  return createNode('data.set', label, {
    name: `${label} variable`,
    mode: 'formula',
    expression: '1 / 0',
  });
}

export function createDelayNode(label: string, durationMs: number) {
  return createNode('logic.delay', label, { durationMs });
}

/** A step with an effect: it posts a notification titled `label`. */
export function createNotifyNode(label: string, text = 'text') {
  return createNode('device.notify', label, { title: label, text });
}

/** Makes each notify step take `durationMs` after it has posted. */
export function delayNotifySteps(
  { notificationPoster, clock }: FakePlatform,
  durationMs: number,
): void {
  const { postNotification } = notificationPoster;
  notificationPoster.postNotification = async notification => {
    const isPosted = await postNotification(notification);
    await new Promise<void>(resolve => clock.startTimer(durationMs, resolve));
    return isPosted;
  };
}

export function listPostedTitles({ phone }: FakePlatform): string[] {
  return phone.getState().postedNotifications.map(({ title }) => title);
}
