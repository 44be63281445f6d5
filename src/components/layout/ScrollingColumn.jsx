import { useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GAP, GUTTER } from '@/config/theme';
import { RefusalsContext, useRefusals } from '@/hooks/common/useRefusals';

/** Brings any FailureText inside it into view. */
export default function ScrollingColumn({ ref, bottomInset = 0, ...props }) {
  const column = useRef(null);
  const refusals = useRefusals(column);
  useImperativeHandle(ref, () => column.current);
  return (
    <RefusalsContext value={refusals}>
      <ScrollView
        ref={column}
        onLayout={refusals.onLayout}
        onScroll={refusals.onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.column,
          { paddingBottom: GUTTER + bottomInset },
        ]}
        {...props}
      />
    </RefusalsContext>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: GUTTER, paddingTop: 4, gap: GAP },
});
