import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { isSameDoseUnit, toDoseUnit, type DoseUnit } from '../../../domain/dose/doseUnit';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import { formatExactAmount } from '../../../locale/amountLabels';
import { formatBaseUnit } from '../../../locale/unitLabels';
import { useFormatter } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { TrailingIconButton } from '../../../ui/controls/TrailingIconButton';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/lists/ListRow';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { Section } from '../../../ui/Section';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import { selectUnit } from '../form/ingestionForm';
import type { IngestionFormState } from '../useIngestionFormState';
import { listUnitGroups } from './unitGroups';
import { useCustomUnitSheet } from './useCustomUnitSheet';

interface UnitPageProps {
  formState: IngestionFormState;
  onBack: () => void;
}

interface UnitRowProps extends UnitPageProps {
  doseUnit: DoseUnit;
  value?: string;
}

function UnitRow({ formState, onBack, doseUnit, value }: UnitRowProps): ReactNode {
  const { values, setValues } = formState;
  const { customUnit } = doseUnit;
  const formatter = useFormatter();
  const formatStrength = (dose: number | null): string =>
    dose === null ? 'Unknown strength' : formatExactAmount(dose, doseUnit, formatter);
  return (
    <RadioRow
      label={customUnit?.name ?? formatBaseUnit(doseUnit)}
      description={customUnit === null ? undefined : formatStrength(customUnit.amountPerUnit)}
      value={value}
      isSelected={isSameDoseUnit(doseUnit, values.amount)}
      onPress={() => {
        setValues(selectUnit(values, doseUnit));
        onBack();
      }}
    />
  );
}

export function UnitPage(props: UnitPageProps): ReactNode {
  const { formState, onBack } = props;
  const { addCustomUnit, editCustomUnit } = useCustomUnitSheet(formState, onBack);
  const { substance, customUnits } = formState.log;
  const { amount } = formState.values;
  const isUnitOutdated =
    amount.customUnit !== null &&
    !customUnits.some((customUnit) => isSameDoseUnit(toDoseUnit(customUnit), amount));
  return (
    <SheetPage title="Unit" onBack={onBack}>
      <Section title="Your units">
        <CardList>
          {isUnitOutdated && <UnitRow {...props} doseUnit={amount} value="As logged" />}
          {customUnits.map((customUnit) => (
            <Row key={customUnit.id} gap="xs">
              <Column isFlexible>
                <UnitRow {...props} doseUnit={toDoseUnit(customUnit)} />
              </Column>
              <TrailingIconButton
                icon={Pencil}
                label={`Edit ${customUnit.name}`}
                color="secondaryText"
                onPress={() => editCustomUnit(customUnit)}
              />
            </Row>
          ))}
          <ListRow
            icon={Plus}
            label="Add custom unit"
            description={
              isMeasuredInEthanol(substance)
                ? 'A drink, from its volume and strength'
                : 'Such as a pill, cup or puff'
            }
            onPress={addCustomUnit}
          />
        </CardList>
      </Section>
      {listUnitGroups(substance, amount).map(({ title, baseUnits }) => (
        <Section key={title} title={title}>
          <CardList>
            {baseUnits.map((baseUnit) => (
              <UnitRow
                key={baseUnit.unit}
                {...props}
                doseUnit={{ ...baseUnit, customUnit: null }}
              />
            ))}
          </CardList>
        </Section>
      ))}
    </SheetPage>
  );
}
