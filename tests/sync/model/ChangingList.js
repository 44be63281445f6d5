import { DAY, HOUR } from '@/config/constants';
import { FILED } from '../../support/providerServer';
import { charge, drive } from '../../support/records';

const KINDS = {
  drives: { make: drive, amount: 'odometer_distance' },
  charges: { make: charge, amount: 'energy_added' },
};
const LONGEST = (3.9 * DAY) / 1000;

export const overlap = (a, b) =>
  a.started_at < b.ended_at && b.started_at < a.ended_at;

/**
 * One kind of record of one car at Tessie, and all that can happen to it. Ids
 * count from 1, so cars share them. A record that changes becomes a new object.
 */
export default class ChangingList {
  records = [];
  // By id: what is wrong with the record as it is served.
  defects = new Map();
  // Those that went with too many others to be believed deleted.
  lostIds = new Set();
  edited = [];
  lastId = 0;

  constructor(kind) {
    Object.assign(this, KINDS[kind], { kind });
  }

  served() {
    return this.records.map(record =>
      this.defects.has(record.id)
        ? { ...record, [FILED]: record, ...this.defects.get(record.id) }
        : record,
    );
  }

  wellFormed() {
    return this.records.filter(record => !this.defects.has(record.id));
  }

  newRecord(started_at, ended_at, amount) {
    return { ...this.make(0, amount), id: ++this.lastId, started_at, ended_at };
  }

  /** Adds back-to-back records of these lengths in hours, where there is room before `now`. */
  add(startedAt, lengths, now) {
    const total = lengths.reduce((sum, hours) => sum + hours * HOUR, 0);
    let start = Math.round(Math.min(startedAt, now - total - HOUR) / 1000);
    const span = { started_at: start, ended_at: start + total / 1000 };
    const near = this.records.filter(other => overlap(other, span));
    for (const hours of lengths) {
      const end = start + Math.round(hours * 3600);
      const record = this.newRecord(start, end, Math.ceil(hours) + 8);
      if (!near.some(other => overlap(other, record))) {
        this.records.push(record);
      }
      start = end;
    }
    this.sort();
  }

  sort() {
    this.records.sort((a, b) => a.started_at - b.started_at);
  }

  edit(index, amount) {
    this.records[index] = { ...this.records[index], [this.amount]: amount };
    this.edited.push(this.records[index]);
  }

  /** There the amounts may no longer show which record took another's place. */
  wasEditedNear(row) {
    return this.edited.some(record => overlap(record, row));
  }

  makeImpossible(index) {
    this.edit(index, 45000);
  }

  merge(index, idFrom) {
    const pair = this.records.slice(index, index + 2);
    const end = Math.max(...pair.map(record => record.ended_at));
    if (pair.length === 2 && end - pair[0].started_at < LONGEST) {
      const merged = this.newRecord(
        pair[0].started_at,
        end,
        pair[0][this.amount] + pair[1][this.amount],
      );
      if (this.wasEditedNear(merged)) {
        this.edited.push(merged);
      }
      this.records.splice(index, 2, {
        ...merged,
        id: pair[idFrom]?.id ?? merged.id,
      });
    }
  }

  split(index, idTo) {
    const {
      id,
      started_at,
      ended_at,
      [this.amount]: amount,
    } = this.records[index];
    const middle = Math.round((started_at + ended_at) / 2);
    const halves = [
      this.newRecord(started_at, middle, amount / 2),
      this.newRecord(middle, ended_at, amount / 2),
    ];
    this.records.splice(
      index,
      1,
      ...halves.map((half, place) => (place === idTo ? { ...half, id } : half)),
    );
    this.sort();
  }

  /** An import that repeats a few records under new ids, some seconds off. */
  copy(index, detail) {
    const shift = [7, -7, 0][detail];
    const copies = this.records
      .slice(index, index + 3)
      .map(record =>
        this.newRecord(
          record.started_at + shift,
          record.ended_at + shift,
          record[this.amount],
        ),
      );
    this.records.push(...copies);
    this.sort();
  }

  remove(index) {
    this.records.splice(index, 1);
  }

  forgetOlder(index) {
    this.records.splice(0, index + 1);
  }

  unfinish(index) {
    this.defects.set(this.records[index].id, { ended_at: null });
  }

  corrupt(index) {
    this.defects.set(this.records[index].id, { [this.amount]: 'corrupt' });
  }

  mend() {
    this.records = this.records.map(record =>
      this.defects.has(record.id) ? { ...record } : record,
    );
    this.defects.clear();
  }
}
