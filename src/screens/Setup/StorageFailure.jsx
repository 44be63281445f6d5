import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ActionButton from '@/components/common/ActionButton';
import EmptyState from '@/components/common/EmptyState';
import ScrollingColumn from '@/components/layout/ScrollingColumn';

const ADVICE = {
  newer: 'Update the app to open it.',
  unreadable:
    'Unlock the phone, free some space and try again. If that fails, reinstalling the app starts over: history syncs again, but your edits are lost.',
};

export default function StorageFailure({ failure, onRetry }) {
  const { top } = useSafeAreaInsets();
  const erasing = failure.way === 'eraseEverything';
  return (
    <ScrollingColumn style={{ marginTop: top }}>
      <EmptyState
        icon="database-alert-outline"
        title={
          erasing ? 'Deleting did not finish' : 'Your data could not be opened'
        }
        advice={
          erasing
            ? 'Some data may still be on this phone. Try again.'
            : `${failure.message} ${ADVICE[failure.kind] ?? ''}`
        }
      >
        <ActionButton onPress={onRetry}>Retry</ActionButton>
      </EmptyState>
    </ScrollingColumn>
  );
}
