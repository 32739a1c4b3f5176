export const bankRate = (iso3: string, buy: unknown, sell: unknown, unit: unknown = 1) => ({
  currency: { iso3, name: iso3, unit },
  buy,
  sell,
});

export const bankDay = (date: string, usdBuy = '151.44') => ({
  date,
  rates: [bankRate('INR', '160.00', '160.15', 100), bankRate('USD', usdBuy, '152.04')],
});

/** An answer in the format of Nepal Rastra Bank's rate service. */
export const bankReply = (payload: unknown, code = 200) =>
  JSON.stringify({ status: { code }, data: { payload } });
