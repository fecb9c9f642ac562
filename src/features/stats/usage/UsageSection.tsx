import type { ReactNode } from 'react';
import type { Statistics } from '../../../domain/statistics/statistics';
import { CardSection } from '../layout/CardSection';
import { SubstancesCard } from './SubstancesCard';
import { UsageOverTimeCard } from './UsageOverTimeCard';
import { WeekdaysCard } from './WeekdaysCard';

export function UsageSection({ statistics }: { statistics: Statistics }): ReactNode {
  return (
    <CardSection title="Use">
      <SubstancesCard statistics={statistics} />
      <UsageOverTimeCard statistics={statistics} />
      <WeekdaysCard statistics={statistics} />
    </CardSection>
  );
}
