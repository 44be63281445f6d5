import {
  Children,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

export default function PagerView({
  ref,
  initialPage,
  onPageSelected,
  children,
  style,
  testID,
}) {
  const scroller = useRef(null);
  const [page, setPage] = useState(initialPage);
  const [width, setWidth] = useState(0);

  useImperativeHandle(ref, () => ({ setPageWithoutAnimation: setPage }));
  useLayoutEffect(() => {
    scroller.current.scrollTo({ x: page * width, animated: false });
  }, [page, width]);

  function onScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const position = Math.round(contentOffset.x / width);
    const settled =
      layoutMeasurement.width > 0 &&
      Math.abs(contentOffset.x - position * width) < 1;
    if (settled && position !== page) {
      onPageSelected({ nativeEvent: { position } });
    }
  }

  return (
    <ScrollView
      ref={scroller}
      testID={testID}
      horizontal
      pagingEnabled
      style={style}
      scrollEventThrottle={50}
      onScroll={onScroll}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
    >
      {Children.map(children, child => (
        <View style={[styles.page, { width: width || undefined }]}>
          {child}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
});
