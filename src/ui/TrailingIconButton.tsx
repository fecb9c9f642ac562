import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { SPACING } from './theme/tokens';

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
