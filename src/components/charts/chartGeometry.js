import { extent, minIndex, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

export const PLOT_HEIGHT = 168;
export const AXIS_WIDTH = 52;
const SIDE_MARGIN = 16;
const END_MARGIN = 8;
const MONTH_LABEL_ROOM = 64;
const MOST_MONTHS_WITH_DOTS = 14;
// An axis in cents would otherwise collapse when every month is zero.
const SMALLEST_SPAN_CENTS = 400;

const toPath = line().defined(Boolean);

function strokesOf(points, months) {
  const solid = toPath(
    points.map((point, index) => !months[index].partial && point),
  );
  const dashed = toPath(
    points.flatMap((point, index) =>
      index > 0 && (months[index].partial || months[index - 1].partial)
        ? [points[index - 1], point, null]
        : [],
    ),
  );
  return { solid, dashed };
}

/** Where everything goes, for at least one month. Lines into a partial month are dashed. */
export function chartGeometry({ months, series, width, selected }) {
  const [lowest, highest] = extent([
    0,
    ...series.flatMap(({ values }) => values),
  ]);
  const y = scaleLinear(
    [lowest, Math.max(highest, lowest + SMALLEST_SPAN_CENTS)],
    [PLOT_HEIGHT - END_MARGIN, END_MARGIN],
  );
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
    amountTicks: y.ticks(5).map(cents => ({ cents, y: y(cents) })),
    monthTicks: range(months.length - 1, -1, -labelStep).map(index => ({
      month: months[index].month,
      x: x(index),
    })),
    lines: series.map(({ key, color, values }) => {
      const points = values.map((cents, index) => [x(index), y(cents)]);
      const dots = points
        .map(([cx, cy], index) => ({
          cx,
          cy,
          index,
          hollow: months[index].partial,
        }))
        .filter(
          dot =>
            dot.hollow ||
            dot.index === selected ||
            months.length <= MOST_MONTHS_WITH_DOTS,
        );
      return { key, color, dots, ...strokesOf(points, months) };
    }),
  };
}
