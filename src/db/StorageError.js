const MESSAGES = {
  unreadable: 'The stored data could not be opened. It has been left as it is.',
  newer:
    'The stored data was written by a newer version of this app. It has been left as it is.',
  full: 'Storage is full, so the last change was not saved. Free some space and try again.',
  write:
    'The last change could not be saved. Nothing that was stored before is lost.',
  read: 'The stored data could not be read.',
  undeleted: 'Some data may still be on this phone. Try again.',
};

export default class StorageError extends Error {
  constructor(kind, cause) {
    super(MESSAGES[kind], { cause });
    this.name = 'StorageError';
    this.kind = kind;
  }

  /** A full disk or a newer format explains more than `kind` does, so it wins. */
  static from(cause, kind) {
    if (['full', 'newer', kind].includes(cause.kind)) {
      return cause;
    }
    return new StorageError(
      /disk is full/i.test(cause.message) ? 'full' : kind,
      cause.cause ?? cause,
    );
  }
}
