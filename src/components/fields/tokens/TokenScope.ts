import { createContext } from 'react';
import type { TokenSource } from '../../../workflow/samples/tokenSources';

/** What the tokens of the enclosing node form can name. */
export interface TokenScope {
  sources: readonly TokenSource[];
  acceptsSecrets: boolean;
}

export const TokenScopeContext = createContext<TokenScope>({
  sources: [],
  acceptsSecrets: false,
});
