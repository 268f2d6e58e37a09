import { vault } from './vault';

export interface Tokens {
  accountId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export const tokenStore: TokenStore = {
  read: async () => JSON.parse((await vault.read()) ?? 'null') as Tokens | null,
  write: (tokens) => vault.write(JSON.stringify(tokens)),
  clear: vault.clear,
};
