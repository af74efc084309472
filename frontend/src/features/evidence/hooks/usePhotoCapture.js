import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';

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
