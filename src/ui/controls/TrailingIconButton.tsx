import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';

/** Ends a row of a card. Its icon, not its touch target, aligns with the padding of the card. */
export function TrailingIconButton(props: ComponentProps<typeof IconButton>): ReactNode {
  return (
    <View style={styles.container}>
      <IconButton {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: -SPACING.md },
});
