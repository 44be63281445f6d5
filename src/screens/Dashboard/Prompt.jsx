import { useState } from 'react';
import BlockerNotice from '@/components/cards/BlockerNotice';
import Caption from '@/components/common/Caption';
import FailureText from '@/components/common/FailureText';
import { BLOCKER_REASONS } from '@/config/wording';
import { isWorthAsking } from '@/engine/cost/priceQuestion';
import useIsBackupDue from '@/hooks/backup/useIsBackupDue';
import { usePriceQuestion } from '@/hooks/charges/usePlaces';
import useStatusNotice from '@/hooks/sync/useStatusNotice';
import BackupSuggestion from '@/screens/Backup/BackupSuggestion';
import RateSheet from '@/screens/Places/RateSheet';
import PriceQuestion from './PriceQuestion';

// What is estimated lies before any rate that the place has.
const FROM_THE_START = { firstDay: null };

/** The one thing that the Dashboard asks or points out. A dash keeps its reason beside any of them. */
export default function Prompt({ vin, period, report }) {
  const mayAsk =
    report.complete && isWorthAsking(report.estimatedCents, report.evCents);
  const { data: question, error } = usePriceQuestion(vin, period, mayAsk);
  const [answeredAt, setAnsweredAt] = useState(null);
  const isBackupDue = useIsBackupDue(period);
  const hasNoticeAbove = Boolean(useStatusNotice());
  const { blocker } = report;

  function choose() {
    if (mayAsk && question !== null) {
      return (
        question && (
          <PriceQuestion question={question} onAnswerAt={setAnsweredAt} />
        )
      );
    }
    return isBackupDue && report.complete && <BackupSuggestion />;
  }

  const chosen = !hasNoticeAbove && choose();
  return (
    <>
      <FailureText>{error}</FailureText>
      {chosen ? (
        blocker && <Caption>{BLOCKER_REASONS[blocker]}</Caption>
      ) : (
        <BlockerNotice blocker={blocker} />
      )}
      {chosen}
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
