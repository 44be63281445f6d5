import { randomLcg } from 'd3-random';
import { DAY } from '@/config/constants';
import SampleCar from './sampleCar';
import { ERRANDS, HOME, OFFICES, TRIPS } from './samplePlaces';

const HOUR = 3600;
const HOME_USD_PER_KWH = 0.128;

export const SAMPLE_MODELS = [
  {
    vin: '7SAYSAMPLP0000001',
    name: 'Sample Y',
    carType: 'modely',
    seed: 0.27,
    office: OFFICES[1],
    firstOdometer: 12,
    kwhPerMile: 0.262,
    packKwh: 78,
    rangeMi: 309,
    healthPct: 94.2,
    unpricedShare: 0.2,
  },
  {
    vin: '5YJ3SAMPLM0000002',
    name: 'Sample 3',
    carType: 'model3',
    seed: 0.61,
    office: OFFICES[0],
    firstOdometer: 21480,
    kwhPerMile: 0.228,
    packKwh: 75,
    rangeMi: 322,
    healthPct: 91.6,
    unpricedShare: 0.55,
  },
];

const pick = (car, choices) =>
  choices[Math.floor(car.random() * choices.length)];

function takeTrip(car, at, weather) {
  const { charger, destination } = pick(car, TRIPS);
  const usdPerKwh = () => (car.random() < 0.06 ? 0 : car.between(0.31, 0.42));
  car.driveTo(charger, at(8, 9), weather);
  car.chargeTo(95, 0, usdPerKwh());
  car.driveTo(destination, 0, weather);
  car.driveTo(charger, at(16, 18), weather);
  car.chargeTo(80, 0, usdPerKwh());
  car.driveTo(HOME, 0, weather);
}

function liveOneDay(car, date) {
  const midnight = date.getTime() / 1000;
  const at = (earliest, latest) =>
    midnight + car.between(earliest, latest) * HOUR;
  // Heating in January costs more than cooling in July.
  const season = Math.cos((date.getMonth() * Math.PI) / 6);
  const weather = 1 + (season > 0 ? 0.2 : 0.07) * season ** 2;
  const weekday = date.getDay();

  if (weekday === 6 && car.random() < 0.2) {
    takeTrip(car, at, weather);
  } else if (car.random() < 0.93) {
    if (weekday >= 1 && weekday <= 5) {
      car.driveTo(car.model.office, at(7.3, 8.5), weather);
      car.chargeHereInstead();
    }
    if (car.place === HOME || car.random() < 0.4) {
      car.driveTo(
        pick(car, ERRANDS),
        car.place === HOME ? at(10, 15) : at(16.5, 17.5),
        weather,
      );
    }
    car.driveTo(HOME, at(17.5, 18.8), weather);
  }
  car.level -= 0.4;
  if (car.level < 58 || weekday === 5) {
    const priced = car.random() >= car.model.unpricedShare;
    car.chargeTo(
      weekday === 5 ? 90 : 80,
      at(21.5, 23),
      priced ? HOME_USD_PER_KWH : 0,
    );
  }
}

/** A seeded history from `since` to `now`. A later `now` only adds to it. */
export function simulateVehicle(model, since, now) {
  const car = new SampleCar(model, randomLcg(model.seed));
  const date = new Date(since);
  for (
    date.setHours(0, 0, 0, 0);
    // Tomorrow can still move tonight's charge.
    date.getTime() <= now + DAY;
    date.setDate(date.getDate() + 1)
  ) {
    liveOneDay(car, date);
  }
  return car.asOf(Math.floor(now / 1000));
}
