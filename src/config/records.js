// The app's main records. Instants are Unix milliseconds, days are 'YYYY-MM-DD',
// distances are miles, and a flag is a boolean everywhere outside SQL.

/**
 * @typedef {object} Vehicle
 * @property {string} vin
 * @property {string} displayName
 * @property {string} model
 * @property {?number} year
 * @property {boolean} isDriver The account only drives it, so Tesla's bills go elsewhere.
 */

/**
 * @typedef {object} Drive
 * @property {string} id Tessie's, unique only within a vehicle.
 * @property {number} startedAt
 * @property {number} endedAt
 * @property {number} distanceMi
 * @property {?number} energyUsedKwh Can be negative.
 * @property {?number} startOdometerMi
 * @property {?number} endOdometerMi
 * @property {?number} startPct Battery level, 0 to 100.
 * @property {?number} endPct
 * @property {?number} startLat Degrees. A latitude and its longitude are null together.
 * @property {?number} startLon
 * @property {?number} endLat
 * @property {?number} endLon
 */

/**
 * A charging session, as Tessie tells it.
 *
 * @typedef {object} Session
 * @property {string} id Tessie's, unique only within a vehicle.
 * @property {number} startedAt
 * @property {number} endedAt
 * @property {?number} lat Degrees. Null together with `lon`.
 * @property {?number} lon
 * @property {number} energyAddedKwh What reached the battery. Can be negative.
 * @property {?number} energyUsedKwh What came from the wall.
 * @property {?number} startPct Battery level, 0 to 100.
 * @property {?number} endPct
 * @property {?number} odometerMi
 * @property {boolean} isSupercharger
 * @property {boolean} isFastCharger Every Supercharger is one.
 * @property {?string} savedLocation The owner's label for the place in Tessie. A street address is masked.
 * @property {?string} town
 * @property {?number} sourceCost Dollars, as sent.
 */

/**
 * A Session as it is read back.
 *
 * @typedef {Session & StoredCost} StoredSession
 *
 * @typedef {object} StoredCost
 * @property {string} vin
 * @property {boolean} isDriver Its vehicle's.
 * @property {number} spot Its position to four decimals and its kind, as one number.
 * @property {?string} state Its name, or null outside the US.
 * @property {?number} pinId The Pin that it belongs to.
 * @property {number} wallKwh The larger of its two energies, and never negative.
 * @property {?number} overrideCents What the owner typed.
 * @property {number} costCents
 * @property {'override'|'rate'|'source'|'estimated'} costOrigin
 * @property {?number} assumedPrice Dollars a kWh, if the cost is estimated.
 * @property {boolean} needsReview It took the place of a session with an override.
 */

/**
 * A place that the owner has named or priced. Other places are worked out when
 * they are read. Screens know any place by `id`, the spot at its centre.
 *
 * @typedef {object} Pin
 * @property {number} pinId
 * @property {number} lat
 * @property {number} lon
 * @property {number} kind Its CHARGER.
 * @property {Array<{ lat: number, lon: number }>} outposts Its further centres, where places were joined.
 * @property {string[]} labels Tessie's, which draw in sessions from further away.
 * @property {string} zone Its time zone's name.
 * @property {?string} ownName
 * @property {Rate[]} rates Oldest first.
 *
 * @typedef {object} Rate
 * @property {?string} firstDay In the place's time zone. One rate for each.
 * @property {number} usdPerKwh To six decimals. It holds outside the windows.
 * @property {number} usdPerMonth A fee, or a credit if negative.
 * @property {RateWindow[]} windows Where two hold an instant, the later wins.
 *
 * @typedef {object} RateWindow
 * @property {number} usdPerKwh
 * @property {number} fromMinute After midnight at the place, 0 to 1,439.
 * @property {number} toMinute The first minute outside.
 * @property {'all'|'weekdays'|'weekends'} days
 * @property {number[]} months 1 to 12.
 */

/**
 * @typedef {object} Range
 * @property {number} from The first instant inside.
 * @property {number} to The first instant outside.
 */

/**
 * @typedef {'3M'|'1Y'|'forever'|{ firstDay: string, lastDay: string }} PeriodChoice
 *
 * @typedef {object} Period A PeriodChoice, resolved for one vehicle at one moment.
 * @property {'3M'|'1Y'|'forever'|'dates'} name
 * @property {Range} range
 * @property {boolean} openEnded It also means whatever lies outside `range`, read or not.
 */

/**
 * @typedef {object} Sums Of some sessions.
 * @property {number} sessions
 * @property {number} kwh Wall energy where Tessie knows it.
 * @property {number} cents
 * @property {number} estimatedCents
 * @property {?number} lowestAssumed Dollars a kWh, among the estimates.
 * @property {?number} highestAssumed
 *
 * @typedef {Sums & { shortfalls: Shortfall[] }} Total
 *
 * @typedef {object} Shortfall One thing that a figure lacks. engine/shortfalls.js gives each kind's facts.
 * @property {string} kind
 * @property {string} [vehicle] Whose it is, in a total over several.
 */
