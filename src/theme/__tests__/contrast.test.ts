import { darkTheme, lightTheme, type Tone } from '../themes';
import { getTint, TINT_OPACITY } from '../tint';

const MIN_TEXT_CONTRAST = 4.5;
const TONES: Tone[] = [
  'primary',
  'muted',
  'success',
  'warning',
  'error',
  'trigger',
  'ai',
  'web',
  'logic',
  'data',
  'device',
];
const BACKGROUND_NAMES = ['background', 'bar', 'surface', 'input'] as const;

function parseColor(color: string) {
  return [1, 3, 5].map(
    offset => parseInt(color.slice(offset, offset + 2), 16) / 255,
  );
}

function blendTint(color: string, background: string) {
  const backgroundChannels = parseColor(background);
  return parseColor(color).map(
    (channel, index) =>
      channel * TINT_OPACITY + backgroundChannels[index] * (1 - TINT_OPACITY),
  );
}

function getLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, backgroundChannels: number[]) {
  const luminances = [parseColor(foreground), backgroundChannels].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', darkTheme.colors],
  ['light', lightTheme.colors],
])('the %s theme', (_name, colors) => {
  it.each(BACKGROUND_NAMES)(
    'keeps text and every tone readable on %s',
    background => {
      const failingColors = (['text', ...TONES] as const).filter(
        name =>
          getContrast(colors[name], parseColor(colors[background])) <
          MIN_TEXT_CONTRAST,
      );
      expect(failingColors).toEqual([]);
    },
  );

  it.each(BACKGROUND_NAMES)(
    'keeps every tone readable on its tint over %s',
    background => {
      const failingTones = TONES.filter(
        tone =>
          getContrast(
            colors[tone],
            blendTint(colors[tone], colors[background]),
          ) < MIN_TEXT_CONTRAST,
      );
      expect(failingTones).toEqual([]);
    },
  );

  it('keeps onPrimary readable on a solid fill of every tone', () => {
    const failingTones = TONES.filter(
      tone =>
        getContrast(colors.onPrimary, parseColor(colors[tone])) <
        MIN_TEXT_CONTRAST,
    );
    expect(failingTones).toEqual([]);
  });
});

it('tints a color at 12% with a 33% border', () => {
  expect(getTint('#0051AE')).toEqual({
    backgroundColor: '#0051AE1f',
    borderColor: '#0051AE54',
  });
});
