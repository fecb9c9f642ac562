import { useEffect } from 'react';
import { useStackNavigation } from '../../../navigation/routes';

/** The header, a sheet, the editor and another tab can each delete what a screen shows. */
export function useCloseWhenDeleted(isDeleted: boolean): void {
  const navigation = useStackNavigation();
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);
}
