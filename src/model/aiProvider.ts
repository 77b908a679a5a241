export const AI_PROVIDERS = ['gemini', 'openai'] as const;
export type AiProvider = (typeof AI_PROVIDERS)[number];

interface ProviderProfile {
  name: string;
  defaultModel: string;
  /** The page where a user creates a key. */
  keyPageUrl: string;
}

export const PROVIDER_PROFILES: Record<AiProvider, ProviderProfile> = {
  gemini: {
    name: 'Gemini',
    defaultModel: 'gemini-3.5-flash-lite',
    keyPageUrl: 'https://aistudio.google.com/apikey',
  },
  openai: {
    name: 'OpenAI',
    defaultModel: 'gpt-6-luna',
    keyPageUrl: 'https://platform.openai.com/api-keys',
  },
};

export function getProviderName(provider: AiProvider): string {
  return PROVIDER_PROFILES[provider].name;
}

/** Removes outer spaces and the `models/` prefix of Gemini's resource names. */
export function normalizeModelId(text: string): string {
  return text.trim().replace(/^models\//, '');
}

export function isValidModelId(modelId: string): boolean {
  return /^[a-z\d][\w.:-]{0,127}$/i.test(modelId);
}
