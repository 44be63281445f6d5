import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import DaySheet from '@/components/calendar/DaySheet';
import Panel from '@/components/cards/Panel';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import EmptyState from '@/components/common/EmptyState';
import FailureText from '@/components/common/FailureText';
import Notice from '@/components/common/Notice';
import Stepper from '@/components/common/Stepper';
import { GUTTER } from '@/config/theme';
import useJustLeftOut from '@/hooks/common/useJustLeftOut';
import usePathFetching from '@/hooks/routes/usePathFetching';
import { useDaysWithDrives } from '@/hooks/routes/useRoutes';
import { useUnits } from '@/hooks/storage/useOverview';
import LeaveOutButton from '@/screens/Counting/LeaveOutButton';
import LeftOutNotice from '@/screens/Counting/LeftOutNotice';
import DriveRow from '@/screens/Drives/DriveRow';
import { counted, distance, weekdayDate } from '@/utils/wording/format';
import { shortfallSentences } from '@/utils/wording/shortfalls';

const DASHED = 'A dashed line joins a drive’s ends instead.';

function DaysWithDrives({ vin, ...sheet }) {
  const { data: days, error } = useDaysWithDrives(vin);
  return days?.length > 0 ? (
    <DaySheet days={days} {...sheet} />
  ) : (
    <FailureText>{error}</FailureText>
  );
}

function DayChooser({ vin, day, earlierDay, laterDay, onChoose }) {
  const [picking, setPicking] = useState(false);
  const stepTo = other => (other ? () => onChoose(other) : undefined);
  return (
    <>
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
      {picking && (
        <DaysWithDrives
          vin={vin}
          day={day}
          onPick={picked => onChoose(picked)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

/** A day's drives, or the chosen one alone, so that it is in view however long the day. */
function Drives({
  vin,
  drivesOfDay: { day, drives, miles },
  unread,
  driveId,
  onChoose,
}) {
  const units = useUnits();
  const chosen = drives.find(drive => drive.id === driveId);
  const shown = chosen ? [chosen] : drives;
  const { problem, retry } = usePathFetching(vin, shown);
  const [leftOut, setLeftOut] = useJustLeftOut(({ id }) =>
    drives.some(drive => drive.id === id),
  );
  const showDay = () => onChoose(day);
  const none = unread ? 'No drives so far' : 'No drives on this day';

  return (
    <>
      <Caption variant="bodyMedium" style={styles.summary}>
        {drives.length > 0
          ? `${distance(miles, units)} in ${counted(drives.length, 'drive')}`
          : none}
      </Caption>
      {unread && <Caption style={styles.summary}>{unread}</Caption>}
      <View style={styles.notices}>
        {leftOut && <LeftOutNotice kind="drive" record={leftOut} />}
        {retry && (
          <Notice
            icon="map-marker-path"
            detail={DASHED}
            actions={{ Retry: retry }}
          >
            {problem}
          </Notice>
        )}
      </View>
      {shown.map(drive => (
        <DriveRow
          key={drive.id}
          drive={drive}
          icon={chosen ? 'crosshairs-gps' : undefined}
          onPress={() => onChoose(day, drive.id)}
        />
      ))}
      {chosen && (
        <View style={styles.actions}>
          <ActionButton mode="text" onPress={showDay}>
            Show the whole day
          </ActionButton>
          <LeaveOutButton
            kind="drive"
            record={{ vin, id: chosen.id }}
            onDone={() => {
              setLeftOut({ ...chosen, vin });
              showDay();
            }}
          />
        </View>
      )}
      {problem && !retry && (
        <Notice quiet icon="map-marker-path" detail={DASHED}>
          {problem}
        </Notice>
      )}
    </>
  );
}

export default function DayPanel(props) {
  const { vin, drivesOfDay, onChoose } = props;
  const { day, earlierDay, laterDay } = drivesOfDay;
  const [unread] = shortfallSentences(drivesOfDay);

  if (day === null) {
    return (
      <EmptyState
        icon="map-marker-path"
        title={unread ? 'No drives read yet' : 'No drives yet'}
        advice={unread ?? 'Drives appear here after a sync.'}
      />
    );
  }
  return (
    <Panel flush>
      <DayChooser {...{ vin, day, earlierDay, laterDay, onChoose }} />
      <Drives key={day} unread={unread} {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center', paddingHorizontal: GUTTER, paddingBottom: 4 },
  notices: { paddingHorizontal: 8, gap: 4 },
  actions: { paddingHorizontal: GUTTER },
});
