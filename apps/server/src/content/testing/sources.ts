import { once } from "node:events";
import { createServer } from "node:http";
import { onTestFinished } from "vitest";

export const NOW_SECONDS = Date.parse("2027-01-06T17:00:00Z") / 1000;

export const yahooChart = (price: number, meta = {}) => ({
  chart: {
    error: null,
    result: [
      {
        meta: {
          regularMarketPrice: price,
          regularMarketTime: NOW_SECONDS - 900,
          chartPreviousClose: price / 1.02,
          ...meta,
        },
        timestamp: [NOW_SECONDS - 1020, NOW_SECONDS - 960, NOW_SECONDS - 900],
        indicators: {
          quote: [
            {
              open: [price - 1, null, price],
              high: [price, null, price],
              low: [price - 1, null, price],
              close: [price, null, price],
              volume: [500, null, 200],
            },
          ],
        },
      },
    ],
  },
});

const bulletin = (cotacaoVenda: number, dataHoraCotacao: string) => ({
  cotacaoVenda,
  dataHoraCotacao,
  tipoBoletim: "Fechamento",
});

const RSS = `<?xml version="1.0" encoding="ISO-8859-1"?><rss version="2.0"><channel><title>Agência de Teste</title>
<item><title>Ação sobe &amp; dólar cai</title><link>javascript:alert(1)</link><pubDate>Wed, 06 Jan 2027 13:00:00 -0300</pubDate>
<description><![CDATA[<p>Um.</p><script>alert(2)</script><p>Dois &lt;b&gt;</p>]]></description></item>
<item><title>Sem data</title></item></channel></rss>`;

/** Every outside source on one loopback port. `replies` maps the start of a path to an answer, or to "hang". */
export async function startSources() {
  const replies = {
    "/yahoo": (url: URL) =>
      yahooChart(url.pathname.includes(".SA") ? 37.5 : 5100, {
        dataGranularity: url.searchParams.get("interval"),
      }),
    "/ptax": (url: URL) => {
      const [before, now] = { "'USD'": [5, 5.5], "'EUR'": [6, 6.05] }[url.searchParams.get("@moeda")] ?? [];
      return {
        value: now
          ? [bulletin(now, "2027-01-06 13:09:26.433"), bulletin(before, "2027-01-05 13:04:00.1")]
          : [],
      };
    },
    "/rss": () => Buffer.from(RSS, "latin1"),
    "/ibge": () => ({
      items: [{ id: 1, titulo: "IPCA", produto_id: 9256, data_divulgacao: "12/01/2027 12:00:00" }],
    }),
    "/oxr": () => ({ base: "USD", timestamp: NOW_SECONDS, rates: { BRL: 5.43, EUR: 0.93 } }),
    "/finnhub/quote": () => ({ c: 0, d: null, dp: null, h: 0, l: 0, o: 0, pc: 0, t: 0 }),
    "/finnhub/news": () => [
      {
        id: 1,
        datetime: NOW_SECONDS,
        headline: "Stocks rise",
        summary: "",
        source: "Wire",
        url: "https://example.com/a",
      },
    ],
    "/finnhub/calendar": () => 403,
  };
  const asked: string[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url, "http://sources");
    asked.push(url.pathname);
    const reply = Object.entries(replies).find(([path]) => url.pathname.startsWith(path))[1](url);
    if (typeof reply === "number") response.writeHead(reply).end();
    else if (reply !== "hang")
      response.end(Buffer.isBuffer(reply) || typeof reply === "string" ? reply : JSON.stringify(reply));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());

  const at = (name: string) => `http://127.0.0.1:${server.address().port}/${name}`;
  const names = ["yahoo", "ptax", "ibge", "finnhub", "oxr"];
  const env = {
    ...Object.fromEntries(names.map((name) => [`PREGAO_${name.toUpperCase()}_URL`, at(name)])),
    PREGAO_RSS_URLS: at("rss"),
  };
  return { replies, asked, env, hangUp: () => server.closeAllConnections() };
}
