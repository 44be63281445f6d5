import { DAY } from '@/config/constants';

const A_MONDAY = Date.UTC(2000, 0, 3);
const WEEK = 7 * DAY;
const GRADE_PREMIUMS = { EPMR: 0, EPMM: 0.45, EPMP: 0.8 };

/** Made-up [Monday, price] pairs: dearer in summer, and different by region. */
export function samplePrices(region, product, since, now) {
  const regionOffset =
    ([...region].reduce((total, letter) => total + letter.charCodeAt(0), 0) %
      10) /
    12;
  const prices = [];
  for (
    let week = Math.floor((since - A_MONDAY) / WEEK) - 1;
    A_MONDAY + week * WEEK <= now;
    week++
  ) {
    const season = -0.22 * Math.cos((week * 2 * Math.PI) / 52.18);
    const market = 0.18 * Math.sin(week / 23) + 0.04 * Math.sin(week * 1.7);
    const price =
      2.9 + regionOffset + GRADE_PREMIUMS[product] + season + market;
    prices.push([
      new Date(A_MONDAY + week * WEEK).toISOString().slice(0, 10),
      price.toFixed(3),
    ]);
  }
  return prices;
}

/** Made up too: [state, year, cents a kWh]. */
export const SAMPLE_ELECTRICITY = [
  ['TX', 2020, 14.2],
  ['TX', 2025, 15.5],
  ['US', 2020, 16],
  ['US', 2025, 17.3],
];
