import { useEffect, useLayoutEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { toast } from '../../../components/feedback/toast';
import { locks } from '../../../components/lock';
import { useLeaveWarning } from '../../../navigation/unsavedWork';
import { useServices } from '../../../services/useServices';

/** For as long as the caller is mounted, no toast, sheet or question shows, and Back does nothing. */
export function useConfinement(): void {
  const { takeBack } = useServices();
  // From the app's first entry, Back leads to another site.
  useLeaveWarning(true);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    toast.dismissAll();
    const unlock = locks.add('inPerson');
    return () => {
      unlock();
      toast.showErrorsWhileLocked();
    };
  }, []);

  useEffect(() => {
    if (takeBack) return takeBack(() => undefined);
    const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => listener.remove();
  }, [takeBack]);
}
