import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import { Fragment } from 'react';
import { useTheme } from 'react-native-paper';
import { AXIS_WIDTH, PLOT_HEIGHT } from './chartGeometry';

const RULE = { style: 'stroke', strokeWidth: 1 };
const STROKE = { style: 'stroke', strokeWidth: 2, strokeJoin: 'round' };

export default function ChartCanvas({
  geometry: { amountTicks, lines, selectedX },
  width,
}) {
  const { colors } = useTheme();
  const across = ticks =>
    ticks.map(({ y }) => `M${AXIS_WIDTH},${y}H${width}`).join('');
  const zero = across(amountTicks.filter(({ cents }) => cents === 0));
  return (
    <Canvas style={{ width, height: PLOT_HEIGHT }}>
      <Path
        path={across(amountTicks)}
        color={colors.outlineVariant}
        {...RULE}
      />
      <Path
        path={`${zero}M${selectedX},0V${PLOT_HEIGHT}`}
        color={colors.outline}
        {...RULE}
      />
      {lines.map(({ key, color, solid, dashed, dots, holes }) => (
        <Fragment key={key}>
          {solid && <Path path={solid} color={color} {...STROKE} />}
          {dashed && (
            <Path path={dashed} color={color} {...STROKE}>
              <DashPathEffect intervals={[4, 4]} />
            </Path>
          )}
          <Path path={dots} color={color} />
          {holes !== '' && <Path path={holes} color={colors.surface} />}
        </Fragment>
      ))}
    </Canvas>
  );
}
