import { StyleSheet, View } from 'react-native';
import IconAction from './IconAction';

/** Arrows on either side of `children`. One with no handler is disabled. */
export default function Stepper({
  noun,
  arrows = 'chevron',
  onEarlier,
  onLater,
  children,
}) {
  return (
    <View style={styles.stepper}>
      <IconAction
        repeats
        icon={`${arrows}-left`}
        label={`Earlier ${noun}`}
        onPress={onEarlier}
      />
      <View style={styles.middle}>{children}</View>
      <IconAction
        repeats
        icon={`${arrows}-right`}
        label={`Later ${noun}`}
        onPress={onLater}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  middle: { flex: 1, alignItems: 'center' },
});
