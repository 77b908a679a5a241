import { parseStoredEvent } from '../storedEvents';

function parseNotification(overrides) {
  const notification = {
    key: 'conversation',
    packageName: 'com.example.chat',
    postedAtMs: 2000,
    whenMs: 1000,
    flags: 0,
    textLines: [],
    progressMax: 0,
    isProgressIndeterminate: false,
    canReply: true,
    ...overrides,
  };
  return parseStoredEvent(JSON.stringify({ id: 'event', type: 'notification', notification })).notification;
}

describe('parseStoredEvent', () => {
  it('returns an alarm event unchanged', () => {
    expect(parseStoredEvent('{"id":"event","type":"alarm"}')).toEqual({ id: 'event', type: 'alarm' });
  });

  it('fills the fields that a notification omits', () => {
    expect(parseNotification({})).toEqual({
      key: 'conversation',
      packageName: 'com.example.chat',
      appName: 'com.example.chat',
      title: '',
      text: '',
      postedAtMs: 2000,
      contentTimestampMs: 1000,
      canReply: true,
      isOngoing: false,
      hasProgress: false,
      isGroupSummary: false,
      isFromUser: false,
    });
  });

  it.each([
    ['message', { latestMessage: { text: 'message' }, bigText: 'big', text: 'short' }],
    ['big', { bigText: 'big', text: 'short' }],
    ['short', { bigText: '', text: 'short', textLines: ['line'] }],
    ['first\nsecond', { textLines: ['first', 'second'] }],
  ])('takes %j as the text of %j', (expectedText, overrides) => {
    expect(parseNotification(overrides).text).toBe(expectedText);
  });

  it("prefers the latest message's timestamp to the notification's", () => {
    expect(parseNotification({ latestMessage: { timestampMs: 1500 } }).contentTimestampMs).toBe(1500);
  });

  it.each([
    ['isOngoing', { flags: 0x2 }],
    ['isOngoing', { flags: 0x40 }],
    ['isGroupSummary', { flags: 0x210 }],
    ['hasProgress', { progressMax: 100 }],
    ['hasProgress', { isProgressIndeterminate: true }],
  ])('sets %s for %j', (field, overrides) => {
    expect(parseNotification(overrides)[field]).toBe(true);
  });

  it.each([
    [true, undefined, { name: 'You' }],
    [true, { name: 'You' }, { name: 'You' }],
    [true, { key: 'self', name: 'Me' }, { key: 'self', name: 'You' }],
    [false, { name: 'Support' }, { name: 'You' }],
    [false, { key: 'contact', name: 'You' }, { key: 'self', name: 'You' }],
  ])('sets isFromUser to %s for sender %j and user %j', (expected, sender, user) => {
    expect(parseNotification({ latestMessage: { sender, user } }).isFromUser).toBe(expected);
  });
});
