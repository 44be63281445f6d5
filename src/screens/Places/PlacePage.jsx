import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import EmptyState from '@/components/common/EmptyState';
import Heading from '@/components/common/Heading';
import IconAction from '@/components/common/IconAction';
import WhenRead from '@/components/common/WhenRead';
import GroupedList from '@/components/layout/GroupedList';
import PeriodSwitch from '@/components/layout/PeriodSwitch';
import StackPage from '@/components/layout/StackPage';
import VehicleSwitch from '@/components/layout/VehicleSwitch';
import { GUTTER } from '@/config/theme';
import { monthOf } from '@/engine/calendar';
import { useSessionPages } from '@/hooks/charges/useCharges';
import { usePlace } from '@/hooks/charges/usePlaces';
import { usePeriodChoice, useVehicleChoice } from '@/hooks/view/useView';
import ExportButton from '@/screens/Backup/ExportButton';
import ChargeRow from '@/screens/Charges/ChargeRow';
import SessionSheet from '@/screens/Charges/SessionSheet';
import { monthName } from '@/utils/wording/format';
import NameSheet from './NameSheet';
import PlaceSummary from './PlaceSummary';
import RateSheet from './RateSheet';

function PlaceSessions({ place, onOpen }) {
  const { vin } = useVehicleChoice().vehicle;
  const { period } = usePeriodChoice();
  const pages = useSessionPages(vin, period, { placeId: place.id });

  return (
    <>
      <View style={styles.controls}>
        <VehicleSwitch />
        <PeriodSwitch
          after={
            <ExportButton
              isOffered
              kind="charges"
              filter={{ placeId: place.id }}
            />
          }
        />
      </View>
      <GroupedList
        pages={pages}
        header={
          <PlaceSummary
            vin={vin}
            period={period}
            place={place}
            onEditRate={draft => onOpen({ rate: { draft } })}
          />
        }
        groupOf={monthOf}
        renderHeading={month => (
          <Heading variant="titleSmall">{monthName(month)}</Heading>
        )}
        renderRow={row => (
          <ChargeRow
            session={row}
            showsPlace={false}
            onPress={() => onOpen({ session: row })}
          />
        )}
        emptyIcon="ev-station"
        emptyTitle="No charging here in this period"
      />
    </>
  );
}

export default function PlacePage({ route }) {
  const read = usePlace(route.params.placeId);
  // Held here, so a session's sheet outlasts the place when its last one is left out.
  const [{ session, rate, isNaming }, setOpened] = useState({});
  const close = () => setOpened({});
  const place = read.data;
  return (
    <StackPage
      scrolls={false}
      title={place?.name ?? ''}
      after={
        place?.hasPosition && (
          <IconAction
            icon="pencil-outline"
            label="Name this place"
            onPress={() => setOpened({ isNaming: true })}
          />
        )
      }
    >
      <WhenRead read={read}>
        {() =>
          place ? (
            <PlaceSessions place={place} onOpen={setOpened} />
          ) : (
            <EmptyState
              icon="map-marker-off-outline"
              title="This place is gone"
              advice="No session that counts is here any more."
            />
          )
        }
      </WhenRead>
      {session && <SessionSheet sessionKey={session} onClose={close} />}
      {rate && place && (
        <RateSheet place={place} draft={rate.draft} onClose={close} />
      )}
      {isNaming && place && <NameSheet place={place} onClose={close} />}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 8 },
});
