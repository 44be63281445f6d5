import { useRef, useState } from 'react';
import { Text } from 'react-native-paper';
import ActionButton from '@/components/common/ActionButton';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import Notice from '@/components/common/Notice';
import WhenRead from '@/components/common/WhenRead';
import Sheet from '@/components/layout/Sheet';
import { TIP_THANKS } from '@/config/tips';
import useAction from '@/hooks/common/useAction';
import { useGiveTip, useLateTip, useTipOffer } from '@/hooks/tips/useTips';

const Asking = () => <Notice icon="store-outline">Asking the store…</Notice>;

function Outcome({ outcome, isSaved }) {
  switch (outcome) {
    case 'success':
      return (
        <Notice
          icon="heart"
          detail={
            isSaved ? null : 'The receipt could not be saved on this phone.'
          }
        >
          {TIP_THANKS}
        </Notice>
      );
    case 'pending':
      return (
        <Notice icon="clock-outline">
          Your tip is waiting for the store to confirm it. There is no need to
          send it again.
        </Notice>
      );
    case 'failed':
      return (
        <FailureText>The tip did not go through. Please try again.</FailureText>
      );
    default:
      return null;
  }
}

function Tiers({ tiers, earlier, takesNoMoney }) {
  const giveTip = useGiveTip();
  const { perform, busy, failure } = useAction();
  const [result, setResult] = useState(null);
  useLateTip(setResult);
  // A second finger can land on another tier before `busy` is drawn.
  const isBuying = useRef(false);
  const isGiven = ['success', 'pending'].includes(result?.outcome);

  async function give(id) {
    if (!isBuying.current) {
      isBuying.current = true;
      setResult({ askedFor: id });
      await perform(async () => setResult(await giveTip(id)));
      isBuying.current = false;
    }
  }

  // A sheet grows upwards, so words above the buttons do not move them under a finger.
  return (
    <>
      {busy && <Asking />}
      <Outcome {...(result ?? earlier)} />
      <FailureText>{failure}</FailureText>
      {tiers.length === 0 && (
        <Notice icon="store-off-outline">
          Tips are not available in this build.
        </Notice>
      )}
      {tiers.map(({ id, price }) => (
        <ActionButton
          key={id}
          mode="contained-tonal"
          busy={busy && result?.askedFor === id}
          disabled={busy || isGiven}
          onPress={() => give(id)}
        >
          {`Tip ${price}`}
        </ActionButton>
      ))}
      {takesNoMoney && (
        <Caption>This is a test store. It takes no money.</Caption>
      )}
    </>
  );
}

export default function TipSheet({ onClose }) {
  const read = useTipOffer();
  return (
    <Sheet title="Support the app" onClose={onClose}>
      <Text variant="bodyMedium">
        The app is free. A tip is a one-time gift, and unlocks nothing.
      </Text>
      {!read.data && !read.error && <Asking />}
      <WhenRead read={read}>{offer => <Tiers {...offer} />}</WhenRead>
    </Sheet>
  );
}
