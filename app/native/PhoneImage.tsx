import FastImage from '@d11/react-native-fast-image';
import { StyleSheet, View } from 'react-native';
import { Blurhash } from 'react-native-blurhash';
import type { ImageProps } from '../src/ports';
import { resolvePhotoUri } from './photo-files';

const BLURHASH_PIXELS = 16;

/** A disk-cached image over its blurhash, which stays visible when the image cannot load. */
export function PhoneImage({ uri, blurhash, label, fit = 'cover', style }: ImageProps) {
  return (
    <View accessible={Boolean(label)} role="img" aria-label={label} style={[styles.frame, style]}>
      {blurhash && fit === 'cover' ? (
        <Blurhash
          blurhash={blurhash}
          decodeWidth={BLURHASH_PIXELS}
          decodeHeight={BLURHASH_PIXELS}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {/* The key stops a recycled list row from showing its previous photo. */}
      <FastImage
        key={uri}
        source={{ uri: resolvePhotoUri(uri) }}
        resizeMode={fit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
