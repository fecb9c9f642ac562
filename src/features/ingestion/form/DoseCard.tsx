import { useMemo, type ReactNode } from 'react';
import { DoseBandScale } from '../../../components/reference/DoseBandScale';
import { describeSource } from '../../../components/reference/figureNotes';
import { getDoseBand, listDoseBands } from '../../../domain/dose/doseBands';
import { getBandBasis } from '../../../domain/dose/doseBasis';
import { getDrinkStandard, isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import { isMedicationDose } from '../../../domain/dose/measures';
import { findRouteInfo, isReferenceSubstance } from '../../../domain/substances/substance';
import { describeStandardDrink, formatBandUnit } from '../../../locale/unitLabels';
import { useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { getMaterialName } from '../units/unitGroups';
import { HistoryChips, UnitChips } from './DoseChips';
import { DoseField, type DoseFieldProps } from './DoseField';
import { DrinkTiles } from './DrinkTiles';
import { listDoseHistory } from './recentDoses';

function Caption({ sentences }: { sentences: (string | false)[] }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText">
      {sentences.filter(Boolean).join('\n')}
    </Text>
  );
}

function DoseRanges({
  formState: { values, log, preview },
}: Pick<DoseFieldProps, 'formState'>): ReactNode {
  const { substance } = log;
  const band = useStoreState(({ journal }) => getDoseBand(preview, journal));
  // `getDoseBand` gives a medication no band below Heavy, and the scale would name those bands.
  const isHidden = useStoreState(
    ({ journal }) => band === null && isMedicationDose(preview, journal),
  );
  if (isHidden || !isReferenceSubstance(substance) || substance.routes.length === 0) {
    return null;
  }
  if (values.route === null) {
    return <Caption sentences={['Reference ranges and the timeline depend on the route.']} />;
  }
  const routeInfo = findRouteInfo(substance, values.route);
  if (routeInfo === undefined) {
    return <Caption sentences={['The reference has no dose ranges or timeline for this route.']} />;
  }
  if (listDoseBands(routeInfo).length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <DoseBandScale substance={substance} routeInfo={routeInfo} markedBand={band} />
      <Caption
        sentences={[
          `Reference ranges in ${formatBandUnit(routeInfo, substance)}, for information only.`,
          preview.dose !== null &&
            preview.doseBasis !== getBandBasis(substance) &&
            `They don’t apply to an amount of ${preview.doseBasis ?? getMaterialName(substance)}.`,
          routeInfo.doseSource !== null && `${describeSource(routeInfo.doseSource)}.`,
          isMeasuredInEthanol(substance) &&
            describeStandardDrink(getDrinkStandard(log.countryCode)),
        ]}
      />
    </Column>
  );
}

interface DoseCardProps extends DoseFieldProps {
  totalTexts: readonly string[];
}

/** The shortcuts follow the field directly, so that a changing total never moves them. */
export function DoseCard({ totalTexts, ...fieldProps }: DoseCardProps): ReactNode {
  const { formState } = fieldProps;
  const { log } = formState;
  const history = useMemo(() => listDoseHistory(log), [log]);
  const isAlcohol = isMeasuredInEthanol(log.substance);
  const historyChips =
    history.length === 0 ? null : <HistoryChips formState={formState} history={history} />;
  return (
    <Card>
      <DoseField {...fieldProps} />
      {isAlcohol ? (
        <DrinkTiles {...fieldProps} />
      ) : (
        (historyChips ?? <UnitChips formState={formState} />)
      )}
      {totalTexts.length > 0 && (
        <Text variant="footnote" weight="medium">
          {totalTexts.join('\n')}
        </Text>
      )}
      <DoseRanges formState={formState} />
      {isAlcohol && historyChips}
    </Card>
  );
}
