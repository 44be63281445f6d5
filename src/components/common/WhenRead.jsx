import ActionButton from './ActionButton';
import EmptyState from './EmptyState';
import Spinner from './Spinner';

/** Draws a read from the database: its failure, a spinner, or `children(data)`. */
export default function WhenRead({ read: { data, error, retry }, children }) {
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be shown"
        advice={error}
      >
        <ActionButton onPress={retry}>Retry</ActionButton>
      </EmptyState>
    );
  }
  return data === undefined ? <Spinner /> : children(data);
}
