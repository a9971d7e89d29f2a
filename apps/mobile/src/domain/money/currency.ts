/** Amounts are integer hundredths of the currency unit, in every currency. */
export const HUNDREDTHS_PER_UNIT = 100

const BASE_LIMIT_UNITS = 10_000

/** Currencies in which a dinner for a full table can exceed the base limit. */
const LIMIT_MULTIPLIERS: [multiplier: number, currencies: string][] = [
  [
    10,
    'BWP BOB CNY CZK DKK EGP ERN GHS GTQ HKD HNL LSL MAD MDL MOP MUR MVR MXN NAD NIO NOK SBD SCR SEK SLE SRD SZL THB TJS TRY TTD TWD UAH UYU ZAR ZMW ZWG',
  ],
  [
    100,
    'AFN ALL AMD BDT BTN CUP CVE DJF DOP DZD ETB GMD GYD HTG HUF INR ISK JMD JPY KES KGS KMF LKR LRD MKD MRU MZN NPR PHP PKR RSD RUB STN VUV XPF',
  ],
  [
    1_000,
    'AOA ARS BIF CDF CLP COP CRC IQD KHR KPW KRW KZT MGA MMK MNT MWK NGN RWF SDG SOS SSP TZS UGX VES XAF XOF YER',
  ],
  [10_000, 'GNF IDR LAK PYG SYP UZS VND'],
  [100_000, 'IRR LBP'],
]

/** Returns the largest amount, in hundredths, that a price field accepts. */
export const getAmountLimit = (currency: string): number => {
  const multiplier =
    LIMIT_MULTIPLIERS.find(([, currencies]) =>
      currencies.split(' ').includes(currency)
    )?.[0] ?? 1
  return BASE_LIMIT_UNITS * multiplier * HUNDREDTHS_PER_UNIT
}

/** Scales an amount in hundredths from one serving count to another. */
export const scaleAmount = (
  amount: number,
  fromServings: number,
  toServings: number
): number => Math.round((amount * toServings) / fromServings)
