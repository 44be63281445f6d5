import { useState } from 'react';
import BlockerNotice from '@/components/cards/BlockerNotice';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import { BLOCKER_REASONS } from '@/config/wording';
import { isWorthAsking } from '@/engine/cost/priceQuestion';
import { usePriceQuestion } from '@/hooks/charges/usePlaces';
import { useSettings } from '@/hooks/storage/useOverview';
import RateSheet from '@/screens/Places/RateSheet';
import PriceQuestion from './PriceQuestion';

// What is estimated lies before any rate that the place has.
const FROM_THE_START = { firstDay: null };

/** The one thing that the Dashboard asks or points out. */
export default function Prompt({ vin, period, report }) {
  const { priceQuestionsDismissed } = useSettings();
  const mayAsk =
    !priceQuestionsDismissed &&
    report.complete &&
    isWorthAsking(report.estimatedCents, report.evCents);
  const { data: question, error } = usePriceQuestion(vin, period, mayAsk);
  const [answeredAt, setAnsweredAt] = useState(null);
  return (
    <>
      <FailureText>{error}</FailureText>
      {mayAsk && question && report.blocker && (
        <Caption>{BLOCKER_REASONS[report.blocker]}</Caption>
      )}
      {mayAsk && question && (
        <PriceQuestion question={question} onAnswerAt={setAnsweredAt} />
      )}
      {(!mayAsk || question === null) && (
        <BlockerNotice blocker={report.blocker} />
      )}
      {answeredAt && (
        <RateSheet
          place={answeredAt}
          draft={FROM_THE_START}
          onClose={() => setAnsweredAt(null)}
        />
      )}
    </>
  );
}
