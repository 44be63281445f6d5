export default [
  'ALTER TABLE vehicles ADD COLUMN is_driver INTEGER NOT NULL DEFAULT 0',
];
