import { Text } from 'react-native-paper';
import Panel from '@/components/cards/Panel';
import Caption from '@/components/common/Caption';
import StackPage from '@/components/layout/StackPage';
import { version } from '../../../package.json';

const SECTIONS = {
  Independent: [
    'EV Cost Tracker is not affiliated with, or endorsed by, Tesla, Tessie or the US Energy Information Administration (EIA).',
  ],
  Privacy: [
    'The app collects nothing. It has no server, account or analytics.',
    'Your drives, charges, positions, edits and settings are stored on this phone, and your keys in its keychain. None of it goes to a cloud backup. It leaves only in a backup or export that you save, or in Android’s phone-to-phone transfer, and never with your keys.',
    'Tessie sees your token and the dates that you sync or map. The EIA sees your key, the fuel grade and dates, but no region. When you open a map, Google sees the area shown and collects some device and usage data. Your app store is contacted only about tips. Each sees your IP address.',
  ],
  Credits: [
    'Gasoline and electricity prices: US Energy Information Administration. State outlines: US Census Bureau, through us-atlas. Time zones: timezone-boundary-builder, from OpenStreetMap contributors’ data, through tz-lookup. Typeface: Inter, under the SIL Open Font License.',
  ],
};

export default function About() {
  return (
    <StackPage title="About">
      <Caption variant="bodyMedium">EV Cost Tracker, version {version}</Caption>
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
