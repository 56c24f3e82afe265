// One invented morning, written in each layout. Trades: PETR4 at 37.50, 37.60, 37.40 and 37.55.

const lines = (...rows: string[]) => `${rows.join("\n")}\n`;

const oldRow = (id: number, price: string, qty: number, time: string, action: number, flags: string) => {
  const [buyerFlag, sellerFlag, crossFlag] = flags;
  const order = "2026-11-17;000000000000001;000000000000001";
  return `2026-11-17;PETR4     ;00000000${id}; 0000000000${price}0000;${String(qty).padStart(18, "0")};${time};${action};${order};${buyerFlag};${order};${sellerFlag};${crossFlag};00000003;00000072`;
};

export const TRADE_TOTALS = {
  symbol: "PETR4",
  date: "2026-11-17",
  trades: 4,
  qty: 2000,
  open: 37.5,
  high: 37.6,
  low: 37.4,
  close: 37.55,
};

export const tradeSamples = {
  "NEG_20261117.txt": lines(
    "RH NEG                 2026-11-17 2026-11-17 000000007",
    oldRow(10, "37.50", 1200, "10:00:01.250", 1, "000"),
    oldRow(20, "37.60", 300, "10:00:01.250", 1, "120"),
    oldRow(30, "39.00", 900, "10:00:30.000", 2, "120"),
    oldRow(40, "37.40", 400, "10:01:05.000", 1, "210"),
    oldRow(50, "37.55", 100, "10:07:00.900", 1, "221"),
    "RT NEG                 2026-11-17 2026-11-17 000000007",
  ),
  "b3-current.csv": lines(
    "DataReferencia;CodigoInstrumento;AcaoAtualizacao;PrecoNegocio;QuantidadeNegociada;HoraFechamento;CodigoIdentificadorNegocio;TipoSessaoPregao;DataNegocio;CodigoParticipanteComprador;CodigoParticipanteVendedor",
    "2026-11-17;PETR4;0;37,550;100;100700900;50;1;2026-11-17;3;72",
    "2026-11-17;PETR4;2;39,000;900;100030000;30;1;2026-11-17;3;72",
    "2026-11-17;PETR4;0;37,600;300;100001250;20;1;2026-11-17;3;72",
    "2026-11-17;PETR4;0;37,500;1200;100001250;10;1;2026-11-17;3;72",
    "2026-11-17;PETR4;0;39,000;900;100030000;30;1;2026-11-17;3;72",
    "2026-11-17;PETR4;0;37,400;400;100105000;40;1;2026-11-17;3;72",
  ),
  "b3-2020.csv": lines(
    "RptDt;TckrSymb;UpdActn;GrssTradAmt;TradQty;NtryTm;TradId;TradgSsnId;TradDt",
    "2026-11-17;PETR4;0;37,500;1200;100001250;10;1;2026-11-17",
    "2026-11-17;PETR4;0;37,600;300;100001250;20;1;2026-11-17",
    "2026-11-17;PETR4;0;37,400;400;100105000;40;1;2026-11-17",
    "2026-11-17;PETR4;0;37,550;100;100700900;50;1;2026-11-17",
  ),
  "PETR4_ticks.csv": lines(
    "<DATE>\t<TIME>\t<BID>\t<ASK>\t<LAST>\t<VOLUME>",
    "2026.11.17\t05:30:00.000\t0.00\t0.00\t0.00\t0.00000000",
    "2026.11.17\t09:59:00.000\t37.49\t37.50\t\t",
    "2026.11.17\t10:00:01.250\t\t\t37.50\t1200.00000000",
    "2026.11.17\t10:00:01.250\t37.59\t37.60\t37.60\t300.00000000",
    "2026.11.17\t10:01:05.000\t37.40\t37.41\t37.40\t400.00000000",
    "2026.11.17\t10:07:00.900\t37.55\t37.56\t37.55\t100.00000000",
  ),
  "profit-trades.csv": lines(
    "Ativo;Data;Hora;Comprador;Preço;Quantidade;Vendedor;Tipo",
    "PETR4;17/11/2026;10:07:00;3 - XP Investimentos;37,55;100;72 - Bradesco;Direto",
    "PETR4;17/11/2026;10:01:05;3 - XP Investimentos;37,40;400;72 - Bradesco;Vendedor",
    "PETR4;17/11/2026;10:00:01;3 - XP Investimentos;37,60;300;72 - Bradesco;Comprador",
    "PETR4;17/11/2026;10:00:01;3 - XP Investimentos;37,50;1.200;72 - Bradesco;Leilão",
  ),
};

export const BAR_TOTALS = {
  symbol: "WDOZ26",
  date: "2026-11-17",
  trades: null,
  qty: 3700,
  open: 5400,
  high: 5412.5,
  low: 5395,
  close: 5410,
};

export const barSamples = {
  "WDOZ26_M5.csv": lines(
    "<DATE>\t<TIME>\t<OPEN>\t<HIGH>\t<LOW>\t<CLOSE>\t<TICKVOL>\t<VOL>\t<SPREAD>",
    "2026.11.17\t09:00:00\t5400.000\t5405.000\t5395.000\t5402.500\t310\t1500\t500",
    "2026.11.17\t09:05:00\t5402.500\t5412.500\t5401.000\t5410.000\t420\t2200\t500",
  ),
  "WDOZ26_bare.csv": lines(
    "2026.11.17 09:00,5400.00000,5405.00000,5395.00000,5402.50000,310,1500",
    "2026.11.17 09:05,5402.50000,5412.50000,5401.00000,5410.00000,420,2200",
  ),
  "WDOZ26_python.csv": lines(
    "time,open,high,low,close,tick_volume,spread,real_volume",
    "2026-11-17 09:00:00,5400.0,5405.0,5395.0,5402.5,310,5,1500",
    "2026-11-17 09:05:00,5402.5,5412.5,5401.0,5410.0,420,5,2200",
  ),
  "profit-bars.csv": lines(
    "Ativo;Data;time;open;high;low;close;Volume;Quantidade",
    "WDOZ26;17/11/2026;09:05:00;5.402,500;5.412,500;5.401,000;5.410,000;118.954.000,00;2.200",
    "WDOZ26;17/11/2026;09:00:00;5.400,000;5.405,000;5.395,000;5.402,500;81.000.000,00;1.500",
  ),
  "profit-bare.csv": lines(
    "WDOZ26;17/11/2026;09:05:00;5402,5;5412,5;5401;5410;118954000,00;2200",
    "WDOZ26;17/11/2026;09:00:00;5400;5405;5395;5402,5;81000000,00;1500",
  ),
};

function cotahistRow(market: string, close: number): string {
  const row = Array(245).fill(" ");
  const put = (from: number, text: string) => row.splice(from - 1, text.length, ...text);
  const figure = (from: number, to: number, value: number) =>
    put(from, String(value).padStart(to - from + 1, "0"));
  put(1, "012026111702PETR4");
  put(25, market);
  for (const [from, price] of [
    [57, 3750],
    [70, 3760],
    [83, 3740],
    [109, close],
  ])
    figure(from, from + 12, price);
  figure(148, 152, 4);
  figure(153, 170, 2000);
  figure(171, 188, 7_499_500);
  put(231, "BRPETRACNPR6100");
  return row.join("");
}

export const cotahistSample = lines(
  "00COTAHIST.2026BOVESPA 20261117",
  cotahistRow("010", 3755),
  cotahistRow("030", 3758),
  "99COTAHIST.2026BOVESPA 20261117",
);
