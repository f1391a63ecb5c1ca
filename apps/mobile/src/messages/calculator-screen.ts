export const calculatorScreenMessages = {
  result: 'Resultado',
  incomplete: 'Rellena los datos para ver el resultado.',
  formula: 'Fórmula',
  example: 'Ejemplo',
  reset: 'Restablecer',
  optional: 'opcional',
  flipSign: 'Cambiar el signo',
  verify: 'Verifique con la ficha técnica',
  prefilled: 'La concentración es la que indica su nombre.',
};
