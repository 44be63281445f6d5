import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import ActionButton from './ActionButton';
import EmptyState from './EmptyState';

/**
 * Keeps a bug in drawing `children` from closing the app. `what` names them, as
 * in "The chart". A change in `resetKeys` tries again. `waysOut` go under Retry.
 * React logs the stack.
 */
export default function FailSafe({
  what,
  resetKeys,
  waysOut,
  style,
  children,
}) {
  const fallback = ({ resetErrorBoundary }) => (
    <View style={[styles.fallback, style]}>
      <EmptyState
        icon="alert-circle-outline"
        title={`${what} could not be shown`}
        advice="Something went wrong in the app. Your data is safe."
      >
        <ActionButton onPress={() => resetErrorBoundary()}>Retry</ActionButton>
        {waysOut}
      </EmptyState>
    </View>
  );
  return (
    <ErrorBoundary fallbackRender={fallback} resetKeys={resetKeys}>
      {children}
    </ErrorBoundary>
  );
}

const styles = StyleSheet.create({
  fallback: { justifyContent: 'center' },
});
