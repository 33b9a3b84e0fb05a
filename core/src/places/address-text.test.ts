import { completeAddressText, splitUnits } from './address-text';
import type { GeocodeResult } from './geocode';
import { splitHouseNumber } from './house-number';

function createResult(precision: GeocodeResult['precision'], name: string): GeocodeResult {
  return { id: 1, lat: '43', lon: '-89', display_name: `${name}, United States`, precision };
}

describe('splitUnits', () => {
  it.each(['Apt 3B', 'apt. #3', '#12', '# 12', 'Unit C', 'Ste.200', '2nd floor'])(
    'finds "%s"',
    (unit) => {
      expect(splitUnits(`12 Main St ${unit}, Tempe`).units).toEqual([unit]);
    },
  );

  it.each(['Ste Genevieve, MO', '12 Stevens Way', '12 Unity Lane'])('leaves "%s" whole', (text) => {
    expect(splitUnits(text)).toEqual({ units: [], remainder: text });
  });
});

describe('splitHouseNumber', () => {
  it.each([
    ['12', 12],
    ['12B', 12],
    ['12 1/2', 12],
    ['113-115', 113],
    ['35-12', 3512],
    ['W180 N8085', 8085],
  ])('reads "%s" as %d', (label, value) => {
    expect(splitHouseNumber(`${label} Main St`)).toEqual({
      houseNumber: { label, value },
      remainder: 'Main St',
    });
  });

  it('does not read an ordinal as a house number', () => {
    expect(splitHouseNumber('5th Ave')).toEqual({ remainder: '5th Ave' });
  });
});

describe('completeAddressText', () => {
  it('keeps the typed unit', () => {
    const result = createResult('address', '12 Main Street, Madison, WI 53703');

    expect(completeAddressText('12 main Apt 3B', result)).toBe(
      '12 Main Street Apt 3B, Madison, WI 53703',
    );
  });

  it('keeps the typed house number when only the street matches', () => {
    const result = createResult('street', 'Main Street, Madison, WI');

    expect(completeAddressText('12 mai', result)).toBe('12 Main Street, Madison, WI');
  });

  it('keeps the whole typed address when only the town matches', () => {
    const result = createResult('place', 'Madison, WI');

    expect(completeAddressText('12 New Rd, madison', result)).toBe('12 New Rd, madison');
  });

  it('completes a ZIP code', () => {
    expect(completeAddressText('53703', createResult('place', '53703, Madison, WI'))).toBe(
      '53703, Madison, WI',
    );
  });
});
