import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';

import gardenPhoto from '../../demo/photos/garden.jpg';
import loungePhoto from '../../demo/photos/lounge.jpg';
import mealPhoto from '../../demo/photos/meal.jpg';
import { getDeviceSetting } from '../deviceSettings';

const PHOTOS = [mealPhoto, loungePhoto, gardenPhoto];

let photoCount = 0;

export function Viewfinder({ ref, style, onReady, onError }) {
  const imageRef = useRef(null);
  const [photoIndex, setPhotoIndex] = useState(photoCount);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const image = imageRef.current;
      await image.decode();
      const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
      const context = canvas.getContext('2d');
      context.drawImage(image, 0, 0);
      // No two frames of a real camera are equal, so no two photos may share a hash.
      context.fillText(String(Math.random()), 0, canvas.height);
      setPhotoIndex(++photoCount);
      return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
    },
  }));

  return (
    <View style={style}>
      <img
        ref={imageRef}
        alt=""
        src={PHOTOS[photoIndex % PHOTOS.length].uri}
        onLoad={getDeviceSetting('camera') === 'unavailable' ? onError : onReady}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
