import { t } from '../../i18n';
import type { Step } from '../../model/run';
import type { OutputField } from '../definition';
import type { FieldDescriptor } from '../fields';

type SwitchAction = 'on' | 'off' | 'toggle' | 'openPanel';

/** The output of every node that switches something on or off. */
export const STATE_OUTPUT_FIELDS: OutputField[] = [
  { path: ['state'], valueType: 'text', example: 'on', options: ['on', 'off'] },
];

export function getActionLabel(action: SwitchAction): string {
  return t(`device.actions.${action}`);
}

export function createActionField(
  actions: readonly SwitchAction[],
  hint?: string,
): FieldDescriptor {
  return {
    kind: 'choice',
    name: 'action',
    label: t('device.action'),
    hint,
    options: actions.map(value => ({ value, label: getActionLabel(value) })),
  };
}

/** Returns "`name` is on" or "`name` is off". */
export function formatStateSummary(name: string, { output }: Step): string {
  return t(output.state === 'on' ? 'device.isOn' : 'device.isOff', { name });
}
