import type { Point } from '@quadlet/core/geo';
import { completeAddressText, splitDisplayName } from '@quadlet/core/places/address-text';
import { getResultPoint, type GeocodeResult } from '@quadlet/core/places/geocode';
import { useState } from 'react';

export interface AddressValue {
  addressText: string;
  /** Null until a house number matches, or the student sets or confirms the pin. */
  point: Point | null;
}

/** Where the field put the pin, as opposed to where the student put it. */
interface PinProposal {
  point: Point;
  radiusMeters: number;
}

const radiusMetersByPrecision = { address: 150, street: 400, place: 1500 };
const unitedStates: PinProposal = { point: { lat: 39.5, lon: -98.35 }, radiusMeters: 1_500_000 };

export function useAddressPin(value: AddressValue, onChange: (value: AddressValue) => void) {
  const [proposal, setProposal] = useState<PinProposal | null>(null);
  /** The result that set the pin. Null for a stored pin too, which may have been dragged. */
  const [appliedResult, setAppliedResult] = useState<GeocodeResult | null>(null);
  /** A chosen result that the pin has not moved to, because the student set the pin. */
  const [unappliedResult, setUnappliedResult] = useState<GeocodeResult | null>(null);

  /** A pin that a match set needs confirming once the text names another address. */
  function setAddressText(addressText: string) {
    const isPinStale =
      appliedResult && !addressText.includes(splitDisplayName(appliedResult.display_name).name);
    setUnappliedResult(null);
    onChange({ addressText, point: isPinStale ? null : value.point });
  }

  function movePinToResult(result: GeocodeResult, addressText = value.addressText) {
    const point = getResultPoint(result);
    setProposal({ point, radiusMeters: radiusMetersByPrecision[result.precision] });
    setAppliedResult(result);
    setUnappliedResult(null);
    onChange({ addressText, point: result.precision === 'address' ? point : null });
  }

  function selectResult(result: GeocodeResult) {
    const addressText = completeAddressText(value.addressText, result);
    if (value.point && !appliedResult) {
      setUnappliedResult(result);
      onChange({ addressText, point: value.point });
    } else {
      movePinToResult(result, addressText);
    }
  }

  function setPin(point: Point) {
    setAppliedResult(null);
    setUnappliedResult(null);
    onChange({ addressText: value.addressText, point });
  }

  function startManualPlacement(center: Point | undefined) {
    const radiusMeters = radiusMetersByPrecision.place;
    setProposal(
      center ? { point: { lat: center.lat, lon: center.lon }, radiusMeters } : unitedStates,
    );
  }

  return {
    point: value.point ?? proposal?.point,
    radiusMeters: proposal?.radiusMeters ?? radiusMetersByPrecision.address,
    /** Changes with the proposal, so that the map remounts around it. */
    mapKey: JSON.stringify(proposal),
    unappliedResult,
    setAddressText,
    selectResult,
    movePinToResult,
    setPin,
    startManualPlacement,
  };
}
