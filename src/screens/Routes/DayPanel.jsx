import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import EmptyState from '@/components/common/EmptyState';
import Stepper from '@/components/common/Stepper';
import { GUTTER } from '@/config/theme';
import { usePathFetching } from '@/hooks/routes/useRoutes';
import { useUnits } from '@/hooks/storage/useOverview';
import DriveRow from '@/screens/Drives/DriveRow';
import { counted, distance, weekdayDate } from '@/utils/format';
import DayPicker from './DayPicker';

export default function DayPanel({ vin, drivesOfDay, driveId, onChoose }) {
  const units = useUnits();
  const [picking, setPicking] = useState(false);
  const pathProblem = usePathFetching(vin, drivesOfDay?.drives);
  if (!drivesOfDay) {
    return (
      <EmptyState
        icon="map-marker-path"
        title="No drives yet"
        advice="Drives appear here after a sync."
      />
    );
  }

  const { day, drives, miles, earlierDay, laterDay } = drivesOfDay;
  const stepTo = other => (other ? () => onChoose(other) : undefined);
  return (
    <Panel flush>
      <Stepper
        noun="day"
        onEarlier={stepTo(earlierDay)}
        onLater={stepTo(laterDay)}
      >
        <ActionButton
          mode="text"
          compact
          icon="calendar"
          accessibilityLabel={`Pick a day, now ${weekdayDate(day)}`}
          onPress={() => setPicking(true)}
        >
          {weekdayDate(day)}
        </ActionButton>
      </Stepper>
      <Caption variant="bodyMedium" style={styles.summary}>
        {distance(miles, units)} in {counted(drives.length, 'drive')}
      </Caption>
      {pathProblem && (
        <Caption style={styles.summary}>
          {pathProblem} Dashed lines join each drive’s ends.
        </Caption>
      )}
      {drives.map(drive => {
        const isChosen = drive.id === driveId;
        return (
          <DriveRow
            key={drive.id}
            drive={drive}
            icon={isChosen ? 'crosshairs-gps' : undefined}
            onPress={() => onChoose(day, isChosen ? undefined : drive.id)}
          />
        );
      })}
      {picking && (
        <DayPicker
          vin={vin}
          day={day}
          onPick={onChoose}
          onClose={() => setPicking(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center', paddingHorizontal: GUTTER, paddingBottom: 4 },
});
