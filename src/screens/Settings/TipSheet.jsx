import { useState } from 'react';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import Notice from '@/components/common/Notice';
import WhenRead from '@/components/common/WhenRead';
import Sheet from '@/components/layout/Sheet';
import useAction from '@/hooks/common/useAction';
import { useTipOffer, useGiveTip } from '@/hooks/tips/useTips';

export default function TipSheet({ onClose }) {
  const offer = useTipOffer();
  const giveTip = useGiveTip();
  const { perform, busy, failure } = useAction();
  const [outcome, setOutcome] = useState(null);

  async function give(id) {
    setOutcome(null);
    setOutcome(await giveTip(id));
  }

  return (
    <Sheet title="Support the app" onClose={onClose}>
      <Text variant="bodyMedium">
        The app is free. A tip is a one-time gift, and unlocks nothing.
      </Text>
      <WhenRead read={offer}>
        {({ tiers, takesNoMoney }) => (
          <>
            {tiers.length === 0 && (
              <Notice icon="store-off-outline">
                Tips are not available in this build.
              </Notice>
            )}
            {tiers.map(({ id, price }) => (
              <ActionButton
                key={id}
                mode="contained-tonal"
                disabled={busy}
                onPress={() => perform(() => give(id))}
              >
                {`Tip ${price}`}
              </ActionButton>
            ))}
            {takesNoMoney && (
              <Caption>This is a test store. It takes no money.</Caption>
            )}
          </>
        )}
      </WhenRead>
      {outcome === 'success' && (
        <Notice icon="heart">Thank you for your support!</Notice>
      )}
      <FailureText>
        {outcome === 'failed'
          ? 'The tip did not go through. Please try again.'
          : failure}
      </FailureText>
    </Sheet>
  );
}
