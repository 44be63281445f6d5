import { useNavigation } from '@react-navigation/native';
import Heading from '@/components/common/Heading';
import GroupedList from '@/components/layout/GroupedList';
import { dayOf } from '@/engine/calendar';
import useDrivePages from '@/hooks/drives/useDrivePages';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import { weekdayDate } from '@/utils/wording/format';
import DriveRow from './DriveRow';

export default function DriveList() {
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
