import { useSyncStatus } from '@/hooks/sync/useSync';
import { date } from '@/utils/wording/format';

/** Why a list may lack something, or null if all its days have been read. */
export default function useUnreadNote({ complete, throughDay }) {
  const { running } = useSyncStatus();
  if (!complete) {
    return running
      ? 'Loading history.'
      : 'History is not fully read, so some may be missing.';
  }
  return throughDay && `Read through ${date(throughDay)}.`;
}
