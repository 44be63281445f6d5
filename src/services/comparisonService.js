import { dropCar, putCar } from '@/db/comparisonCars';

export const createComparisonService = ({ db }) => ({
  saveCar: car => db.write(() => [putCar(car)]),

  deleteCar: slot => db.write(() => [dropCar(slot)]),
});
