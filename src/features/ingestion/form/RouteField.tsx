import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ROUTES } from '../../../domain/schemas/route';
import { findRouteInfo, listReferenceRoutes } from '../../../domain/substances/substance';
import { capitalizeText } from '../../../lib/text/transformText';
import { Chip } from '../../../ui/controls/Chip';
import { FieldError } from '../../../ui/fields/FieldError';
import { Column, Row } from '../../../ui/layout';
import { Footnote } from '../../../ui/Section';
import type { IngestionFormState } from '../useIngestionFormState';
import { selectRoute } from './ingestionForm';

/** Offers the usual routes and those with figures, and the others under "More". */
export function RouteField({ formState }: { formState: IngestionFormState }): ReactNode {
  const { form, values, setValues, log } = formState;
  const { error } = useController({ control: form.control, name: 'route' }).fieldState;
  const [isExpanded, setIsExpanded] = useState(false);
  const referenceRoutes = listReferenceRoutes(log.substance);
  const otherRoutes = ROUTES.filter((route) => !referenceRoutes.includes(route));
  const selectedOtherRoutes = otherRoutes.filter((route) => route === values.route);
  const visibleRoutes = [...referenceRoutes, ...(isExpanded ? otherRoutes : selectedOtherRoutes)];
  const routesWithFigures = referenceRoutes.filter((route) => findRouteInfo(log.substance, route));
  const hasFiguresOnlyForOtherRoutes =
    values.route !== null &&
    routesWithFigures.length > 0 &&
    !routesWithFigures.includes(values.route);
  return (
    <Column gap="sm">
      <Row role="radiogroup" aria-label="Route" gap="sm" canWrap>
        {visibleRoutes.map((route) => (
          <Chip
            key={route}
            role="radio"
            label={capitalizeText(route)}
            isSelected={route === values.route}
            onPress={() => setValues(selectRoute(values, route, log))}
          />
        ))}
        {!isExpanded && (
          <Chip label="More" accessibilityLabel="More routes" onPress={() => setIsExpanded(true)} />
        )}
      </Row>
      {error?.message !== undefined && <FieldError message={error.message} />}
      {hasFiguresOnlyForOtherRoutes && (
        <Footnote>The reference has no dose ranges or timeline for this route.</Footnote>
      )}
    </Column>
  );
}
