import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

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

/** Takes a photo through `viewfinderRef` and holds it until it is retaken or `savePhoto` keeps it. */
export function usePhotoCapture(viewfinderRef, savePhoto) {
  const { haptics } = useServices();
  const [photo, setPhoto] = useState(null);

  const capture = useMutation({
    mutationFn: async () => {
      const takenAt = Date.now();
      haptics.signalImpact();
      setPhoto({ uri: await viewfinderRef.current.takePhoto(), takenAt });
    },
  });
  const save = useMutation({ mutationFn: () => savePhoto(photo), onSuccess: () => setPhoto(null) });

  function discardPhoto() {
    save.reset();
    setPhoto(null);
  }

  return { photo, capture, save, discardPhoto };
}
