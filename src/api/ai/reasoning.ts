import type { ReasoningLevel } from './providerProtocol';

interface ReasoningSetting {
  /** The lowest level that the model accepts; `null` for an unknown model. */
  level: ReasoningLevel | null;
  /** Added to the token limit, which the providers also spend on hidden reasoning. */
  extraTokenCount: number;
}

/** The first matching row applies. Google advises 32,768 tokens for Helium and Gemini 4. */
const MODEL_FAMILIES: [
  idPattern: RegExp,
  level: ReasoningLevel,
  extraTokenCount: number,
][] = [
  [/^gpt-(6\.[12]-sol|[\d.]+-astra)(-|$)/, 'low', 4096],
  [/^gpt-(6-luna|6-sol|6\.1-terra|5\.[12456])(-|$)/, 'none', 0],
  [/^gemini-2\.5-flash-lite(-|$)/, 'none', 0],
  [/^gemini-(3\.[15]-flash-lite|flash-lite-latest)(-|$)/, 'minimal', 0],
  [/^gemini-(3\.6-flash|3-flash-preview)(-|$)/, 'minimal', 1024],
  [/^gemini-helium(-|$)/, 'minimal', 32_768],
  [/^gemini-(3\.8-flash|flash-latest|3\.1-pro)(-|$)/, 'low', 4096],
  [/^gemini-4-/, 'low', 32_768],
];

export function getReasoningSetting(model: string): ReasoningSetting {
  const [, level = null, extraTokenCount = 0] =
    MODEL_FAMILIES.find(([idPattern]) => idPattern.test(model)) ?? [];
  return { level, extraTokenCount };
}
