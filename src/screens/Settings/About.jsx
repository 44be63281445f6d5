import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import StackPage from '@/components/layout/StackPage';

const SECTIONS = {
  Independent: [
    'EV Cost Tracker is not affiliated with, or endorsed by, Tesla, Tessie or the US Energy Information Administration (EIA).',
  ],
  Privacy: [
    'The app collects nothing. It has no server, account or analytics.',
    'Your drives, charges, positions, edits and settings are stored on this phone, and your keys in its keychain. None of it is backed up, so your edits do not move to a new phone.',
    'Tessie sees your token and the dates that you sync or map. The EIA sees your key, fuel region and grade. When you open a map, Google sees the area shown and collects some device and usage data. Each sees your IP address.',
  ],
  Credits: [
    'Pump prices: US Energy Information Administration, weekly retail gasoline prices. State outlines: US Census Bureau, through us-atlas. Typeface: Inter, under the SIL Open Font License.',
  ],
};

export default function About() {
  return (
    <StackPage title="About">
      {Object.entries(SECTIONS).map(([title, paragraphs]) => (
        <Panel key={title} title={title}>
          {paragraphs.map(paragraph => (
            <Text key={paragraph} variant="bodyMedium">
              {paragraph}
            </Text>
          ))}
        </Panel>
      ))}
    </StackPage>
  );
}
