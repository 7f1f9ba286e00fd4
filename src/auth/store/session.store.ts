import { createStore, type StoreApi } from 'zustand';

import { listCompanies, refreshAccessToken, signOut } from '@/auth/api/auth.api';
import { i18n } from '@/i18n/i18n';
import { AccessTokenSource } from '@/lib/api/AccessTokenSource';
import { ApiClient } from '@/lib/api/ApiClient';
import { ApiError, hasErrorCode } from '@/lib/api/ApiError';
import type { Schema } from '@/lib/api/types';
import type { Adapters } from '@/lib/ports/adapters';
import { CACHE_KEY_PREFIX } from '@/lib/workspace';

import { readStoredSession, writeStoredSession } from './storedSession';

export interface Account {
  user: Schema<'User'>;
  companies: Schema<'Company'>[];
  /** Authenticated, for routes that belong to no company. */
  api: ApiClient;
}

interface SessionState {
  serverUrl: string | null;
  account: Account | null;
  companyId: string | null;
}

export interface Session extends SessionState {
  /** The value of `use_cookie` for a request that starts a login. */
  usesCookie: boolean;
  restore(): Promise<void>;
  setServerUrl(serverUrl: string): Promise<void>;
  /** Returns a client for the routes that need no login. */
  createPublicApi(): ApiClient;
  /** Opens the company that `chooseCompany` returns; by default the user's only one. */
  startLogin(
    login: Schema<'Login'>,
    chooseCompany?: (api: ApiClient) => Promise<string>
  ): Promise<void>;
  refreshCompanies(): Promise<Schema<'Company'>[]>;
  /** `null` returns to the company picker. */
  selectCompany(companyId: string | null): Promise<void>;
  setUser(user: Schema<'User'>): Promise<void>;
  /** Deletes the cached data too. Queued operations stay on the device for their owner. */
  signOut(): Promise<void>;
}

export type SessionStore = StoreApi<Session>;

type SessionAdapters = Pick<Adapters, 'keystore' | 'serverUrl' | 'storage'>;

export function createSessionStore({
  keystore,
  serverUrl,
  storage,
}: SessionAdapters): SessionStore {
  return createStore<Session>((set, get) => {
    async function saveState(changes: Partial<SessionState>): Promise<void> {
      set(changes);
      const { account, ...state } = get();
      await writeStoredSession(storage, {
        version: 1,
        serverUrl: state.serverUrl,
        account: account && { user: account.user, companies: account.companies },
        companyId: state.companyId,
      });
    }

    function createApi(tokens?: AccessTokenSource): ApiClient {
      return new ApiClient({
        serverUrl: get().serverUrl ?? '',
        tokens,
        getLanguage: () => i18n.language,
      });
    }

    function createAccountApi(userId: string, accessToken: string | null): ApiClient {
      return createApi(new AccessTokenSource(accessToken, () => requestAccessToken(userId)));
    }

    /** Only the server's refusal ends the login; a network failure leaves it. */
    async function requestAccessToken(userId: string): Promise<string> {
      try {
        const token = await refreshAccessToken(createApi(), await readRefreshToken());
        // Another browser window can have replaced the cookie with its own user's.
        if (token.user_id !== userId) {
          throw new ApiError(401, { code: 'unauthorized', message: i18n.t('auth:sessionEnded') });
        }
        return token.access_token;
      } catch (error) {
        if (hasErrorCode(error, 'unauthorized') && get().account?.user.id === userId) {
          await clearLogin(userId);
        }
        throw error;
      }
    }

    async function readRefreshToken(): Promise<string | null> {
      return (await keystore?.getRefreshToken()) ?? null;
    }

    async function clearLogin(userId: string): Promise<void> {
      await saveState({ account: null, companyId: null });
      await keystore?.clearRefreshToken();
      const keys = await storage.getAllKeys();
      await storage.removeMany(keys.filter(key => key.startsWith(CACHE_KEY_PREFIX + userId)));
    }

    function getAccount(): Account {
      const { account } = get();
      if (account === null) {
        throw new Error('The session has no account');
      }
      return account;
    }

    return {
      serverUrl,
      account: null,
      companyId: null,
      usesCookie: keystore === null,
      createPublicApi: () => createApi(),
      setServerUrl: url => saveState({ serverUrl: url }),
      selectCompany: companyId => saveState({ companyId }),
      setUser: user => saveState({ account: { ...getAccount(), user } }),

      async restore() {
        const stored = await readStoredSession(storage);
        set({ serverUrl: serverUrl ?? stored?.serverUrl ?? null });
        if (stored?.account) {
          const api = createAccountApi(stored.account.user.id, null);
          set({ account: { ...stored.account, api }, companyId: stored.companyId });
        }
      },

      async startLogin({ user, access_token, refresh_token }, chooseCompany) {
        const api = createAccountApi(user.id, access_token);
        const chosenId = await chooseCompany?.(api);
        const companies = await listCompanies(api);
        if (refresh_token !== null) {
          await keystore?.setRefreshToken(refresh_token);
        }
        const onlyId = companies.length === 1 ? companies[0]?.id : undefined;
        await saveState({
          account: { user, companies, api },
          companyId: chosenId ?? onlyId ?? null,
        });
      },

      async refreshCompanies() {
        const { api } = getAccount();
        const companies = await listCompanies(api);
        const { account } = get();
        if (
          account?.api === api &&
          JSON.stringify(companies) !== JSON.stringify(account.companies)
        ) {
          await saveState({ account: { ...account, companies } });
        }
        return companies;
      },

      async signOut() {
        const refreshToken = await readRefreshToken();
        await clearLogin(getAccount().user.id);
        // Signing out works offline: the device has forgotten the login either way.
        await signOut(createApi(), refreshToken).catch(() => undefined);
      },
    };
  });
}
