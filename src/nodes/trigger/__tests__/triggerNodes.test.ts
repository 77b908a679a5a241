import type { JsonObject } from '../../../model/json';
import { validateConfig } from '../../../workflow/validateConfig';
import { getDefinition } from '../../registry';

const CONTEXT = { getAppLabel: (name: string) => name.toUpperCase(), nowMs: 0 };

function getDescription(type: string, config: JsonObject) {
  const { trigger, configSchema } = getDefinition(type);
  return trigger?.getDescription(configSchema.parse(config), CONTEXT);
}

function listProblems(type: string, config: JsonObject) {
  const definition = getDefinition(type);
  return validateConfig(definition, definition.configSchema.parse(config), {
    secrets: [],
  }).map(({ message }) => message);
}

describe('trigger.notification', () => {
  it.each([
    [[], 'When an app notifies'],
    [['a'], 'When A notifies'],
    [['a', 'b'], 'When A or B notifies'],
    [['a', 'b', 'c'], 'When any of 3 apps notifies'],
  ])('describes the packages %j as "%s"', (packages, expected) => {
    expect(getDescription('trigger.notification', { packages })).toBe(expected);
  });

  it('needs an app', () => {
    expect(listProblems('trigger.notification', {})).toEqual(['Choose an app']);
  });
});

describe('trigger.schedule', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day at 08:00'],
    [[5, 4, 3, 2, 1], 'Weekdays at 08:00'],
    [[0, 6], 'Weekends at 08:00'],
    [[0, 4, 1, 1], 'Mon, Thu, Sun at 08:00'],
  ])('describes the days %j as "%s"', (days, expected) => {
    expect(getDescription('trigger.schedule', { days })).toBe(expected);
  });

  it.each(['', '24:00', '12:60', 'noon'])('refuses the time "%s"', time => {
    expect(listProblems('trigger.schedule', { time })).toEqual([
      'Choose a time',
    ]);
  });

  it("has a sample of today at the schedule's time", () => {
    const nowMs = new Date(2027, 0, 11, 16, 45, 12).getTime();
    expect(
      getDefinition('trigger.schedule').trigger?.createSamplePayload(
        { time: '07:30', days: [1] },
        { ...CONTEXT, nowMs },
      ),
    ).toEqual({ scheduledAt: new Date(2027, 0, 11, 7, 30).toISOString() });
  });

  it('needs a day', () => {
    expect(listProblems('trigger.schedule', { days: [] })).toEqual([
      'Choose at least one day',
    ]);
  });
});
