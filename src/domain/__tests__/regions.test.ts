import { findRegionForCountry } from '../regions';

test.each(['US', 'CA', 'MX', 'JM', 'CO'])('maps %s to North America', (countryCode) => {
  expect(findRegionForCountry(countryCode)).toBe('north-america');
});

test.each(['GB', 'DE', 'JP', 'IN', 'EG'])('maps %s to Europe', (countryCode) => {
  expect(findRegionForCountry(countryCode)).toBe('europe');
});

test.each(['AU', 'NZ', 'ZA', 'BR', 'AR', 'ID'])('maps %s to Australia and New Zealand', (countryCode) => {
  expect(findRegionForCountry(countryCode)).toBe('australia-nz');
});

test('ignores the case of the country code', () => {
  expect(findRegionForCountry('nz')).toBe('australia-nz');
});

test('defaults to North America without a country', () => {
  expect(findRegionForCountry(null)).toBe('north-america');
});
