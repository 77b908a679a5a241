import { createContext } from 'react';
import type { TokenSource } from '../../../workflow/samples/tokenSources';

/** What the tokens of the enclosing node form can name. */
export interface TokenScope {
  sources: readonly TokenSource[];
  acceptsSecrets: boolean;
  /** The URL that the node calls, if any; a new secret is bound to its host. */
  urlTemplate?: string;
}

export const TokenScopeContext = createContext<TokenScope>({
  sources: [],
  acceptsSecrets: false,
});
