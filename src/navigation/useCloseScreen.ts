import { useCallback, useEffect } from 'react';
import { useStackNavigation } from './routes';

/** Returns a function that goes back, unless the screen has been left already. */
export function useCloseScreen(): () => void {
  const navigation = useStackNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);
}

/** The header, a sheet, the editor and another tab can each delete what a screen shows. */
export function useCloseWhenDeleted(isDeleted: boolean): void {
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (isDeleted) {
      closeScreen();
    }
  }, [isDeleted, closeScreen]);
}
