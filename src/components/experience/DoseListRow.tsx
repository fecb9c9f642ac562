import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { joinLabelParts } from '../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../ui/controls/Touchable';
import { Icon } from '../../ui/graphics/Icon';
import { Row } from '../../ui/layout';
import { RowContent } from '../../ui/lists/ListRow';
import { SPACING } from '../../ui/theme/tokens';
import { useHasLargeText } from '../../ui/useFontScale';
import { SubstanceDot } from '../substance/SubstanceDot';

interface DoseListRowProps extends PropsWithChildren {
  substanceKey: SubstanceKey;
  name: string;
  /** One for each line below the name. */
  details: readonly string[];
  /** What a press does. Its label is the verb that starts the accessible name. */
  action?: { label: string; icon: LucideIcon };
  onPress: () => void;
}

/** A dose or a pin in a form's list. `children` are further buttons at its end. */
export function DoseListRow({
  substanceKey,
  name,
  details,
  action = { label: 'Edit', icon: Pencil },
  onPress,
  children,
}: DoseListRowProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Row justify="flex-end" canWrap={hasLargeText} style={styles.row}>
      <Touchable
        aria-label={joinLabelParts([`${action.label} ${name}`, ...details])}
        onPress={onPress}
        style={hasLargeText ? styles.fullWidthButton : styles.button}
      >
        <RowContent
          leading={<SubstanceDot substanceKey={substanceKey} />}
          label={name}
          description={details.join('\n')}
        >
          <Icon icon={action.icon} />
        </RowContent>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.xs },
  button: { flex: 1 },
  fullWidthButton: { width: '100%' },
});
