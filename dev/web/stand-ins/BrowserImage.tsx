import type { ImageProps } from '@quadlet/app/ports';
import { decode } from 'blurhash';
import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import { PICKED_PHOTO_SCHEME, readPickedPhoto } from './photo-picker';

const BLURHASH_PIXELS = 12;
const fillStyle = { position: 'absolute', width: '100%', height: '100%' } as const;

function Blurhash({ blurhash }: { blurhash: string }) {
  const drawBlurhash = useCallback(
    (canvas: HTMLCanvasElement | null) => {
      const pixels = new Uint8ClampedArray(decode(blurhash, BLURHASH_PIXELS, BLURHASH_PIXELS));
      canvas?.getContext('2d')?.putImageData(new ImageData(pixels, BLURHASH_PIXELS), 0, 0);
    },
    [blurhash],
  );
  return (
    <canvas ref={drawBlurhash} width={BLURHASH_PIXELS} height={BLURHASH_PIXELS} style={fillStyle} />
  );
}

/** Resolves the URI of a picked photo to an object URL. */
function useImageSource(uri: string): string | undefined {
  const isPickedPhoto = uri.startsWith(PICKED_PHOTO_SCHEME);
  const [objectUrl, setObjectUrl] = useState<string>();

  useEffect(() => {
    if (!isPickedPhoto) return;
    const urlPromise = readPickedPhoto(uri).then((photo) => URL.createObjectURL(photo));
    urlPromise.then(setObjectUrl, () => setObjectUrl(undefined));
    return () =>
      void urlPromise.then(
        (url) => URL.revokeObjectURL(url),
        () => undefined,
      );
  }, [isPickedPhoto, uri]);

  return isPickedPhoto ? objectUrl : uri;
}

export function BrowserImage({ uri, blurhash, label = '', fit = 'cover', style }: ImageProps) {
  const source = useImageSource(uri);
  const [failedSource, setFailedSource] = useState<string>();
  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      {blurhash && fit === 'cover' && <Blurhash blurhash={blurhash} />}
      {source !== failedSource && (
        <img
          key={source}
          src={source}
          alt={label}
          draggable={false}
          onError={() => setFailedSource(source)}
          style={{ ...fillStyle, objectFit: fit }}
        />
      )}
    </View>
  );
}
