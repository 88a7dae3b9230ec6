import axios, { type AxiosInstance } from 'axios';
import { z } from 'zod';
import type { NetworkService } from '../network/networkService';
import type { SessionService } from '../session/sessionService';

const REQUEST_TIMEOUT_MS = 15_000;
const UNREACHABLE_MESSAGE = 'Can’t reach Turpai. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  orderId: z.string().optional(),
});

/** A failed request. `status` is null if there was no response; `message` is fit for a toast. */
export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string;
  readonly fields: Record<string, string>;
  /** The existing order, on a booking conflict. */
  readonly orderId: string | undefined;

  constructor(status: number | null, refusal: z.infer<typeof refusalSchema>) {
    super(refusal.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = refusal.code;
    this.fields = refusal.fields ?? {};
    this.orderId = refusal.orderId;
  }
}

export function hasErrorStatus(error: unknown, status: ApiError['status']): boolean {
  return error instanceof ApiError && error.status === status;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}

export interface HttpOptions {
  apiUrl: string;
  session: Pick<SessionService, 'getSession' | 'endSession'>;
  network: Pick<NetworkService, 'reportReachable' | 'checkReachability'>;
}

export function createHttp({ apiUrl, session, network }: HttpOptions): AxiosInstance {
  const http = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  function getAuthorization(): string | undefined {
    const accessToken = session.getSession()?.accessToken;
    return accessToken && `Bearer ${accessToken}`;
  }

  async function throwApiError(error: unknown): Promise<never> {
    if (!axios.isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const { response, config } = error;
    const refusal = refusalSchema.safeParse(response?.data);

    if (!response || !refusal.success) {
      void network.checkReachability();
      throw response
        ? new ApiError(response.status, { code: 'unexpected', message: UNEXPECTED_MESSAGE })
        : new ApiError(null, { code: 'unreachable', message: UNREACHABLE_MESSAGE });
    }

    network.reportReachable();
    // A late 401 for a previous token must not end the session that replaced it.
    if (response.status === 401 && config?.headers.Authorization === getAuthorization()) {
      await session.endSession();
    }
    throw new ApiError(response.status, refusal.data);
  }

  // Synchronous, so that a request carries the token of the account that made it.
  http.interceptors.request.use(
    (config) => {
      config.headers.Authorization ??= getAuthorization();
      return config;
    },
    null,
    { synchronous: true },
  );
  http.interceptors.response.use((response) => {
    network.reportReachable();
    return response;
  }, throwApiError);

  return http;
}
