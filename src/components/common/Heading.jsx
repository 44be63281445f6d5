import { Text } from 'react-native-paper';

export default function Heading(props) {
  return <Text variant="titleMedium" accessibilityRole="header" {...props} />;
}
