import type { Fx, Language, MarketTicker } from "@pregao/protocol";

export interface Listed {
  code: string;
  group: MarketTicker["group"];
  name: Record<Language, string>;
  /** The size that the demo gives it. For a currency, units per dollar. */
  demoLevel: number;
}

const listed = (
  group: Listed["group"],
  rows: [code: string, demoLevel: number, pt: string, en?: string][],
): Listed[] => rows.map(([code, demoLevel, pt, en = pt]) => ({ code, group, demoLevel, name: { pt, en } }));

export const TICKERS: Listed[] = [
  ...listed("currency", [
    ["USD", 1, "Dólar americano", "US dollar"],
    ["EUR", 0.87, "Euro"],
    ["GBP", 0.75, "Libra esterlina", "Pound sterling"],
    ["JPY", 152, "Iene", "Japanese yen"],
    ["CHF", 0.8, "Franco suíço", "Swiss franc"],
    ["CAD", 1.38, "Dólar canadense", "Canadian dollar"],
    ["AUD", 1.5, "Dólar australiano", "Australian dollar"],
    ["CNY", 7.05, "Yuan", "Chinese yuan"],
    ["MXN", 18.2, "Peso mexicano", "Mexican peso"],
  ]),
  ...listed("index", [
    ["^BVSP", 184_000, "Ibovespa"],
    ["^GSPC", 7100, "S&P 500"],
    ["^IXIC", 24_000, "Nasdaq Composite"],
    ["^DJI", 49_000, "Dow Jones"],
    ["^FTSE", 10_000, "FTSE 100"],
    ["^GDAXI", 25_000, "DAX"],
    ["^N225", 53_000, "Nikkei 225"],
    ["^HSI", 26_000, "Hang Seng"],
  ]),
  ...listed("commodity", [
    ["BZ=F", 70, "Petróleo Brent", "Brent crude"],
    ["CL=F", 66, "Petróleo WTI", "WTI crude"],
    ["GC=F", 4400, "Ouro", "Gold"],
    ["SI=F", 60, "Prata", "Silver"],
    ["HG=F", 5.6, "Cobre", "Copper"],
    ["ZS=F", 1100, "Soja", "Soybeans"],
    ["KC=F", 340, "Café", "Coffee"],
  ]),
];

export const tickersIn = (group: Listed["group"]): Listed[] =>
  TICKERS.filter((ticker) => ticker.group === group);

/** Each currency in reais, by dividing the two rates against the dollar. */
export function currencyRows(
  { rates, previousRates, timestamp, source }: Fx,
  language: Language,
): MarketTicker[] {
  const inReais = ({ BRL, ...others }: Fx["rates"], code: string) => {
    const perDollar = code === "USD" ? 1 : others[code];
    return BRL && perDollar ? BRL / perDollar : undefined;
  };
  return tickersIn("currency").flatMap(({ code, group, name }) => {
    const [last, before] = [inReais(rates, code), inReais(previousRates, code)];
    if (!last) return [];
    const changePct = before ? Number(((last / before - 1) * 100).toFixed(2)) : null;
    return { code: `${code}/BRL`, group, name: name[language], last, changePct, ts: timestamp, source };
  });
}
