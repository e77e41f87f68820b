import { areNamesSimilar } from './duplicateProvider';

it.each([
  ['Kings Cut Barbers', 'King’s Cut Barbing Salon'],
  ['Kings Cut Barbers', 'Kingscut barbers'],
  ['Ọláyínká Studio', 'OLAYINKA STUDIOS'],
  ['Oke & Sons Ltd', 'Oke and Sons Ventures'],
  ['Couture Bisi', 'Bisi Couture'],
])('treats %j and %j as similar', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(true);
});

it.each([
  ['Emeka Barbing Salon', 'Tunde Barbing Salon'],
  ['Mama Nkechi Kitchen', 'Mama Bisi Kitchen'],
  ['Emeka Auto Works', 'Emeka Phone Clinic'],
  ['???', 'Bisi Couture'],
])('treats %j and %j as different', (firstName, secondName) => {
  expect(areNamesSimilar(firstName, secondName)).toBe(false);
});
