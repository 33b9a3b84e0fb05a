import { containsStreetAddress } from './street-address';

test.each([
  ['Room at 12 Sample St.', '12 Sample Street, Springfield'],
  ['Come by 418 main any time', '418 W. Main Street'],
  ['It is 418 West Main St', 'Apt 4, 418 Main Street'],
  ['Top floor of 350 5th Avenue', '#12 350 5th Ave'],
  ['Studio at 2 Park Ave', '2 Park Avenue, New York'],
  ['12 North St, upstairs', '12 North Street'],
])('"%s" contains the address %s', (text, addressText) => {
  expect(containsStreetAddress(text, addressText)).toBe(true);
});

test.each([
  ['A quiet block of Sample Street', '12 Sample Street'],
  ['12 minutes from Sample Street', '12 Sample Street'],
  ['Next to 112 Sample Street', '12 Sample Street'],
  ['2 park benches outside', '2 Park Avenue'],
  ['Close to everything in 53703', 'Madison, WI 53703'],
  ['2 bedrooms', ''],
])('"%s" does not contain the address "%s"', (text, addressText) => {
  expect(containsStreetAddress(text, addressText)).toBe(false);
});
