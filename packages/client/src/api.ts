import { type Endpoint, errorSchema, type InputOf, MARKET_HEADER, type ResponseOf } from "@pregao/protocol";

const DEFAULT_TIMEOUT_MS = 10_000;
const GATEWAY_TIMEOUT = 504;

/** The server's own refusal. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** A time-out, a dropped connection or a proxy's error page. The request may still have been carried out. */
export class NoAnswerError extends Error {}

export interface ApiOptions {
  /** The server's address, with no trailing slash. */
  baseUrl: string;
  token?: string;
  onUnauthorized?(): void;
  timeoutMs?: number;
  /** Addresses the user's own replay instead of the shared market. */
  isReplay?: boolean;
}

type Parts = Partial<Record<"params" | "query" | "body", unknown>>;
type Fields = Record<string, string | number | boolean | undefined>;

function addressOf(endpoint: Endpoint, input: Parts): string {
  const params = (endpoint.params?.encode(input.params) ?? {}) as Fields;
  const path = endpoint.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name])));
  const given = Object.entries((endpoint.query?.encode(input.query) ?? {}) as Fields).flatMap(
    ([name, value]) => (value === undefined ? [] : [[name, String(value)] as [string, string]]),
  );
  return `/api${path}${given.length > 0 ? `?${new URLSearchParams(given)}` : ""}`;
}

export class Api {
  constructor(private readonly options: ApiOptions) {}

  /** Takes and answers the integers used inside. Throws `ApiError` or `NoAnswerError`. */
  async call<E extends Endpoint>(
    endpoint: E,
    ...[input]: keyof InputOf<E> extends never ? [] : [input: InputOf<E>]
  ): Promise<ResponseOf<E>> {
    const parts: Parts = input ?? {};
    const body = endpoint.body && JSON.stringify(endpoint.body.encode(parts.body));
    const { status, json } = await this.send(endpoint, addressOf(endpoint, parts), body);
    if (status === 200) return endpoint.response.parse(json) as ResponseOf<E>;

    const refusal = errorSchema.safeParse(json).data;
    if (!refusal || status === GATEWAY_TIMEOUT) throw new NoAnswerError(`Status ${status}`);
    if (refusal.code === "unauthorized") this.options.onUnauthorized?.();
    throw new ApiError(status, refusal.code, refusal.message);
  }

  private async send({ method, textType }: Endpoint, address: string, body: string | undefined) {
    const { baseUrl, token, isReplay, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    // React Native has no AbortSignal.timeout.
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(baseUrl + address, {
        method,
        body,
        signal: abort.signal,
        headers: {
          ...(body && { "content-type": "application/json" }),
          ...(isReplay && { [MARKET_HEADER]: "replay" }),
          ...(token && { authorization: `Bearer ${token}` }),
        },
      });
      const { status } = response;
      return {
        status,
        json: (await (textType && status === 200 ? response.text() : response.json())) as unknown,
      };
    } catch (cause) {
      throw new NoAnswerError("The server did not answer", { cause });
    } finally {
      clearTimeout(timer);
    }
  }
}
