"""Writes reference.vectors.json from TA-Lib, on made-up prices with ties, gaps and flat stretches.

    micromamba create -y -p ./talib -c conda-forge ta-lib
    ./talib/bin/python packages/indicators/src/testing/make-vectors.py
"""

import json
import random
from pathlib import Path

import numpy as np
import talib as ta

BAR_COUNT = 150
STRIDE = 3


def make_bars(seed, price, tick, flat):
    """Rows of open, high, low and close in hundredths, and quantity."""
    rng = random.Random(seed)
    bars = []
    for i in range(BAR_COUNT):
        if i in flat:
            bars.append([price] * 4 + [rng.choice([0, 100])])
            continue
        opening = price + tick * rng.choice([0, 0, 0, 1, -1, 6, -6])
        price = opening + tick * rng.randint(-4, 4)
        high = max(opening, price) + tick * rng.randint(0, 2)
        low = min(opening, price) - tick * rng.randint(0, 2)
        if i % 11 == 5:  # An outside bar that extends both ways alike.
            reach = max(high - bars[-1][1], bars[-1][2] - low, tick)
            high, low = bars[-1][1] + reach, bars[-1][2] - reach
        bars.append([opening, high, low, price, 100 * rng.randint(1, 50)])
    return bars


def lag(x, bars=1):
    return np.concatenate([np.full(bars, np.nan), x[:-bars]])


def divide(a, b, fallback=0.0):
    return np.where(np.isnan(a), np.nan, np.where(np.abs(b) < 1e-9, fallback, a / b))


def rolling(x, period, reduce):
    return np.array([np.nan] * (period - 1) + [reduce(w) for w in np.lib.stride_tricks.sliding_window_view(x, period)])


def channel(middle, width):
    return middle + width, middle, middle - width


def direct(o, h, l, c, v):
    """One call of TA-Lib each."""
    cases = {}
    for name in "SMA EMA WMA KAMA T3 DEMA TEMA TRIMA LINEARREG RSI TRIX MOM ROC CMO STDDEV".split():
        for period in (2, 9, 14):
            cases[f"{name.lower()}:{period}"] = getattr(ta, name)(c, period)
    for period in (2, 14):
        for name in "ADX ATR CCI WILLR".split():
            cases[f"{name.lower()}:{period}"] = getattr(ta, name)(h, l, c, period)
        cases[f"di:{period}"] = ta.PLUS_DI(h, l, c, period), ta.MINUS_DI(h, l, c, period)
        cases[f"aroon:{period}"] = ta.AROON(h, l, period)
        cases[f"aroonosc:{period}"] = ta.AROONOSC(h, l, period)
        cases[f"mfi:{period}"] = ta.MFI(h, l, c, v, period)
    return cases | {
        "sar:0.02,0.2": ta.SAR(h, l, 0.02, 0.2),
        "sar:0.3,0.1": ta.SAR(h, l, 0.3, 0.1),
        "bbands:20,2": ta.BBANDS(c, 20, 2, 2),
        "trange": ta.TRANGE(h, l, c),
        "macd:12,26,9": ta.MACD(c, 12, 26, 9),
        "macd:7,3,2": ta.MACD(c, 7, 3, 2),
        "macdhist:12,26,9": ta.MACD(c, 12, 26, 9)[2],
        "apo:12,26,0": ta.APO(c, 12, 26, 0),
        "apo:9,4,1": ta.APO(c, 9, 4, 1),
        "bop": ta.BOP(o, h, l, c),
        "ultosc:7,14,28": ta.ULTOSC(h, l, c, 7, 14, 28),
        "ultosc:5,2,3": ta.ULTOSC(h, l, c, 5, 2, 3),
        "stochf:14,3": ta.STOCHF(h, l, c, 14, 3),
        "stoch:14,3,3": ta.STOCH(h, l, c, 14, 3, 0, 3, 0),
        "stochfull:8,4,3,1": ta.STOCH(h, l, c, 8, 4, 1, 3, 1),
        "stochfull:8,4,3,2": ta.STOCH(h, l, c, 8, 4, 2, 3, 2),
        "stochrsi:14,24,3": ta.STOCHRSI(c, 14, 24, 3),
        "obv": ta.OBV(c, v),
        "ad": ta.AD(h, l, c, v),
        "adosc:3,10": ta.ADOSC(h, l, c, v, 3, 10),
    }


