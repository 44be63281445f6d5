import { describePlace, HOME, roadMiles, windingPath } from './samplePlaces';

const HOME_KW = 9;
const SUPERCHARGER_KW = 95;
const HOME_EFFICIENCY = 0.9;

const rounded = (value, scale = 100) => Math.round(value * scale) / scale;

/** A simulated car, which logs what it does in Tessie's format. Times are in seconds. */
export default class SampleCar {
  drives = [];
  charges = [];
  level = 80;
  place = HOME;
  clock = 0;

  constructor(model, random) {
    this.model = model;
    this.random = random;
    this.odometer = model.firstOdometer;
  }

  between(lowest, highest) {
    return lowest + this.random() * (highest - lowest);
  }

  // A parked car's reported position wanders by some metres.
  reportedPosition() {
    return this.place.map(degrees =>
      rounded(degrees + this.between(-1e-4, 1e-4), 1e6),
    );
  }

  spend(earliest, hours) {
    const start = Math.round(Math.max(earliest, this.clock + 180));
    this.clock = start + Math.round(hours * 3600);
    return {
      id: this.drives.length + this.charges.length + 1,
      started_at: start,
      ended_at: this.clock,
    };
  }

  driveTo(destination, earliest, weather) {
    const miles = rounded(
      roadMiles(this.place, destination) * this.between(0.98, 1.12),
    );
    const onHighway = miles > 25;
    const kwh =
      miles *
      this.model.kwhPerMile *
      weather *
      this.between(0.9, 1.1) *
      (onHighway ? 1.12 : 1);
    const [starting_latitude, starting_longitude] = this.reportedPosition();
    const starting_odometer = this.odometer;
    this.place = destination;
    this.odometer = rounded(this.odometer + miles);
    this.level -= (kwh / this.model.packKwh) * 100;
    const [ending_latitude, ending_longitude] = this.reportedPosition();
    this.drives.push({
      ...this.spend(earliest, miles / (onHighway ? 64 : this.between(22, 34))),
      starting_latitude,
      starting_longitude,
      ending_latitude,
      ending_longitude,
      starting_odometer,
      ending_odometer: this.odometer,
      odometer_distance: miles,
      energy_used: rounded(kwh),
    });
  }

  chargeTo(level, earliest, usdPerKwh) {
    if (level - this.level < 5) {
      return;
    }
    const atHome = this.place === HOME;
    const added = rounded(((level - this.level) / 100) * this.model.packKwh);
    const used = rounded(added / (atHome ? HOME_EFFICIENCY : 0.98));
    const [latitude, longitude] = this.reportedPosition();
    this.charges.push({
      ...this.spend(earliest, used / (atHome ? HOME_KW : SUPERCHARGER_KW)),
      latitude,
      longitude,
      ...describePlace(this.place),
      is_supercharger: !atHome,
      energy_added: added,
      energy_used: used,
      starting_battery: Math.round(this.level),
      ending_battery: level,
      cost: rounded(used * usdPerKwh),
      odometer: this.odometer,
    });
    this.level = level;
  }

  /** On arriving at work: last night's charge, if there was one, is put off until now. */
  chargeHereInstead() {
    const [charge, drive] = [this.charges.at(-1), this.drives.at(-1)];
    if (charge?.id !== drive.id - 1) {
      return;
    }
    const spent = Math.round(charge.ending_battery - this.level);
    const start = drive.ended_at + 120;
    Object.assign(charge, describePlace(this.place), {
      started_at: start,
      ended_at: start + charge.ended_at - charge.started_at,
      latitude: drive.ending_latitude,
      longitude: drive.ending_longitude,
      starting_battery: charge.starting_battery - spent,
      ending_battery: charge.ending_battery - spent,
      cost: 0,
      odometer: this.odometer,
    });
  }

  /** The vehicle as Tessie would know it at `now`. */
  asOf(now) {
    const finished = record => record.ended_at <= now;
    const drives = this.drives.filter(finished);
    const charges = this.charges.filter(finished);
    const { vin, name, carType, healthPct, kwhPerMile, packKwh, rangeMi } =
      this.model;
    const odometer = drives[drives.length - 1].ending_odometer;
    const lastCharge = charges[charges.length - 1];
    const level = Math.round(
      lastCharge.ending_battery -
        ((odometer - lastCharge.odometer) * kwhPerMile * 100) / packKwh,
    );
    return {
      vin,
      drives,
      charges,
      pathOf: windingPath,
      health_percent: healthPct,
      last_state: {
        display_name: name,
        vehicle_config: { car_type: carType },
        vehicle_state: { odometer },
        charge_state: {
          battery_level: level,
          battery_range: rounded((rangeMi * level) / 100),
          timestamp: now * 1000,
        },
      },
    };
  }
}
