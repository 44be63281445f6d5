import { dropCar, markCarPicked, putCar } from '@/db/comparisonCars';

export const createComparisonService = ({ db }) => ({
  saveCar: car => db.write(() => [putCar(car)]),

  /** Makes this the car against which savings are quoted. */
  pickCar: slot => db.write(() => [markCarPicked(slot)]),

  deleteCar: slot => db.write(() => [dropCar(slot)]),
});
