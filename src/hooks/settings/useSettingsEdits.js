import useServices from '@/hooks/common/useServices';
import useThenSync from '@/hooks/sync/useThenSync';

export default function useSettingsEdits() {
  const { settings, sync } = useServices();
  const thenSync = useThenSync();
  return {
    update: settings.update,
    chooseFuel: thenSync(settings.update),
    rereadHistory: thenSync(sync.requestReread),
  };
}
