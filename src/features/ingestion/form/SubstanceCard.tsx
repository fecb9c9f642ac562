import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { ROUTES, type Route } from '../../../domain/schemas/route';
import { getClassLabel, listReferenceRoutes } from '../../../domain/substances/substance';
import { capitalizeText } from '../../../lib/text/transformText';
import { CardList } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { ChipScrollView } from '../../../ui/controls/ChipScrollView';
import { Touchable } from '../../../ui/controls/Touchable';
import { FieldError } from '../../../ui/fields/FieldError';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { useIsNarrowWindow } from '../../../ui/screen/useIsNarrowWindow';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme/tokens';
import { useHasLargeText } from '../../../ui/useFontScale';
import type { IngestionFormState } from '../useIngestionFormState';
import { selectRoute } from './ingestionForm';

interface SubstanceCardProps {
  formState: IngestionFormState;
  lastDoseTexts: readonly string[];
  /** Offers the reference's routes until one is chosen. Otherwise they are behind the route chip. */
  hasRouteShortcuts: boolean;
  onChangeSubstance: () => void;
}

export function SubstanceCard({
  formState: { form, values, setValues, log },
  lastDoseTexts,
  hasRouteShortcuts,
  onChangeSubstance,
}: SubstanceCardProps): ReactNode {
  const { substance, substanceKey, substanceName } = log;
  const { error } = useController({ control: form.control, name: 'route' }).fieldState;
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const classText = substance === undefined ? 'No longer listed' : getClassLabel(substance);
  const lastDoseText = lastDoseTexts.join(isNarrowWindow ? ' · ' : '\n');
  const description = lastDoseText || classText;
  const areRoutesVisible =
    isExpanded || (values.route === null && (hasRouteShortcuts || error !== undefined));
  const routeLabel = values.route && capitalizeText(values.route);
  const referenceRoutes = listReferenceRoutes(substance);

  const renderRouteChip = (route: Route): ReactNode => (
    <Chip
      key={route}
      role="radio"
      label={capitalizeText(route)}
      isSelected={route === values.route}
      onPress={() => {
        setValues(selectRoute(values, route, log));
        setIsExpanded(false);
      }}
    />
  );

  return (
    <CardList>
      <Column>
        <Row gap="sm" canWrap={hasLargeText} style={styles.header}>
          <Touchable
            aria-label={`Substance, ${substanceName}`}
            accessibilityHint={description ?? undefined}
            onPress={onChangeSubstance}
            style={[styles.substance, hasLargeText && styles.fullWidth]}
          >
            <Row gap="sm">
              <SubstanceDot substanceKey={substanceKey} size={12} />
              <Text weight="semibold" numberOfLines={isNarrowWindow ? 1 : 2}>
                {substanceName}
              </Text>
              {!isNarrowWindow && <Icon icon={ChevronDown} color="secondaryText" size={14} />}
            </Row>
            {!isNarrowWindow && description !== null && (
              <Text variant="footnote" color="secondaryText">
                {description}
              </Text>
            )}
          </Touchable>

          <Chip
            label={routeLabel ?? 'Route'}
            accessibilityLabel={`Route, ${routeLabel ?? 'not chosen'}`}
            trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="text" size={16} />}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </Row>
        {/* Beside a long route in a narrow window, this would take four lines. */}
        {isNarrowWindow && lastDoseText !== '' && (
          <Text variant="footnote" color="secondaryText" style={styles.fullWidthLine}>
            {lastDoseText}
          </Text>
        )}
        {areRoutesVisible && (
          <Column role="radiogroup" aria-label="Route" gap="sm" style={styles.routes}>
            {isExpanded ? (
              <Row gap="sm" canWrap>
                {[...new Set([...referenceRoutes, ...ROUTES])].map(renderRouteChip)}
              </Row>
            ) : (
              <ChipScrollView>{referenceRoutes.map(renderRouteChip)}</ChipScrollView>
            )}
            <FieldError message={error?.message} />
          </Column>
        )}
      </Column>
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
  substance: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xxs,
  },
  fullWidthLine: { marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  fullWidth: { minWidth: '100%' },
  routes: { paddingBottom: SPACING.md },
});
