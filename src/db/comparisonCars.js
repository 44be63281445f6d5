import { upsertRows } from './statements';

export const readCars = async reader =>
  (
    await reader.all(
      'SELECT slot, category, label, mpg, is_picked AS isPicked FROM comparison_cars ORDER BY slot',
    )
  ).map(car => ({ ...car, isPicked: Boolean(car.isPicked) }));

export const putCar = car =>
  upsertRows(
    {
      table: 'comparison_cars',
      key: ['slot'],
      columns: {
        slot: 'slot',
        category: 'category',
        label: 'label',
        mpg: 'mpg',
      },
    },
    [car],
  );

export const markCarPicked = slot => [
  'UPDATE comparison_cars SET is_picked = (slot = ?) WHERE is_picked != (slot = ?)',
  [[slot, slot]],
];

export const dropCar = slot => [
  'DELETE FROM comparison_cars WHERE slot = ?',
  [[slot]],
];
