import { useNavigation } from '@react-navigation/native';
import Notice from '@/components/common/Notice';
import useAction from '@/hooks/common/useAction';
import useSettingsEdits from '@/hooks/settings/useSettingsEdits';
import { useSettings } from '@/hooks/storage/useOverview';
import { kwhPrice } from '@/utils/format';

/** Asked after the first sync, until the owner answers once. */
export default function PriceQuestion() {
  const navigation = useNavigation();
  const { askedForPrice, lastSyncAt, defaultKwhPrice } = useSettings();
  const { update } = useSettingsEdits();
  const { perform, failure } = useAction();
  if (askedForPrice || lastSyncAt === null) {
    return null;
  }
  return (
    <Notice
      icon="flash-outline"
      detail={
        failure ?? `Sessions with no cost use ${kwhPrice(defaultKwhPrice)}.`
      }
      actions={{
        'Keep it': () => perform(() => update({ askedForPrice: true })),
        'Set price': () => navigation.navigate('ElectricityPrice'),
      }}
    >
      What do you pay for electricity?
    </Notice>
  );
}
