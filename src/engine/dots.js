import { groups } from 'd3-array';
import { hasPosition, isSamePlace } from './cost/places';

const locationKey = ({ lat, lon }) => `${lat.toFixed(4)},${lon.toFixed(4)}`;

/** One dot for each place, busiest first, each with its sessions newest first. */
export function groupIntoDots(sessions) {
  const busiestFirst = groups(sessions.filter(hasPosition), locationKey).sort(
    ([keyA, a], [keyB, b]) => b.length - a.length || (keyA < keyB ? -1 : 1),
  );
  const dots = [];
  for (const [key, here] of busiestFirst) {
    const [lat, lon] = key.split(',').map(Number);
    const spot = { key, lat, lon, sessions: here };
    const dot = dots.find(busier => isSamePlace(busier, spot));
    if (dot) {
      dot.sessions.push(...here);
    } else {
      dots.push(spot);
    }
  }
  return dots
    .map(withRunningTotal)
    .sort((a, b) => b.sessions.length - a.sessions.length);
}

function withRunningTotal(dot) {
  let totalCents = 0;
  const sessions = dot.sessions
    .sort((a, b) => b.startedAt - a.startedAt)
    .map(session => ({
      ...session,
      runningCents: (totalCents += session.costCents),
    }));
  return { ...dot, sessions, totalCents };
}
