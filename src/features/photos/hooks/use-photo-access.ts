import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAsync } from '@/hooks/use-async';
import { useServices } from '@/providers/services.context';
import type { PhotoAccess } from '@/services/photos/photos.types';

/** Returns the photo permission, and reads it again after a return from the OS settings. */
export function usePhotoAccess(): PhotoAccess | undefined {
  const { value, reload } = useAsync(useServices().photos.getAccess);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', reload);
    return () => subscription.remove();
  }, [reload]);
  return value;
}
