import playLife from './playLife';
import verdictOf from './verdict';

const LIVES = Number(process.env.LIVES ?? 150);
const FIRST_SEED = Number(process.env.FIRST_LIFE ?? 1);

test(
  `over ${LIVES} simulated lives, each figure is the truth, or near it, or says what it lacks`,
  async () => {
    setTimeZone('America/Los_Angeles');
    const endings = { exact: 0, close: 0, marked: 0, wrong: 0 };
    const failures = [];
    for (let seed = FIRST_SEED; seed < FIRST_SEED + LIVES; seed++) {
      const played = await playLife(seed);
      const { faults, isLossy, problems, report, got, truth } = played;
      await played.owner.close();
      const verdict = verdictOf(played);
      endings[verdict]++;
      // A short life can truly end with less in the battery than it began with.
      const notes = report.shortfalls.filter(({ kind }) => kind !== 'battery');
      const isRight = isLossy ? verdict !== 'wrong' : verdict === 'exact';
      const isCalm = faults.length > 0 || notes.length + report.leftOut === 0;
      if (!isRight || !isCalm || problems.length > 0) {
        failures.push({ seed, faults, got, truth, notes, problems });
      }
    }
    if (process.env.LIVES) {
      process.stdout.write(`${JSON.stringify(endings)}\n`);
    }
    expect(failures).toEqual([]);
  },
  LIVES * 3000,
);