def composed(o, h, l, c, v):
    """The published formula, written over TA-Lib's functions and NumPy."""
    sma, ema = ta.SMA, ta.EMA
    total = lambda x, period: rolling(x, period, np.sum)
    midrange = lambda period: ta.MIDPRICE(h, l, period)
    move, tr, deviation = ta.MOM(c, 1), ta.TRANGE(h, l, c), rolling(c, 20, np.std)
    tsi = 100 * divide(ema(ema(move, 25), 13), ema(ema(np.abs(move), 25), 13))
    span = ta.MAX(h, 10) - ta.MIN(l, 10)
    smi = 200 * divide(ema(ema(c - midrange(10), 3), 3), ema(ema(span, 3), 3))
    rsi = ta.RSI(c, 13)
    residual = lambda w: np.std(w - np.polyval(np.polyfit(range(len(w)), w - w[0], 1), range(len(w))))

    def breach(moves):
        moves = np.maximum(moves, 0)
        return divide(total(moves, 10), total(np.sign(moves), 10))

    def smoothed(x, period):
        # An ATR with no lows or closes is Wilder's average of the highs from the second on.
        zeros = np.zeros(len(x) + 1)
        return ta.ATR(np.insert(x, 0, 0), zeros, zeros, period)[1:]

    return {
        "disparity:21": 100 * (c / sma(c, 21) - 1),
        "didi": (sma(c, 3) / sma(c, 8), sma(c, 20) / sma(c, 8)),
        "safezone": (ta.MAX(lag(l - 2 * breach(lag(l) - l)), 3), ta.MIN(lag(h + 2 * breach(h - lag(h))), 3)),
        "chandelier": (ta.MAX(h, 22) - 3 * ta.ATR(h, l, c, 22), ta.MIN(l, 22) + 3 * ta.ATR(h, l, c, 22)),
        "ichimoku": (midrange(9), midrange(26), (midrange(9) + midrange(26)) / 2, midrange(52), c),
        "alligator": tuple(smoothed(ta.MEDPRICE(h, l), period) for period in (13, 8, 5)),
        "vortex": tuple(divide(total(np.abs(a - lag(b)), 14), total(tr, 14), 1) for a, b in ((h, l), (l, h))),
        "ravi": np.abs(ta.PPO(c, 7, 65)),
        "percentb": divide(c - sma(c, 20) + 2 * deviation, 4 * deviation, 0.5),
        "bbwidth": 400 * deviation / sma(c, 20),
        "keltner": channel(ema(c, 20), 2 * ta.ATR(h, l, c, 10)),
        "donchian": (ta.MAX(h, 20), midrange(20), ta.MIN(l, 20)),
        "envelope:20,2.5,1": channel(ema(c, 20), ema(c, 20) * 0.025),
        "regchannel:30,2": channel(ta.LINEARREG(c, 30), 2 * rolling(c, 30, residual)),
        "hv": 100 * np.sqrt(252) * rolling(np.log(c / lag(c)), 21, np.std),
        "chop": 100 * np.log(divide(total(tr, 14), ta.MAX(h, 14) - ta.MIN(l, 14), 14)) / np.log(14),
        "mass": total(divide(ema(h - l, 9), ema(ema(h - l, 9), 9), 1), 25),
        "trixm": (ta.TRIX(c, 9), ema(ta.TRIX(c, 9), 4)),
        "bullpower": h - ema(c, 13),
        "bearpower": l - ema(c, 13),
        "tsi": (tsi, ema(tsi, 13)),
        "coppock": ta.WMA(ta.ROC(c, 14) + ta.ROC(c, 11), 10),
        "smi": (smi, ema(smi, 3)),
        "dtosc:13,24,5,3": ta.STOCH(rsi, rsi, rsi, 24, 5, 0, 3, 0),
        "obvwma": ta.WMA(ta.OBV(c, v), 10),
        "force": ema(move * v, 13),
        "pvt": np.insert(np.cumsum((ta.ROCP(c, 1) * v)[1:]), 0, np.nan),
        "furateto": lag(h + 0.14 * (h - l)),
        "furachao": lag(l - 0.14 * (h - l)),
    }


def compact(outputs):
    """For each output, the length of its warm-up and then every third value."""
    rows = []
    for values in outputs if isinstance(outputs, tuple) else (outputs,):
        start = int(np.argmax(~np.isnan(values)))
        rows.append([start] + [float(f"{round(x, 8):.9g}") for x in values[start::STRIDE]])
    return rows


markets = {}
for name, bars in {
    "stock": make_bars(1, 3750, 1, range(80, 102)),
    "index": make_bars(2, 18_000_000, 500, [*range(18), *range(110, 116)]),
}.items():
    columns = np.array(bars, dtype=float).T
    prices = (*(columns[:4] / 100), columns[4].copy())
    with np.errstate(divide="ignore", invalid="ignore"):
        markets[name] = {"bars": bars} | {
            kind.__name__: {case: compact(outputs) for case, outputs in kind(*prices).items()}
            for kind in (direct, composed)
        }

text = json.dumps({"talib": ta.__version__, "stride": STRIDE, "markets": markets}, separators=(",", ":"))
Path(__file__).with_name("reference.vectors.json").write_text(text.replace(']],"', ']],\n"') + "\n")
