import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { isSameDoseUnit, toDoseUnit } from '../../../domain/dose/doseUnit';
import { isMeasuredInEthanol } from '../../../domain/dose/ethanol';
import type { BaseUnit } from '../../../domain/schemas/dose';
import { capitalizeText } from '../../../lib/text/transformText';
import { useFormatter } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { TrailingIconButton } from '../../../ui/controls/TrailingIconButton';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/lists/ListRow';
import { RadioRow } from '../../../ui/lists/RadioRow';
import { Section } from '../../../ui/Section';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import { selectCountedUnit, selectUnit } from '../form/ingestionForm';
import type { IngestionFormState } from '../useIngestionFormState';
import { BaseUnitChips } from './BaseUnitChips';
import { listCountedUnits, listStrengthTexts, type CountedUnit } from './countedUnits';
import { useCustomUnitSheet } from './useCustomUnitSheet';

const UNIT_TEXTS = {
  title: 'Unit',
  sectionTitle: 'Count in',
  addLabel: 'Add custom unit',
  addDescription: 'Such as a pill of 20 mg',
};

const DRINK_TEXTS = {
  title: 'Drink',
  sectionTitle: 'Glasses and bottles',
  addLabel: 'Add a drink',
  addDescription: 'Any volume and strength',
};

interface UnitPageProps {
  formState: IngestionFormState;
  onBack: () => void;
}

function CountedUnitRow({
  formState: { values, setValues },
  onBack,
  unit,
  value,
}: UnitPageProps & { unit: CountedUnit; value?: string }): ReactNode {
  const formatter = useFormatter();
  return (
    <RadioRow
      label={unit.drink === undefined ? unit.name : capitalizeText(unit.name)}
      description={listStrengthTexts(unit, formatter).join(' · ')}
      value={value}
      isSelected={isSameDoseUnit(toDoseUnit(unit), values.amount)}
      onPress={() => {
        setValues(selectCountedUnit(values, unit));
        onBack();
      }}
    />
  );
}

export function UnitPage(props: UnitPageProps): ReactNode {
  const { formState, onBack } = props;
  const { log, values, setValues } = formState;
  const { amount } = values;
  const { addCustomUnit, editUnit } = useCustomUnitSheet(formState, onBack);
  const texts = isMeasuredInEthanol(log.substance) ? DRINK_TEXTS : UNIT_TEXTS;
  const countedUnits = listCountedUnits(log, values.route);
  const isUnitListed = countedUnits.some((unit) => isSameDoseUnit(toDoseUnit(unit), amount));

  function selectBaseUnit(baseUnit: BaseUnit): void {
    setValues(selectUnit(values, { ...baseUnit, customUnit: null }));
    onBack();
  }

  return (
    <SheetPage title={texts.title} onBack={onBack}>
      <Section title={texts.sectionTitle}>
        <CardList>
          {amount.customUnit !== null && !isUnitListed && (
            <CountedUnitRow
              {...props}
              unit={{ ...amount, ...amount.customUnit }}
              value="As logged"
            />
          )}
          {countedUnits.map((unit) => (
            <Row key={unit.id ?? unit.name} gap="xs">
              <Column isFlexible>
                <CountedUnitRow {...props} unit={unit} />
              </Column>
              <TrailingIconButton
                icon={Pencil}
                label={`Edit ${unit.name}`}
                color="secondaryText"
                onPress={() => editUnit(unit)}
              />
            </Row>
          ))}
          <ListRow
            icon={Plus}
            label={texts.addLabel}
            description={texts.addDescription}
            onPress={addCustomUnit}
          />
        </CardList>
      </Section>
      <BaseUnitChips
        substance={log.substance}
        value={amount}
        isSelected={amount.customUnit === null}
        onChange={selectBaseUnit}
      />
    </SheetPage>
  );
}
