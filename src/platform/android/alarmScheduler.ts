import type { AlarmScheduler } from '../scheduling';
import { NativeAlarm } from '../specs/NativeAlarm';

export const alarmScheduler: AlarmScheduler = {
  setAlarm: triggerAtMs =>
    triggerAtMs === null ? NativeAlarm.cancelAlarm() : NativeAlarm.setAlarm(triggerAtMs),
};
