import { DAY, HOUR } from '@/config/constants';
import { FILED } from '../support/providerServer';
import { charge, drive } from '../support/records';

const KINDS = {
  drives: { make: drive, amount: 'odometer_distance' },
  charges: { make: charge, amount: 'energy_added' },
};
const LONGEST = (3.9 * DAY) / 1000;

export const overlap = (a, b) =>
  a.started_at < b.ended_at && b.started_at < a.ended_at;

const inOrder = records => records.sort((a, b) => a.started_at - b.started_at);

/** One kind of record in a Tessie account, and all that can happen to it. Records never overlap. */
export default class ChangingList {
  records = [];
  // By id: what is wrong with the record as it is served.
  defects = new Map();

  constructor(kind) {
    Object.assign(this, KINDS[kind], { kind });
  }

  served() {
    return this.records.map(record => ({
      ...record,
      [FILED]: record,
      ...this.defects.get(record.id),
    }));
  }

  wellFormed() {
    return this.records.filter(record => !this.defects.has(record.id));
  }

  add(startedAt, hours, amount, now) {
    const record = this.make(
      Math.min(startedAt, now - (hours + 1) * HOUR),
      amount,
      { hours },
    );
    if (!this.records.some(other => overlap(other, record))) {
      this.records.push(record);
      inOrder(this.records);
    }
  }

  newRecord(started_at, ended_at, amount) {
    return { ...this.make(0, amount), started_at, ended_at };
  }

  edit(index, amount) {
    this.records[index] = { ...this.records[index], [this.amount]: amount };
  }

  merge(index, idFrom) {
    const pair = this.records.slice(index, index + 2);
    if (pair.length === 2 && pair[1].ended_at - pair[0].started_at < LONGEST) {
      const merged = this.newRecord(
        pair[0].started_at,
        pair[1].ended_at,
        pair[0][this.amount] + pair[1][this.amount],
      );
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
  }

  forget(index) {
    this.records.splice(index, 1);
  }

  unfinish(index) {
    this.defects.set(this.records[index].id, { ended_at: null });
  }

  corrupt(index) {
    this.defects.set(this.records[index].id, { [this.amount]: 'corrupt' });
  }

  mend() {
    this.defects.clear();
  }
}
