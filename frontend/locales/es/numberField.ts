export const numberField = {
  invalid: 'Escribe un número.',
  ambiguous: 'Esto se puede leer de dos formas. Escribe {{whole}} o {{decimal}}.',
  notInteger: 'Escribe un número entero.',
  outOfRange: 'Escribe un número entre {{min}} y {{max}}.',
};
