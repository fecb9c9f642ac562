import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout';
import { useErrorViewRef } from '../sheet/sheetContexts';
import { Text } from '../Text';

/** A validation message beside its field. */
export function FieldError({ message }: { message: string }): ReactNode {
  const errorViewRef = useErrorViewRef();
  useAnnouncement(message);
  return (
    <View ref={errorViewRef} collapsable={false}>
      <Row gap="sm" align="flex-start">
        <Icon icon={CircleAlert} color="danger" size={18} />
        <Text role="alert" variant="footnote" weight="medium" color="danger">
          {message}
        </Text>
      </Row>
    </View>
  );
}
