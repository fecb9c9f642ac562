import Library from 'lucide-react-native/icons/library';
import type { ReactNode } from 'react';
import { DisclaimerPoints } from '../../../components/DisclaimerPoints';
import { getLocalDate } from '../../../domain/time/localTime';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Screen } from '../../../ui/screen/Screen';
import { Footnote } from '../../../ui/Section';
import { TopicCard } from './TopicCard';

function AcceptanceDate({ acceptedAt }: { acceptedAt: string }): ReactNode {
  const { formatDate, timeZone } = useFormatter();
  const date = getLocalDate(Date.parse(acceptedAt), timeZone);
  return <Footnote>You accepted this on {formatDate(date, 'monthDayYear')}.</Footnote>;
}

export function DisclaimerScreen(): ReactNode {
  const acceptedAt = useStoreState((state) => state.journal.settings.disclaimerAcceptedAt);
  return (
    <Screen>
      <Card>
        <DisclaimerPoints />
      </Card>
      {acceptedAt !== null && <AcceptanceDate acceptedAt={acceptedAt} />}
      <TopicCard
        icon={Library}
        title="Limits of the reference"
        paragraphs={[
          'Dose ranges, durations and combinations come from community sources and drug labels. They were curated by an AI model, are not medically reviewed, and can be wrong or incomplete.',
          'Effects differ between people and batches. A missing warning doesn’t mean that there is no risk.',
        ]}
      />
    </Screen>
  );
}
