import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import IconAction from '@/components/common/IconAction';
import { TOUCH_TARGET } from '@/config/theme';

// Less than this out of sight is only a choice's padding.
const SLACK = 8;

/** A row of `noun`, with an arrow at each end that has more beyond it. `ground` is the colour behind it. */
export default function ScrollingRow({ ref, noun, ground, ...props }) {
  const row = useRef(null);
  const [width, setWidth] = useState(0);
  const [fullWidth, setFullWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  useImperativeHandle(ref, () => row.current);

  const arrow = (side, direction) => (
    <View style={[styles.end, styles[side], { backgroundColor: ground }]}>
      <IconAction
        repeats
        icon={`chevron-${side}`}
        label={`More ${noun} to the ${side}`}
        onPress={() =>
          row.current.scrollTo({
            x: offset + direction * (width - 3 * TOUCH_TARGET),
          })
        }
      />
    </View>
  );

  return (
    <View>
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={contentWidth => setFullWidth(contentWidth)}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        {...props}
      />
      {offset > SLACK && arrow('left', -1)}
      {fullWidth - width - offset > SLACK && arrow('right', 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  left: { left: 0 },
  right: { right: 0 },
});
