import { View } from 'react-native';
import { Text } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import FormButtons from '@/components/common/FormButtons';
import Heading from '@/components/common/Heading';
import Sheet from '@/components/layout/Sheet';
import { counted, date, dateTime } from '@/utils/wording/format';

const EDIT_NOUNS = {
  overrides: 'typed cost',
  rates: 'rate',
  placeNames: 'place name',
  countingChoices: 'left-out or recounted record',
};

const editsIn = ({ edits }) =>
  Object.entries(EDIT_NOUNS)
    .filter(([kind]) => edits[kind] > 0)
    .map(([kind, noun]) => counted(edits[kind], noun))
    .join(', ');

function Contents({ contents }) {
  if (contents.vehicles.length === 0 && !editsIn(contents)) {
    return (
      <Text variant="bodyMedium">Settings only. No history or edits.</Text>
    );
  }
  return (
    <>
      {contents.vehicles.map(
        ({ vin, displayName, drives, sessions, first, last }) => (
          <View key={vin} accessible>
            <Text variant="bodyMedium">{`${displayName}: ${counted(drives, 'drive')}, ${counted(sessions, 'charge')}`}</Text>
            <Caption>{`${date(first)} – ${date(last)}`}</Caption>
          </View>
        ),
      )}
      <Text variant="bodyMedium">{`Edits: ${editsIn(contents) || 'none'}`}</Text>
    </>
  );
}

function Replaced({ contents, stored }) {
  if (contents.sampleSince === null && stored) {
    return <Contents contents={stored} />;
  }
  return (
    <Text variant="bodyMedium">
      {contents.sampleSince === null
        ? 'The data that could not be opened.'
        : 'Only sample data, since that is what the backup holds.'}
    </Text>
  );
}

export default function RestoreSheet({ restore }) {
  const { picked, busy, confirm, cancel } = restore;
  const { savedAt } = picked.contents;
  return (
    <Sheet title="Restore this backup?" onClose={cancel}>
      <Heading variant="titleSmall">
        {savedAt ? `In the backup of ${dateTime(savedAt)}` : 'In the backup'}
      </Heading>
      <Contents contents={picked.contents} />
      <Heading variant="titleSmall">What it replaces on this phone</Heading>
      <Replaced {...picked} />
      <Caption>This cannot be undone. Your keys stay as they are.</Caption>
      <FormButtons
        form={{ busy, submit: confirm }}
        submitLabel="Replace and restore"
        onCancel={cancel}
      />
    </Sheet>
  );
}
