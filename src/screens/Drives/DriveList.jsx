import { useNavigation } from '@react-navigation/native';
import Heading from '@/components/common/Heading';
import GroupedList from '@/components/layout/GroupedList';
import TabPage from '@/components/layout/TabPage';
import { dayOf } from '@/engine/calendar';
import useDrivePages from '@/hooks/drives/useDrivePages';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import ExportButton from '@/screens/Backup/ExportButton';
import { weekdayDate } from '@/utils/format';
import DriveRow from './DriveRow';

function Drives() {
  const { vin } = useVehicleChoice().vehicle;
  const { period } = usePeriodChoice();
  const navigation = useNavigation();
  const openMap = drive =>
    navigation.navigate('Routes', {
      vin,
      day: dayOf(drive.startedAt),
      driveId: drive.id,
    });
  return (
    <GroupedList
      pages={useDrivePages(vin, period)}
      groupOf={dayOf}
      renderHeading={day => (
        <Heading variant="titleSmall">{weekdayDate(day)}</Heading>
      )}
      renderRow={drive => (
        <DriveRow drive={drive} onPress={() => openMap(drive)} />
      )}
      emptyIcon="steering"
      emptyTitle="No drives in this period"
    />
  );
}

export default function DriveList() {
  return (
    <TabPage title="Drives" action={<ExportButton kind="drives" />}>
      <Drives />
    </TabPage>
  );
}
