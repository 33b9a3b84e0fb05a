import type { Point } from '@quadlet/core/geo';
import { MAX_ADDRESS_LENGTH } from '@quadlet/core/places/geocode';
import MapPin from 'lucide-react-native/icons/map-pin';
import { use, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import type { FieldProps } from '../../ui/form/Field';
import { FieldScrollerContext } from '../../ui/form/field-scroller';
import { TextField } from '../../ui/form/TextField';
import { spacing } from '../../ui/theme';
import { AddressSuggestions } from './AddressSuggestions';
import { PinMap } from './PinMap';
import { useGeocodeResults } from './queries';
import { useAddressPin, type AddressValue } from './use-address-pin';

const MIN_QUERY_LENGTH = 3;

interface AddressFieldProps extends FieldProps {
  value: AddressValue;
  onChange: (value: AddressValue) => void;
  /** Where placing by hand starts. The default shows the whole country. */
  center?: Point;
}

export function AddressField({ value, onChange, center, label, hint, error }: AddressFieldProps) {
  const fieldScroller = use(FieldScrollerContext);
  const viewRef = useRef<View>(null);
  const [isEditing, setIsEditing] = useState(false);
  const queryText = value.addressText.trim();
  const isSearching = isEditing && queryText.length >= MIN_QUERY_LENGTH;
  const query = useGeocodeResults(isSearching ? queryText : null);
  const { point, unappliedResult, ...pin } = useAddressPin(value, onChange);
  const needsConfirmation = point !== undefined && value.point === null;

  /** The keyboard or the footer would otherwise cover the suggestions and the map. */
  function scrollFieldToTop() {
    if (viewRef.current) void fieldScroller?.scrollToFirst([viewRef.current]);
  }

  function closeSuggestions() {
    setIsEditing(false);
    Keyboard.dismiss();
    scrollFieldToTop();
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.container}>
      <TextField
        label={label}
        error={error !== undefined && needsConfirmation ? 'Confirm the pin below' : error}
        hint={isSearching ? undefined : hint}
        value={value.addressText}
        onChangeText={(addressText) => {
          setIsEditing(true);
          pin.setAddressText(addressText);
        }}
        onFocus={() => {
          // A restored draft can have an address and no pin yet.
          if (!point) setIsEditing(true);
          scrollFieldToTop();
        }}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {isSearching && (
        <AddressSuggestions
          query={query}
          onSelect={(result) => {
            closeSuggestions();
            pin.selectResult(result);
          }}
        />
      )}
      {unappliedResult && (
        <Banner
          message="The pin is still where you put it."
          action={{ label: 'Move to address', onPress: () => pin.movePinToResult(unappliedResult) }}
        />
      )}
      {point && (
        <PinMap
          key={pin.mapKey}
          point={point}
          initialRadiusMeters={pin.radiusMeters}
          onMove={pin.setPin}
        />
      )}
      {needsConfirmation && (
        <Banner
          tone="warning"
          message="This pin is approximate. Tap the right spot, or confirm it."
          action={{ label: 'Confirm pin', onPress: () => pin.setPin(point) }}
        />
      )}
      {!point && (
        <Button
          label="Place the pin by hand"
          variant="secondary"
          icon={MapPin}
          onPress={() => {
            closeSuggestions();
            pin.startManualPlacement(center);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
