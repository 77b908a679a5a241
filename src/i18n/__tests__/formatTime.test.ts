import {
  formatDateTime,
  formatDayHeading,
  formatDuration,
  formatRelativeTime,
} from '../formatTime';

function parseLocalTime(text: string) {
  return new Date(text).getTime();
}

const NOW_MS = parseLocalTime('2026-03-10T14:30:00');

it.each([
  ['2026-03-10T14:31:00', 'Just now'],
  ['2026-03-10T14:29:01', 'Just now'],
  ['2026-03-10T14:26:00', '4 min ago'],
  ['2026-03-10T11:00:00', '3 h ago'],
  ['2026-03-09T23:59:00', 'Yesterday'],
  ['2026-03-08T12:00:00', '8 Mar'],
  ['2025-12-28T12:00:00', '28 Dec 2025'],
])('formats %s relative to now as "%s"', (localTime, expected) => {
  expect(formatRelativeTime(new Date(localTime).toISOString(), NOW_MS)).toBe(
    expected,
  );
});

it('heads the whole calendar day with "Today"', () => {
  expect(formatDayHeading(parseLocalTime('2026-03-10T00:00:00'), NOW_MS)).toBe(
    'Today',
  );
});

it('names the day and the time of a future timestamp', () => {
  expect(formatDateTime(parseLocalTime('2026-03-11T07:30:00'), NOW_MS)).toBe(
    'Tomorrow at 07:30',
  );
});

it.each([
  [0, '0 ms'],
  [612, '612 ms'],
  [999.6, '1 s'],
  [1240, '1.2 s'],
  [59_990, '1 min'],
  [90_000, '1 min 30 s'],
  [300_000, '5 min'],
  [5_400_000, '1 h 30 min'],
  [86_400_000, '24 h'],
])('formats a duration of %d ms as "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
