import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useTheme } from 'react-native-paper';
import Touchable from '@/components/common/Touchable';
import { TOUCH_TARGET } from '@/config/theme';
import { useUnits } from '@/hooks/storage/useOverview';
import { shortfallSentences } from '@/utils/wording/shortfalls';

// Where each can be looked into, for the vehicle and period on show.
const DESTINATIONS = {
  unloggedMiles: ['LeftOut', { list: 'gaps' }],
  unloggedCharges: ['LeftOut', { list: 'gaps' }],
  leftOut: ['LeftOut', { list: 'records' }],
  estimated: ['Charges', { view: 'estimated' }],
  standIn: ['Weeks'],
};

function Line({ icon, onPress, style, children }) {
  const { colors } = useTheme();
  const ink = colors.onSurfaceVariant;
  const Row = onPress ? Touchable : View;
  return (
    <Row
      accessibilityLabel={onPress && children}
      onPress={onPress}
      style={[styles.line, onPress && styles.target, style]}
    >
      <Text variant="bodySmall" style={[styles.words, { color: ink }]}>
        {children}
      </Text>
      {onPress && <Icon source={icon} size={16} color={ink} />}
    </Row>
  );
}

/**
 * What a figure lacks, in one line: the weightiest, and how many more a tap
 * gives. A whole figure has none. With `links`, each leads to its details.
 */
export default function Shortfalls({ of: figure, links, style }) {
  const navigation = useNavigation();
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const sentences = shortfallSentences(figure, units);
  if (sentences.length > 1 && !isOpen) {
    return (
      <Line style={style} icon="chevron-down" onPress={() => setOpen(true)}>
        {`${sentences[0]} ${sentences.length - 1}\u00a0more`}
      </Line>
    );
  }
  return figure.shortfalls.map(({ kind }, index) => {
    const destination = links ? DESTINATIONS[kind] : undefined;
    return (
      <Line
        key={index}
        style={style}
        icon="chevron-right"
        onPress={destination && (() => navigation.navigate(...destination))}
      >
        {sentences[index]}
      </Line>
    );
  });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  target: { minHeight: TOUCH_TARGET },
  words: { flexShrink: 1 },
});
