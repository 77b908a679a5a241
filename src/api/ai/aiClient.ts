// SCAFFOLD: the owner replaces this body and keeps the exported names.
export type AiClient = Record<never, never>;
