import axios, { type AxiosAdapter, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { v4 as createUuid } from 'uuid';

import type { AccessTokenSource } from './AccessTokenSource';
import { ApiError, hasErrorCode, isRefusal } from './ApiError';
import type { Method, PathWith, RouteInput, RouteParameters, RouteResponse } from './types';

const REQUEST_TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 300_000;

export interface ApiClientOptions {
  serverUrl: string;
  /** Absent before sign-in. */
  tokens?: AccessTokenSource;
  companyId?: string;
  /** The language of the server's messages. */
  getLanguage?: () => string;
  /** Replaces the network, for an in-memory server or injected faults. */
  adapter?: AxiosAdapter;
}

interface RequestOptions {
  signal?: AbortSignal;
  /** On a route that honours it, a repetition with the same key has no further effect. */
  idempotencyKey?: string;
}

interface UploadOptions extends RequestOptions {
  body: Blob | FormData;
  onProgress?: (sentBytes: number, totalBytes: number | undefined) => void;
}

interface UntypedInput extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

type Call<M extends Method> = <P extends PathWith<M>>(
  route: P,
  input: RouteInput<M, P> & RequestOptions
) => Promise<RouteResponse<M, P>>;

/** Calls the routes of the OpenAPI document. Every failure is an `ApiError`. */
export class ApiClient {
  readonly options: ApiClientOptions;
  /** The keys of creates whose outcome is unknown, by request. */
  private readonly idempotencyKeys = new Map<string, string>();

  constructor(options: ApiClientOptions) {
    this.options = options;
  }

  readonly get = this.defineCall('get');
  readonly post = this.defineCall('post');
  readonly put = this.defineCall('put');
  readonly delete = this.defineCall('delete');

  /** A `POST` that acts once when the user repeats it after a lost response. */
  readonly create: Call<'post'> = async (route, input) => {
    const request = JSON.stringify([route, input]);
    const idempotencyKey = this.idempotencyKeys.get(request) ?? createUuid();
    this.idempotencyKeys.set(request, idempotencyKey);
    try {
      const response = await this.post(route, { ...input, idempotencyKey });
      this.idempotencyKeys.delete(request);
      return response;
    } catch (error) {
      if (isRefusal(error)) {
        this.idempotencyKeys.delete(request);
      }
      throw error;
    }
  };

  async upload<P extends PathWith<'post'>>(
    route: P,
    input: RouteParameters<'post', P> & UploadOptions
  ): Promise<RouteResponse<'post', P>> {
    const isForm = input.body instanceof FormData;
    const response = await this.send(route, input as UntypedInput, {
      method: 'post',
      timeout: TRANSFER_TIMEOUT_MS,
      headers: { 'Content-Type': isForm ? 'multipart/form-data' : 'application/octet-stream' },
      // axios does not recognise React Native's `Blob`, and would send it as JSON.
      transformRequest: body => body,
      onUploadProgress: event => input.onProgress?.(event.loaded, event.total),
    });
    return response.data;
  }

  async download<P extends PathWith<'get'>>(
    route: P,
    input: RouteParameters<'get', P> & RequestOptions
  ): Promise<{ bytes: Uint8Array; mimeType: string }> {
    const response = await this.send(route, input as UntypedInput, {
      timeout: TRANSFER_TIMEOUT_MS,
      responseType: 'arraybuffer',
    });
    return {
      bytes: new Uint8Array(response.data),
      mimeType: String(response.headers['content-type']),
    };
  }

  private defineCall<M extends Method>(method: M): Call<M> {
    return async (route, input) => (await this.send(route, input as UntypedInput, { method })).data;
  }

  private async send(
    route: string,
    input: UntypedInput,
    config: AxiosRequestConfig
  ): Promise<AxiosResponse> {
    const { tokens } = this.options;
    if (!tokens) {
      return this.sendOnce(route, input, config);
    }
    const accessToken = await tokens.getToken();
    try {
      return await this.sendOnce(route, input, config, accessToken);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) {
        throw error;
      }
      tokens.discardToken(accessToken);
      return this.sendOnce(route, input, config, await tokens.getToken());
    }
  }

  private async sendOnce(
    route: string,
    { path, query, body, signal, idempotencyKey }: UntypedInput,
    config: AxiosRequestConfig,
    accessToken?: string
  ): Promise<AxiosResponse> {
    const { serverUrl, companyId, getLanguage, adapter } = this.options;
    const response = await axios
      .request({
        adapter,
        baseURL: serverUrl,
        url: route.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(path?.[name] ?? '')),
        params: query,
        data: body,
        signal,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: null,
        ...config,
        headers: {
          Authorization: accessToken && `Bearer ${accessToken}`,
          'X-Company-Id': companyId,
          'Accept-Language': getLanguage?.(),
          'Idempotency-Key': idempotencyKey,
          ...config.headers,
        },
      })
      .catch(() => {
        throw new ApiError(null, null);
      });
    if (response.status >= 300) {
      throw new ApiError(response.status, readProblem(response));
    }
    // A venue's Wi-Fi sign-in page answers every request with 200.
    if (String(response.headers['content-type']).startsWith('text/html')) {
      throw new ApiError(response.status, null);
    }
    return response;
  }
}

function readProblem({ data, headers }: AxiosResponse): ApiError['problem'] {
  if (!String(headers['content-type']).startsWith('application/json')) {
    return null;
  }
  const body = data instanceof ArrayBuffer ? JSON.parse(decodeUtf8(new Uint8Array(data))) : data;
  return typeof body?.code === 'string' ? body : null;
}

/** Hermes has no `TextDecoder`. */
function decodeUtf8(bytes: Uint8Array): string {
  return decodeURIComponent(
    Array.from(bytes, byte => `%${byte.toString(16).padStart(2, '0')}`).join('')
  );
}
