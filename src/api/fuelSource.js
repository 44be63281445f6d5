import { MAX_FUEL_PAGES } from '@/config/syncLimits';
import { US_AVERAGE } from '@/config/fuelRegions';
import { EIA_WEEKLY_PRICES_PATH } from './paths';
import ProviderError from './ProviderError';
import { numberBetween } from './values';

export const EIA = 'The EIA';

const PRODUCTS = { regular: 'EPMR', midgrade: 'EPMM', premium: 'EPMP' };
const PAGE_LENGTH = 5000;

const isMonday = day =>
  /^\d{4}-\d\d-\d\d$/.test(day) && new Date(day).getUTCDay() === 1;

function readPrices(rows, { region, grade }) {
  return rows
    .filter(
      row =>
        row?.duoarea === region &&
        row.product === PRODUCTS[grade] &&
        isMonday(row.period),
    )
    .map(row => ({
      region,
      grade,
      weekOf: row.period,
      usdPerGallon: numberBetween(row.value, 0.001, 1000),
    }))
    .filter(price => price.usdPerGallon !== null);
}

/** The FuelSource, over a function that GETs the EIA's JSON. */
export function createFuelSource(getJson) {
  async function getPage({ region, grade }, query) {
    const reply = await getJson(EIA_WEEKLY_PRICES_PATH, {
      frequency: 'weekly',
      'data[0]': 'value',
      'facets[duoarea][]': region,
      'facets[product][]': PRODUCTS[grade],
      'sort[0][column]': 'period',
      'sort[0][direction]': 'asc',
      ...query,
    });
    if (!Array.isArray(reply?.response?.data)) {
      throw ProviderError.unreadable(EIA);
    }
    return reply.response;
  }

  return {
    async verify() {
      await getPage({ region: US_AVERAGE, grade: 'regular' }, { length: 1 });
    },

    /** One region's and grade's prices from the day `since`, or all of them. */
    async getWeeklyPrices(series, since) {
      const prices = [];
      let offset = 0;
      for (
        let pages = 0;
        pages < MAX_FUEL_PAGES && offset < 4 * PAGE_LENGTH;
        pages++
      ) {
        const { data, total } = await getPage(series, {
          ...(since && { start: since }),
          offset,
          length: PAGE_LENGTH,
        });
        prices.push(readPrices(data, series));
        offset += data.length;
        // `total` has been wrong before, so an empty page is an end too.
        if (
          data.length === 0 ||
          offset >= (numberBetween(total, 0, Infinity) ?? Infinity)
        ) {
          return prices.flat();
        }
      }
      throw new ProviderError(
        EIA,
        'failed',
        'sent more prices than one region can have',
      );
    },
  };
}
