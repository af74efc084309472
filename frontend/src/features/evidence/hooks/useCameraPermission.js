import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '@/context/ServicesContext';

/** Asks for the camera at once, and again when the user returns from `openSettings()`. */
export function useCameraPermission() {
  const { camera, appSettings, appState } = useServices();
  const isInSettings = useRef(false);
  const query = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.requestPermission(),
    gcTime: 0,
  });
  const { refetch } = query;

  // Not on every resume: Android pauses the app for the request itself, which would loop.
  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (!isForeground || !isInSettings.current) return;
        isInSettings.current = false;
        refetch();
      }),
    [appState, refetch],
  );

  function openSettings() {
    isInSettings.current = true;
    appSettings.open();
  }

  return { query, openSettings };
}
