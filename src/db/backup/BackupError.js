import { LARGEST_BACKUP_MB } from '@/config/backup';

const CAUSES = {
  foreign: 'That file is not a backup from this app.',
  damaged: 'That backup is damaged or cut short.',
  newer:
    'That backup is from a newer version of this app. Update the app first.',
  large: `That file is over ${LARGEST_BACKUP_MB} MB, which is more than a backup may be.`,
  uncopied:
    'That file could not be read. Check that it has been downloaded, and that the phone has free space.',
  full: 'There is not enough free space to restore that backup.',
};

/** Why a file was not restored. */
export default class BackupError extends Error {
  constructor(kind, cause) {
    super(`${CAUSES[kind]} Nothing was changed.`, { cause });
    this.name = 'BackupError';
    this.kind = kind;
  }

  /** Whatever else goes wrong while a file is being read is the file's fault. */
  static from(error) {
    if (error instanceof BackupError) {
      return error;
    }
    const said = `${error.message} ${error.cause?.message}`;
    if (/disk is full/i.test(said)) {
      return new BackupError('full', error);
    }
    return new BackupError(
      /not a database/i.test(said) ? 'foreign' : 'damaged',
      error,
    );
  }
}
