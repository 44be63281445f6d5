import {
  Canvas,
  Circle,
  DashPathEffect,
  Group,
  Line,
  Path,
} from '@shopify/react-native-skia';
import { useTheme } from 'react-native-paper';
import { AXIS_WIDTH, PLOT_HEIGHT } from './chartGeometry';

const STROKE = { style: 'stroke', strokeWidth: 2, strokeJoin: 'round' };

export default function ChartCanvas({
  geometry: { amountTicks, lines, selectedX },
  width,
}) {
  const { colors } = useTheme();
  return (
    <Canvas style={{ width, height: PLOT_HEIGHT }}>
      {amountTicks.map(({ cents, y }) => (
        <Line
          key={cents}
          p1={{ x: AXIS_WIDTH, y }}
          p2={{ x: width, y }}
          color={cents === 0 ? colors.outline : colors.outlineVariant}
          strokeWidth={1}
        />
      ))}
      <Line
        p1={{ x: selectedX, y: 0 }}
        p2={{ x: selectedX, y: PLOT_HEIGHT }}
        color={colors.outline}
        strokeWidth={1}
      />
      {lines.map(({ key, color, solid, dashed, dots }) => (
        <Group key={key}>
          {solid && <Path path={solid} color={color} {...STROKE} />}
          {dashed && (
            <Path path={dashed} color={color} {...STROKE}>
              <DashPathEffect intervals={[4, 4]} />
            </Path>
          )}
          {dots.map(({ index, cx, cy, hollow }) => (
            <Group key={index}>
              <Circle cx={cx} cy={cy} r={hollow ? 4.5 : 3} color={color} />
              {hollow && (
                <Circle cx={cx} cy={cy} r={2.5} color={colors.surface} />
              )}
            </Group>
          ))}
        </Group>
      ))}
    </Canvas>
  );
}
