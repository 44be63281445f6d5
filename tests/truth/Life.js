// What a car really did, and what it really cost. It knows nothing of the app. Times are in seconds.
export const HOUR = 3600;
export const DAY = 24 * HOUR;
export const PACK_KWH = 75;
export const KWH_PER_MILE = 0.28;
export const HOME_CENTS_PER_KWH = 20;

const hundredths = value => Math.round(value * 100) / 100;
const tenths = value => Math.round(value * 10) / 10;

export default class Life {
  drives = [];
  charges = [];
  level = 80;
  home = { lat: 37.77, lon: -121.4, name: 'Home' };
  place = this.home;

  constructor(dice) {
    this.dice = dice;
    this.odometer = hundredths(dice.between(10, 90000));
    this.clock = this.midnight = 0;
  }

  spend(hours) {
    const start = Math.round(this.clock + this.dice.between(60, 900));
    this.clock = start + Math.round(hours * HOUR);
    return { start, end: this.clock };
  }

  waitUntil(hour) {
    this.clock = Math.max(this.clock, this.midnight + hour * HOUR);
  }

  milesEast(miles) {
    return { lat: this.home.lat, lon: this.home.lon + miles / 55 };
  }

  drive(roughMiles, to = this.place) {
    const miles = hundredths(roughMiles * this.dice.between(0.98, 1.02));
    if (this.level < 10 + (miles * KWH_PER_MILE * 100) / PACK_KWH) {
      this.charge(95);
    }
    const { odometer, level, place: from } = this;
    this.odometer = hundredths(odometer + miles);
    this.level -= (miles * KWH_PER_MILE * 100) / PACK_KWH;
    this.place = to;
    this.drives.push({
      ...this.spend(0.02 + miles / (miles > 40 ? 65 : 25)),
      miles,
      places: [from, to],
      odometers: [odometer, this.odometer],
      levels: [level, this.level],
    });
  }

  charge(level) {
    const kwh = tenths(((level - this.level) / 100) * PACK_KWH);
    const isHome = this.place === this.home;
    const wallKwh = tenths(kwh * (isHome ? 1.11 : 1.02));
    if (kwh > 0) {
      this.charges.push({
        ...this.spend(wallKwh / (isHome ? 9 : 100)),
        kwh,
        wallKwh,
        isHome,
        cents: Math.round(wallKwh * (isHome ? HOME_CENTS_PER_KWH : 40)),
        place: this.place,
        odometer: this.odometer,
        levels: [this.level, level],
      });
      this.level = level;
    }
  }

  eachDay(count, live) {
    for (let day = 0; day < count; day++) {
      this.waitUntil(7);
      this.level -= 0.7;
      live();
      this.midnight += DAY;
    }
  }

  commute(days = this.dice.between(5, 20)) {
    const miles = this.dice.between(5, 40);
    this.eachDay(days, () => {
      if (this.dice.chance(0.2)) {
        this.drive(this.dice.pick([0, 0.02, 0.1]));
      }
      this.drive(miles, this.milesEast(miles));
      this.waitUntil(17);
      this.drive(miles, this.home);
      if (this.level < 65) {
        this.waitUntil(22);
        this.charge(80);
      }
    });
  }

  roadTrip() {
    this.eachDay(1, () =>
      [1, 2, 3].forEach(leg => this.drive(140, this.milesEast(leg * 140))),
    );
    this.eachDay(1, () => {
      [2, 1].forEach(leg => this.drive(140, this.milesEast(leg * 140)));
      this.drive(140, this.home);
      this.charge(80);
    });
  }

  parkForMonths() {
    this.eachDay(
      this.dice.between(30, 200),
      () => this.level < 70 && this.charge(80),
    );
  }

  topUpNightly() {
    this.eachDay(this.dice.between(3, 8), () => {
      this.charge(80);
      this.level -= 9.3;
    });
  }

  chargeFromTheSun() {
    this.eachDay(2, () => {
      this.drive(60, this.home);
      for (let cloud = 0; cloud < 7; cloud++) {
        this.charge(this.level + 3);
      }
    });
  }

  move() {
    this.eachDay(1, () => {
      this.drive(150, this.milesEast(150));
      this.drive(150, { ...this.milesEast(300), name: 'Home' });
      this.home = this.place;
      this.charge(80);
    });
  }

  driveATaxi() {
    this.eachDay(this.dice.between(1, 5), () => {
      for (let fare = 0; fare < 25; fare++) {
        this.drive(
          this.dice.pick([2, 2, 5, 9]),
          this.milesEast(this.dice.between(1, 5)),
        );
      }
      this.drive(4, this.home);
      this.charge(90);
    });
  }

  /** It begins and ends with a commute, so the meters are read on both sides of all else. */
  live() {
    const chapters = [
      'commute',
      'roadTrip',
      'parkForMonths',
      'topUpNightly',
      'chargeFromTheSun',
      'move',
      'driveATaxi',
    ];
    this.commute(8);
    for (let left = this.dice.between(2, 6); left > 0; left--) {
      this[this.dice.pick(chapters)]();
    }
    this.commute(8);
    return this;
  }
}
