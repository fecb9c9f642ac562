import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { useErrorViewRef } from './formScroll';

/** A validation message beside its field. Renders nothing without one. */
export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const errorViewRef = useErrorViewRef();
  useAnnouncement(message ?? null);
  if (message === undefined) {
    return null;
  }
  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} color="danger" size={18} />
      <Text ref={errorViewRef} role="alert" variant="footnote" weight="medium" color="danger">
        {message}
      </Text>
    </Row>
  );
}
