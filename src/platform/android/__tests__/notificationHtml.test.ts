import { toNotificationHtml } from '../notificationHtml';

describe('toNotificationHtml', () => {
  it('escapes markup and entities', () => {
    expect(toNotificationHtml('<b>1 &lt; 2</b>')).toBe('&lt;b&gt;1 &amp;lt; 2&lt;/b&gt;');
  });

  it('preserves each kind of line break', () => {
    expect(toNotificationHtml('a\nb\r\nc\rd')).toBe('a<br>b<br>c<br>d');
  });

  it('preserves indentation and repeated spaces', () => {
    expect(toNotificationHtml('a b  c\n d')).toBe('a b&nbsp;&nbsp;c<br>&nbsp;d');
  });

  it('keeps a text at the length limit whole', () => {
    expect(toNotificationHtml('x'.repeat(4000))).toBe('x'.repeat(4000));
  });

  it('truncates a longer text without splitting an emoji', () => {
    expect(toNotificationHtml(`${'x'.repeat(3999)}😀`)).toBe(`${'x'.repeat(3999)}…`);
  });
});
