export interface Listing {
  symbol: string;
  name: string;
  kind: "stock" | "unit" | "etf" | "fii" | "bdr";
}

// Liquid tickers, roughly by turnover. The table is also what tells a unit from an ETF or a FII.
// biome-ignore format: a table reads better packed.
const namesByKind: Record<Listing["kind"], Record<string, string>> = {
  stock: {
    PETR4: "Petrobras PN", PETR3: "Petrobras ON", VALE3: "Vale", ITUB4: "Itaú Unibanco PN",
    ITUB3: "Itaú Unibanco ON", BBDC4: "Bradesco PN", BBDC3: "Bradesco ON", BBAS3: "Banco do Brasil",
    B3SA3: "B3", ABEV3: "Ambev", WEGE3: "WEG", ITSA4: "Itaúsa", PRIO3: "Prio", RENT3: "Localiza",
    SUZB3: "Suzano", SBSP3: "Sabesp", AXIA3: "Axia Energia", EMBJ3: "Embraer", EQTL3: "Equatorial",
    RDOR3: "Rede D'Or", RADL3: "Raia Drogasil", RAIL3: "Rumo", GGBR4: "Gerdau", GOAU4: "Metalúrgica Gerdau",
    CSNA3: "CSN", CMIN3: "CSN Mineração", USIM5: "Usiminas", LREN3: "Lojas Renner", MGLU3: "Magazine Luiza",
    HAPV3: "Hapvida", BBSE3: "BB Seguridade", CXSE3: "Caixa Seguridade", PSSA3: "Porto Seguro",
    IRBR3: "IRB Brasil", VBBR3: "Vibra", UGPA3: "Ultrapar", CSAN3: "Cosan", RAIZ4: "Raízen",
    BRAV3: "Brava Energia", RECV3: "PetroReconcavo", ENEV3: "Eneva", CMIG4: "Cemig", CPLE3: "Copel",
    CPFE3: "CPFL Energia", EGIE3: "Engie Brasil", ISAE4: "ISA Energia", AURE3: "Auren", CSMG3: "Copasa",
    VIVT3: "Telefônica Brasil", TIMS3: "TIM", TOTS3: "Totvs", ASAI3: "Assaí", PCAR3: "Pão de Açúcar",
    GMAT3: "Grupo Mateus", NATU3: "Natura", HYPE3: "Hypera", FLRY3: "Fleury", MBRF3: "MBRF", BEEF3: "Minerva",
    SLCE3: "SLC Agrícola", SMTO3: "São Martinho", MDIA3: "M. Dias Branco", BRAP4: "Bradespar",
    BRKM5: "Braskem", MOTV3: "Motiva", ECOR3: "EcoRodovias", MULT3: "Multiplan", ALOS3: "Allos",
    CYRE3: "Cyrela", MRVE3: "MRV", EZTC3: "EZTEC", DIRR3: "Direcional", CURY3: "Cury", TEND3: "Tenda",
    JHSF3: "JHSF", COGN3: "Cogna", YDUQ3: "Yduqs", ANIM3: "Ânima", CVCB3: "CVC", AZZA3: "Azzas 2154",
    VIVA3: "Vivara", CEAB3: "C&A", ALPA4: "Alpargatas", GRND3: "Grendene", VULC3: "Vulcabras",
    BHIA3: "Casas Bahia", SMFT3: "Smart Fit", POMO4: "Marcopolo", RAPT4: "Randoncorp", TUPY3: "Tupy",
    MYPK3: "Iochpe-Maxion", VAMO3: "Vamos", MOVI3: "Movida", SIMH3: "Simpar", DXCO3: "Dexco", UNIP6: "Unipar",
    FESA4: "Ferbasa", CBAV3: "CBA", KEPL3: "Kepler Weber", INTB3: "Intelbras", LWSA3: "LWSA", CASH3: "Méliuz",
    QUAL3: "Qualicorp", ONCO3: "Oncoclínicas", BRSR6: "Banrisul", ABCB4: "Banco ABC Brasil", GGPS3: "GPS",
    ORVR3: "Orizon", TTEN3: "3tentos", SBFG3: "Grupo SBF",
  },
  unit: {
    BPAC11: "BTG Pactual", SANB11: "Santander Brasil", KLBN11: "Klabin", TAEE11: "Taesa", ENGI11: "Energisa",
    SAPR11: "Sanepar", ALUP11: "Alupar", IGTI11: "Iguatemi", BRBI11: "BR Partners", RNEW11: "Renova Energia",
  },
  etf: {
    BOVA11: "iShares Ibovespa", BOVV11: "It Now Ibovespa", SMAL11: "iShares Small Cap",
    IVVB11: "iShares S&P 500", SPXI11: "It Now S&P 500", NASD11: "Trend Nasdaq 100",
    DIVO11: "It Now Dividendos", PIBB11: "It Now IBrX-50", GOLD11: "Trend Ouro", XINA11: "Trend China",
    WRLD11: "Investo Global", HASH11: "Hashdex Cripto", QBTC11: "QR Bitcoin", ETHE11: "Hashdex Ethereum",
  },
  fii: {
    MXRF11: "Maxi Renda", HGLG11: "Pátria Logística", KNRI11: "Kinea Renda Imobiliária",
    KNCR11: "Kinea Rendimentos", KNIP11: "Kinea Índices de Preços", XPML11: "XP Malls", XPLG11: "XP Log",
    VISC11: "Vinci Shopping Centers", BTLG11: "BTG Pactual Logística", HGRU11: "Pátria Renda Urbana",
    CPTS11: "Capitânia Securities II", TRXF11: "TRX Real Estate", RECR11: "REC Recebíveis",
    HSML11: "HSI Malls",
  },
  bdr: {
    AAPL34: "Apple", MSFT34: "Microsoft", NVDC34: "Nvidia", AMZO34: "Amazon", GOGL34: "Alphabet",
    M1TA34: "Meta", TSLA34: "Tesla", NFLX34: "Netflix", MELI34: "Mercado Livre", ROXO34: "Nu Holdings",
    INBR32: "Inter & Co", XPBR31: "XP Inc.", JBSS32: "JBS", BABA34: "Alibaba", BERK34: "Berkshire Hathaway",
    COCA34: "Coca-Cola",
  },
};

export const listings: readonly Listing[] = Object.entries(namesByKind).flatMap(([kind, names]) =>
  Object.entries(names).map(([symbol, name]) => ({ symbol, name, kind: kind as Listing["kind"] })),
);

const bySymbol = new Map(listings.map((listing) => [listing.symbol, listing]));

export const listingOf = (symbol: string): Listing | undefined => bySymbol.get(symbol);
