export const LARGEST_BACKUP_MB = 500;

export const BACKUP_IS_PRIVATE =
  'A backup shows where you live and drive, so keep it somewhere private. Your keys are not in it.';
