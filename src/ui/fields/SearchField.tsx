import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout';
import { MAX_COMPACT_FONT_SCALE } from '../Text';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChangeText,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.field, { backgroundColor: colors.controlBackground }]}>
      <Icon icon={Search} color="secondaryText" size={18} />
      <TextInput
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.md, borderRadius: RADII.button },
  input: { flex: 1 },
});
