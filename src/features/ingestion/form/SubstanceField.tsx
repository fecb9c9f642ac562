import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { getClassLabel } from '../../../domain/substances/substance';
import { CardList } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { TrailingIconButton } from '../../../ui/controls/TrailingIconButton';
import { Icon } from '../../../ui/graphics/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { SubstanceLog } from '../substanceLog';

interface SubstanceFieldProps {
  log: SubstanceLog;
  onChange: () => void;
  onOpenReference: () => void;
}

export function SubstanceField({ log, onChange, onOpenReference }: SubstanceFieldProps): ReactNode {
  const { substance, substanceKey, substanceName } = log;
  return (
    <CardList>
      <Row gap="xs">
        <Touchable
          aria-label={`Substance, ${substanceName}`}
          onPress={onChange}
          style={styles.button}
        >
          <SubstanceDot substanceKey={substanceKey} size={12} />
          <Row isFlexible canWrap align="baseline" style={styles.labels}>
            <Text variant="heading">{substanceName}</Text>
            <Text variant="footnote" color="secondaryText">
              {substance === undefined ? 'No longer listed' : getClassLabel(substance)}
            </Text>
          </Row>
          <Icon icon={ChevronDown} color="secondaryText" size={18} />
        </Touchable>
        <TrailingIconButton
          icon={Info}
          label={`Reference for ${substanceName}`}
          onPress={onOpenReference}
        />
      </Row>
    </CardList>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  labels: { columnGap: SPACING.sm },
});
