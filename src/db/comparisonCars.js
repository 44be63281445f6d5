export const readCars = reader =>
  reader.all(
    'SELECT slot, category, label, mpg FROM comparison_cars ORDER BY slot',
  );

export const putCar = ({ slot, category, label, mpg }) => [
  'INSERT OR REPLACE INTO comparison_cars (slot, category, label, mpg) VALUES (?, ?, ?, ?)',
  [[slot, category, label, mpg]],
];

export const dropCar = slot => [
  'DELETE FROM comparison_cars WHERE slot = ?',
  [[slot]],
];
