import { parseScrollback } from '../scrollbackInput';

test.each(['5000', ' 5000 ', '5,000', '5.000', '5 000'])('reads %p as 5000', (text) => {
  expect(parseScrollback(text)).toBe(5000);
});

test.each(['', '99', '50001', '500.5', '-5000', '5e3', 'many'])('refuses %p', (text) => {
  expect(parseScrollback(text)).toBeNull();
});
