import { KWH_PER_MILE, PACK_KWH } from './Life';

const DEAREST_CENTS_PER_KWH = 40;
const WITH_LOSSES = 1.25;

/** The most that a report's shortfalls can stand for. */
function accountedFor({ shortfalls }) {
  const fact = (kind, name) =>
    shortfalls.find(each => each.kind === kind)?.[name] ?? 0;
  const miles = fact('unloggedMiles', 'miles');
  const charges =
    fact('unloggedCharges', 'count') + Math.min(fact('leftOut', 'count'), 2);
  // A charge among lost drives shows only by what it leaves over, and under a tenth is not told.
  const amongLostDrives = miles > 0 ? miles * KWH_PER_MILE + PACK_KWH / 10 : 0;
  const kwh = (charges * PACK_KWH + amongLostDrives) * WITH_LOSSES;
  return { miles, kwh, cents: kwh * DEAREST_CENTS_PER_KWH };
}

/** How a played life ended: exact, close (within 1%), marked or wrong. */
export default function verdictOf({ truth, got, report }) {
  const allAre = test =>
    Object.keys(truth).every(name =>
      test(truth[name] - got[name], truth[name] / 100, name),
    );
  if (allAre(short => Math.abs(short) < 1e-6)) {
    return 'exact';
  }
  if (allAre((short, slack) => Math.abs(short) <= slack)) {
    return 'close';
  }
  const accounted = accountedFor(report);
  return allAre(
    (short, slack, name) => short >= -slack && short <= accounted[name] + slack,
  )
    ? 'marked'
    : 'wrong';
}
