import { z } from "zod";
import type { ServerOptions } from "../../options";

const TIMEOUT_MS = 5000;
const MAX_REPLY_BYTES = 8 * 1024 * 1024;

const RSS_FEEDS = [
  "https://agenciabrasil.ebc.com.br/rss/economia/feed.xml",
  "https://www.infomoney.com.br/mercados/feed/",
  "https://www.moneytimes.com.br/feed/",
  "https://g1.globo.com/rss/g1/economia/",
];

const settingsSchema = z.object({
  PREGAO_YAHOO_URL: z.string().default("https://query1.finance.yahoo.com"),
  PREGAO_PTAX_URL: z.string().default("https://olinda.bcb.gov.br/olinda/servico/PTAX/versao/v1/odata"),
  PREGAO_IBGE_URL: z.string().default("https://servicodados.ibge.gov.br/api/v3"),
  PREGAO_RSS_URLS: z.string().default(RSS_FEEDS.join()),
  PREGAO_FINNHUB_URL: z.string().default("https://finnhub.io/api/v1"),
  PREGAO_FINNHUB_KEY: z.string().optional(),
  PREGAO_OXR_URL: z.string().default("https://openexchangerates.org/api"),
  PREGAO_OXR_KEY: z.string().optional(),
});
export type SourceSettings = z.output<typeof settingsSchema>;

export const readSourceSettings = (env: ServerOptions["env"]): SourceSettings => settingsSchema.parse(env);

export class SourceError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

export async function fetchBytes(url: string): Promise<{ bytes: Buffer; contentType: string }> {
  // Yahoo answers 429 to a request with no User-Agent.
  const response = await fetch(url, {
    headers: { "user-agent": "Mozilla/5.0 (compatible; Pregao)" },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new SourceError("The reply is over 8 MB");
    chunks.push(chunk);
  }
  if (!response.ok) throw new SourceError(`Status ${response.status}`, response.status);
  return { bytes: Buffer.concat(chunks), contentType: response.headers.get("content-type") ?? "" };
}

/** The schema is what refuses a 200 that holds a web page, an error or zeros. */
export async function fetchJson<Schema extends z.ZodType>(
  url: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const { data, success } = schema.safeParse(
    JSON.parse(new TextDecoder().decode((await fetchBytes(url)).bytes)),
  );
  if (!success) throw new SourceError("The reply is not what the source documents");
  return data;
}
