import { FUEL_REGIONS } from '@/config/fuelRegions';
import { STATES } from '@/config/states';
import { EIA_ELECTRICITY_PATH, EIA_WEEKLY_PRICES_PATH } from './paths';
import ProviderError from './ProviderError';
import { numberBetween } from './values';

export const EIA = 'The EIA';

const PRODUCTS = { regular: 'EPMR', midgrade: 'EPMM', premium: 'EPMP' };
const AREAS = Object.keys(FUEL_REGIONS);
const PAGE_LENGTH = 5000;
// About a year of every area.
const EARLIER_PAGE_LENGTH = 1500;
// Every area since the series began is about 45,000 rows.
const MOST_ROWS = 80000;
const MOST_PAGES = 200;

const isMonday = day =>
  /^(199|2\d\d)\d-\d\d-\d\d$/.test(day) && new Date(day).getUTCDay() === 1;

const readPrices = (rows, grade) =>
  rows
    .filter(
      row =>
        AREAS.includes(row?.duoarea) &&
        row.product === PRODUCTS[grade] &&
        isMonday(row.period),
    )
    .map(row => ({
      region: row.duoarea,
      grade,
      weekOf: row.period,
      usdPerGallon: numberBetween(row.value, 0.001, 1000),
    }))
    .filter(price => price.usdPerGallon !== null);

function readElectricityPrice(row) {
  const cents = numberBetween(row?.price, 1, 200);
  return cents &&
    Object.keys(STATES).includes(row.stateid) &&
    /^20\d\d$/.test(row.period)
    ? {
        state: STATES[row.stateid],
        year: Number(row.period),
        usdPerKwh: Math.round(cents * 1e4) / 1e6,
      }
    : [];
}

/**
 * The FuelSource, over a function that GETs the EIA's JSON. Every request is
 * for all areas, so that none tells the EIA where the owner is.
 */
export function createFuelSource(getJson) {
  async function getResponse(path, query) {
    const reply = await getJson(path, query);
    if (!Array.isArray(reply?.response?.data)) {
      throw ProviderError.unreadable(EIA);
    }
    return reply.response;
  }

  const getPage = (grade, direction, query) =>
    getResponse(EIA_WEEKLY_PRICES_PATH, {
      frequency: 'weekly',
      'data[0]': 'value',

      'facets[product][]': PRODUCTS[grade],
      'sort[0][column]': 'period',
      'sort[0][direction]': direction,
      // Sorted by week alone, rows repeat or go missing between pages.
      'sort[1][column]': 'series',
      'sort[1][direction]': 'asc',
      ...query,
    });

  async function getPages(grade, direction, query, isEnough = () => false) {
    let prices = [];
    let offset = 0;
    for (let pages = 0; pages < MOST_PAGES && offset < MOST_ROWS; pages++) {
      const { data, total } = await getPage(grade, direction, {
        ...query,
        offset,
      });
      offset += data.length;
      if (offset > MOST_ROWS) {
        break;
      }
      prices = prices.concat(readPrices(data, grade));
      // `total` has been wrong before, so an empty page is an end too.
      if (
        data.length === 0 ||
        offset >= (numberBetween(total, 0, Infinity) ?? Infinity) ||
        isEnough(prices)
      ) {
        return prices;
      }
    }
    throw new ProviderError(EIA, 'failed', 'sent more prices than there are');
  }

  return {
    async verify() {
      await getPage('regular', 'desc', { length: 1 });
    },

    /** Each state's average residential price, by year. They fit in one page. */
    async getElectricityPrices() {
      const { data } = await getResponse(EIA_ELECTRICITY_PATH, {
        frequency: 'annual',
        'data[0]': 'price',
        'facets[sectorid][]': 'RES',
        start: 2012,
        'sort[0][column]': 'period',
        'sort[0][direction]': 'asc',
        offset: 0,
        length: PAGE_LENGTH,
      });
      return data.slice(0, PAGE_LENGTH).flatMap(readElectricityPrice);
    },

    /** A grade's prices from the day `start`, through the day `end` if there is one. */
    getWeeklyPrices: (grade, { start, end }) =>
      getPages(grade, 'asc', {
        start,
        ...(end && { end }),
        length: PAGE_LENGTH,
      }),

    /** Prices back from the day `end`: a year's, and more until each of `regions` has one. */
    getEarlierPrices: (grade, end, regions) =>
      getPages(grade, 'desc', { end, length: EARLIER_PAGE_LENGTH }, prices =>
        regions.every(region => prices.some(price => price.region === region)),
      ),
  };
}
