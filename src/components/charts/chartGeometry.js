import { extent, minIndex, range } from 'd3-array';
import { format } from 'd3-format';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

export const PLOT_HEIGHT = 168;
export const AXIS_WIDTH = 52;
const SIDE_MARGIN = 16;
const END_MARGIN = 8;
const AMOUNT_TICKS = 5;
const MONTH_LABEL_ROOM = 64;
const MOST_MONTHS_WITH_DOTS = 14;
// An axis in cents would otherwise collapse when every month is zero.
const SMALLEST_SPAN_CENTS = 400;
const SHORT_AMOUNTS_FROM_CENTS = 1e6;

const toPath = line().defined(Boolean).digits(1);

const isOpen = month => month.partial || month.unread;

function strokesOf(points, months) {
  const solid = toPath(
    points.map((point, index) => !isOpen(months[index]) && point),
  );
  const dashed = toPath(
    points.flatMap((point, index) =>
      index > 0 && (isOpen(months[index]) || isOpen(months[index - 1]))
        ? [points[index - 1], point, null]
        : [],
    ),
  );
  return { solid, dashed };
}

// One path holds all of a line's dots: an element for each is slow to draw.
const circles = (points, radius) =>
  points
    .map(
      ([x, y]) =>
        `M${x - radius},${y}a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0`,
    )
    .join('');

function dotsOf(points, months, selected) {
  const hollow = points.filter((_, index) => isOpen(months[index]));
  const filled =
    months.length <= MOST_MONTHS_WITH_DOTS ? points : [points[selected]];
  return {
    dots: circles(filled, 3) + circles(hollow, 4.5),
    holes: circles(hollow, 2.5),
  };
}

/** All of an axis in one style: in full, or in thousands once any amount needs it. */
function amountTicksOf(y) {
  const ticks = y.ticks(AMOUNT_TICKS);
  const isShort = ticks.some(
    cents => Math.abs(cents) >= SHORT_AMOUNTS_FROM_CENTS,
  );
  const write = format(isShort ? '$,~s' : '$,~f');
  return ticks.map(cents => ({
    cents,
    label: write(cents / 100),
    y: y(cents),
  }));
}

/** Where everything goes, for at least one month. Lines into a partial or incomplete month are dashed. */
export function chartGeometry({ months, series, width, selected }) {
  const [lowest, highest] = extent([
    0,
    ...series.flatMap(({ values }) => values),
  ]);
  const y = scaleLinear(
    [lowest, Math.max(highest, lowest + SMALLEST_SPAN_CENTS)],
    [PLOT_HEIGHT - END_MARGIN, END_MARGIN],
  ).nice(AMOUNT_TICKS);
  const x = scaleLinear(
    [0, months.length - 1],
    [AXIS_WIDTH + SIDE_MARGIN, width - SIDE_MARGIN],
  );
  const labelsThatFit = Math.max(
    1,
    Math.floor((width - AXIS_WIDTH - 2 * SIDE_MARGIN) / MONTH_LABEL_ROOM),
  );
  const labelStep = Math.max(1, Math.ceil((months.length - 1) / labelsThatFit));

  return {
    selectedX: x(selected),
    monthAt: touchX =>
      minIndex(months, (_, index) => Math.abs(x(index) - touchX)),
    amountTicks: amountTicksOf(y),
    monthTicks: range(months.length - 1, -1, -labelStep).map(index => ({
      month: months[index].month,
      x: x(index),
    })),
    lines: series.map(({ key, color, values }) => {
      const points = values.map((cents, index) => [x(index), y(cents)]);
      return {
        key,
        color,
        ...strokesOf(points, months),
        ...dotsOf(points, months, selected),
      };
    }),
  };
}
