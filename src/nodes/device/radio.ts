import { t } from '../../i18n';
import { AppError } from '../../model/appError';
import type { Radio } from '../../platform/device';
import type { ExecutionContext } from '../execution';

type SwitchState = 'on' | 'off';

export function getRadioName(radio: Radio): string {
  return t(`device.${radio}.palette.title`);
}

/** Rejects with `device.radioUnsupported` on a phone without `radio`. */
export async function readRadioState(
  context: ExecutionContext,
  radio: Radio,
): Promise<SwitchState> {
  const { deviceControls } = context.services.platform;
  const state = await deviceControls.getRadioState(radio);
  if (state === 'unsupported') {
    throw new AppError('device.radioUnsupported', {
      name: getRadioName(radio),
    });
  }
  return state;
}

/**
 * Switches `radio` to `targetState`, and resolves to the state that it is in afterwards.
 * @param openSystemControl Called when Android refuses. Resolves to true if the control opened.
 */
export async function switchRadio(
  context: ExecutionContext,
  radio: Radio,
  targetState: SwitchState,
  openSystemControl: () => Promise<boolean>,
): Promise<SwitchState> {
  const { deviceControls } = context.services.platform;
  const state = await readRadioState(context, radio);
  if (
    state === targetState ||
    (await deviceControls.setRadio(radio, targetState === 'on'))
  ) {
    return targetState;
  }
  const isOpened = await openSystemControl();
  context.addWarning(
    t(isOpened ? 'device.radio.controlOpened' : 'device.radio.forbidden', {
      name: getRadioName(radio),
    }),
  );
  return state;
}
