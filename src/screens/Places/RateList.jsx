import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Caption from '@/components/common/Caption';
import ConfirmDialog from '@/components/common/ConfirmDialog';
import FailureText from '@/components/common/FailureText';
import IconAction from '@/components/common/IconAction';
import { useCostEdits } from '@/hooks/charges/useCharges';
import { useRemovalEffect } from '@/hooks/charges/usePlaces';
import useAction from '@/hooks/common/useAction';
import {
  describeEffect,
  rateDetail,
  rateStartOf,
  rateTitle,
} from '@/utils/wording/rates';
import { shortfallSentences } from '@/utils/wording/shortfalls';

function RemovalDialog({ place, rate, onConfirm, onCancel }) {
  const { data, error } = useRemovalEffect(place.id, rate.firstDay);
  return (
    (data || error) && (
      <ConfirmDialog
        title="Remove this rate?"
        confirmLabel="Remove"
        onConfirm={onConfirm}
        onCancel={onCancel}
      >
        {`${rateTitle(rate)}. ${error ?? [describeEffect(data), ...shortfallSentences(data)].join(' ')}`}
      </ConfirmDialog>
    )
  );
}

/** A place's rates, latest first. */
export default function RateList({ place, onEdit }) {
  const { removeRate } = useCostEdits();
  const { perform, failure } = useAction();
  const [doomed, setDoomed] = useState(null);

  function remove() {
    setDoomed(null);
    perform(() => removeRate(place.id, doomed.firstDay));
  }

  return (
    <View>
      {[...place.rates].reverse().map(rate => (
        <View key={rate.firstDay ?? ''} style={styles.row}>
          <View accessible style={styles.words}>
            <Text variant="titleSmall">{rateTitle(rate)}</Text>
            {rateDetail(rate) !== '' && <Caption>{rateDetail(rate)}</Caption>}
          </View>
          <IconAction
            icon="pencil-outline"
            label={`Edit the rate ${rateStartOf(rate)}`}
            onPress={() => onEdit(rate)}
          />
          <IconAction
            icon="delete-outline"
            label={`Remove the rate ${rateStartOf(rate)}`}
            onPress={() => setDoomed(rate)}
          />
        </View>
      ))}
      <FailureText>{failure}</FailureText>
      {doomed && (
        <RemovalDialog
          place={place}
          rate={doomed}
          onConfirm={remove}
          onCancel={() => setDoomed(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingVertical: 4 },
});
