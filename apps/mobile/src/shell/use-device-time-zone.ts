import { MINUTE } from '@taxi/domain/common/time';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { refreshFormats } from '@/i18n/use-format';

/** No platform announces a new time zone, and a ride into Portugal changes it with the screen on. */
export function useDeviceTimeZone() {
  useEffect(() => {
    const timer = setInterval(refreshFormats, MINUTE);
    const onReturn = AppState.addEventListener('change', refreshFormats);
    return () => {
      clearInterval(timer);
      onReturn.remove();
    };
  }, []);
}
