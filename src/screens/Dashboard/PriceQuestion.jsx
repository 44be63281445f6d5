import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Notice from '@/components/common/Notice';
import { usePassOver } from '@/hooks/charges/usePlaces';
import useAction from '@/hooks/common/useAction';
import { counted, dollars } from '@/utils/wording/format';

const QUESTIONS = {
  place: ({ name }) => `What do you pay at ${name}?`,
  fast: () => 'What do you pay for fast charging?',
  default: () => 'What do you pay for electricity?',
};

function PriceQuestion({ question, onAnswerAt }) {
  const { subject, place, estimatedCents } = question;
  const navigation = useNavigation();
  const passOver = usePassOver();
  const { perform, failure } = useAction();
  const sessions =
    subject === 'place'
      ? `${counted(place.sessions, 'session')} there, with `
      : '';
  return (
    <Notice
      icon="flash-outline"
      detail={failure ?? `${sessions}${dollars(estimatedCents)} estimated.`}
      actions={{
        'Don’t ask': () => perform(() => passOver(question)),
        'Set price': () =>
          subject === 'place'
            ? onAnswerAt(place)
            : navigation.navigate('ElectricityPrice', { price: subject }),
      }}
    >
      {QUESTIONS[subject](place)}
    </Notice>
  );
}

export default memo(PriceQuestion);
