import { dropCar, markCarPicked, putCar, readCars } from '@/db/comparisonCars';
import { quotedSlot } from '@/engine/gas/savings';

export const createComparisonService = ({ db }) => ({
  /** The quoted car is held on to first, since a new MPG would move the middle. */
  saveCar: car =>
    db.write(async reader => [
      markCarPicked(quotedSlot(await readCars(reader))),
      putCar(car),
    ]),

  /** Makes this the car against which savings are quoted. */
  pickCar: slot => db.write(() => [markCarPicked(slot)]),

  deleteCar: slot => db.write(() => [dropCar(slot)]),
});
