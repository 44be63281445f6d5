import { StyleSheet } from 'react-native';
import Caption from '@/components/common/Caption';
import EmptyState from '@/components/common/EmptyState';
import Spinner from '@/components/common/Spinner';
import { GUTTER } from '@/config/theme';
import { useSyncStatus } from '@/hooks/sync/useSync';
import { useVehicleChoice } from '@/hooks/view/useView';
import { shortfallSentences } from '@/utils/wording/shortfalls';

const PULL = 'Pull down to sync.';

/** `advice` about syncing, unless no sync will read the vehicle. */
const useSyncAdvice = advice =>
  useVehicleChoice().vehicle.inAccount
    ? advice
    : 'Nothing more can be synced for this vehicle.';

function useLack(list) {
  const [lack] = shortfallSentences(list);
  const { running } = useSyncStatus();
  const nextStep = useSyncAdvice(running ? 'More is loading.' : PULL);
  return lack && `${lack} ${nextStep}`;
}

/** Under a list's rows: more are coming, that is all, or what the period lacks. */
export function ListEnd({ list }) {
  const lack = useLack(list);
  if (list.hasMore) {
    return <Spinner />;
  }
  return (
    <Caption style={styles.end}>
      {lack ?? 'That is all in this period.'}
    </Caption>
  );
}

/** In place of rows. `title` says that there are none, which only a complete period can. */
export function EmptyList({ list, icon, title, advice }) {
  const lack = useLack(list);
  const nextStep = useSyncAdvice(
    list.period.openEnded ? PULL : 'Try another period, or pull down to sync.',
  );
  return (
    <EmptyState
      icon={icon}
      title={list.complete ? title : 'Nothing so far'}
      advice={lack ?? advice ?? nextStep}
    />
  );
}

const styles = StyleSheet.create({
  end: { textAlign: 'center', padding: GUTTER },
});
