import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import ScrollingColumn from '@/components/layout/ScrollingColumn';
import WaysOut from '@/screens/Backup/WaysOut';

const ADVICE = {
  newer: 'Update the app to open it.',
  unreadable:
    'Unlock the phone, free some space and try again. If that fails, restore a backup or start over.',
};

export default function StorageFailure({ failure, onRetry }) {
  const { top } = useSafeAreaInsets();
  return (
    <ScrollingColumn style={{ marginTop: top }}>
      <EmptyState
        icon="database-alert-outline"
        title={
          failure.kind === 'undeleted'
            ? 'Deleting did not finish'
            : 'Your data could not be opened'
        }
        advice={`${failure.message} ${ADVICE[failure.kind] ?? ''}`}
      />
      <ActionButton onPress={onRetry}>Retry</ActionButton>
      <WaysOut />
    </ScrollingColumn>
  );
}
