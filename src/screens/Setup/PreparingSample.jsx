import EmptyState from '@/components/common/EmptyState';
import Spinner from '@/components/common/Spinner';
import TitleBar from '@/components/layout/TitleBar';
import { useSyncStatus } from '@/hooks/sync/useSync';

/** Shown until the sample's first sync has listed its cars. */
export default function PreparingSample() {
  const { problem } = useSyncStatus();
  return (
    <>
      <TitleBar title="Preparing…" />
      {problem ? (
        <EmptyState
          icon="alert-circle-outline"
          title="The sample could not be loaded"
          advice={problem.message}
        />
      ) : (
        <Spinner />
      )}
    </>
  );
}
