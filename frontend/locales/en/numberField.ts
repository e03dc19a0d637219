export const numberField = {
  invalid: 'Enter a number.',
  ambiguous: 'This can be read in two ways. Write {{whole}} or {{decimal}}.',
  notInteger: 'Enter a whole number.',
  outOfRange: 'Enter a number from {{min}} to {{max}}.',
};
