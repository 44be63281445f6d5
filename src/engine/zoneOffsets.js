import { HOUR } from '@/config/constants';

// Hermes knows only the zones that the phone's system lists. These are the names that
// Android 7 or iOS 15 can lack, each with an older one whose clocks are now the same.
export const OLDER_NAMES = new Map([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Punta_Arenas', 'America/Argentina/Rio_Gallegos'],
  ['Asia/Atyrau', 'Asia/Aqtau'],
  ['Asia/Barnaul', 'Asia/Krasnoyarsk'],
  ['Asia/Famagusta', 'Asia/Nicosia'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Qostanay', 'Asia/Almaty'],
  ['Asia/Tomsk', 'Asia/Krasnoyarsk'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Astrakhan', 'Europe/Samara'],
  ['Europe/Kirov', 'Europe/Moscow'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Europe/Saratov', 'Europe/Samara'],
  ['Europe/Ulyanovsk', 'Europe/Samara'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

// The zones at sea, which iOS does not list. Their sign is west of Greenwich.
const AT_SEA = /^Etc\/(?:UTC|GMT([+-]\d+)?)$/;

function readerFromIntl(timeZone) {
  const wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  return instant => {
    const [month, day, year, hour, minute] = wallClock
      .format(instant)
      .match(/\d+/g)
      .map(Number);
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) - instant;
  };
}

/** Reads a zone's offset at an instant. A name that nothing stands in for gets the phone's own clocks. */
export function offsetReader(name) {
  const [isAtSea, hoursWest = 0] = AT_SEA.exec(name) ?? [];
  if (isAtSea) {
    return () => 0 - hoursWest * HOUR;
  }
  try {
    return readerFromIntl(name);
  } catch {
    // Throwing is Intl's only way to say that it does not know a name.
    return OLDER_NAMES.has(name)
      ? offsetReader(OLDER_NAMES.get(name))
      : readerFromIntl();
  }
}
