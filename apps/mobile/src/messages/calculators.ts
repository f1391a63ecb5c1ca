export const calculatorGroups = {
  dosing: 'Dosis y diluciones',
  fluids: 'Fluidos e infusiones',
  nutrition: 'Nutrición',
  conversions: 'Conversión de unidades',
};

export const calculatorTitles = {
  doseByWeight: {
    name: 'Dosis por peso',
    formula: 'Dosis total (mg) = peso (kg) × dosis (mg/kg)\nVolumen (ml) = dosis total ÷ concentración (mg/ml)',
  },
  doseToVolume: { name: 'Dosis a volumen', formula: 'Volumen (ml) = dosis total (mg) ÷ concentración (mg/ml)' },
  deficit: { name: 'Déficit por deshidratación', formula: 'Déficit (ml) = peso (kg) × deshidratación (%) × 10' },
  maintenance: {
    name: 'Fluidos de mantenimiento',
    formula: 'Volumen diario (ml) = peso (kg) × mantenimiento (ml/kg/día)\nRitmo (ml/h) = volumen diario ÷ 24',
  },
  fluidPlan: {
    name: 'Plan de fluidoterapia',
    formula:
      'Déficit (ml) = peso (kg) × deshidratación (%) × 10\nMantenimiento (ml) = peso (kg) × ml/kg/día\nTotal en 24 horas = déficit + mantenimiento + pérdidas\nRitmo (ml/h) = total ÷ 24',
  },
  infusion: {
    name: 'Infusión continua',
    formula: 'Ritmo (ml/h) = peso (kg) × dosis (µg/kg por minuto) × 60 ÷ (concentración (mg/ml) × 1000)',
  },
  bagInfusion: {
    name: 'Infusión continua en bolsa',
    formula:
      'Medicamento (ml/h) = peso (kg) × dosis (µg/kg por minuto) × 60 ÷ (concentración (mg/ml) × 1000)\nVolumen que añadir (ml) = medicamento (ml/h) × bolsa (ml) ÷ ritmo del fluido (ml/h)',
  },
  drip: { name: 'Ritmo de goteo', formula: 'Gotas por minuto = ritmo (ml/h) × factor de goteo (gotas/ml) ÷ 60' },
  dilution: { name: 'Dilución', formula: 'C1 × V1 = C2 × V2\nDiluyente = V2 − V1' },
  energy: {
    name: 'Necesidades energéticas',
    formula: 'Energía en reposo (kcal/día) = 70 × peso (kg)^0,75\nEnergía diaria = energía en reposo × factor',
  },
  ration: { name: 'Ración diaria', formula: 'Ración (g) = energía diaria (kcal) ÷ kcal por 100 g de alimento × 100' },
  urine: { name: 'Diuresis', formula: 'Diuresis (ml/kg/h) = orina (ml) ÷ peso (kg) ÷ tiempo (h)' },
  mass: { name: 'µg, mg, g', formula: '1 g = 1000 mg\n1 mg = 1000 µg' },
  bodyWeight: { name: 'kg, lb', formula: '1 lb = 0,45359237 kg' },
  temperature: { name: '°C, °F', formula: '°F = °C × 9 ÷ 5 + 32\n°C = (°F − 32) × 5 ÷ 9' },
  percent: { name: '%, mg/ml', formula: '1 % (peso/volumen) = 10 mg/ml' },
  internationalUnits: {
    name: 'UI por ml',
    formula: 'Volumen (ml) = UI ÷ concentración (UI/ml)\nUI = volumen (ml) × concentración (UI/ml)',
  },
  calories: { name: 'kcal, kJ', formula: '1 kcal = 4,184 kJ' },
};

export const calculatorLabels = {
  weight: 'Peso',
  dose: 'Dosis',
  totalDose: 'Dosis total',
  dosePerMinute: 'Dosis por minuto',
  concentration: 'Concentración',
  volume: 'Volumen',
  dehydration: 'Deshidratación',
  deficit: 'Déficit',
  maintenance: 'Mantenimiento',
  losses: 'Pérdidas continuadas',
  dailyVolume: 'Volumen diario',
  dayTotal: 'Total en 24 horas',
  rate: 'Ritmo',
  bag: 'Volumen de la bolsa',
  fluidRate: 'Ritmo del fluido',
  drawOff: 'Retira de la bolsa',
  add: 'Añade de medicamento',
  dropFactor: 'Factor de goteo',
  drip: 'Goteo',
  stockConcentration: 'Concentración inicial (C1)',
  finalConcentration: 'Concentración final (C2)',
  finalVolume: 'Volumen final (V2)',
  stockVolume: 'Solución inicial (V1)',
  diluent: 'Diluyente',
  factor: 'Factor',
  restingEnergy: 'Energía en reposo',
  dailyEnergy: 'Energía diaria',
  foodEnergy: 'Energía del alimento',
  ration: 'Ración diaria',
  urine: 'Orina recogida',
  time: 'Tiempo',
  urineOutput: 'Diuresis',
  value: 'Valor',
  unit: 'Unidad',
  equals: 'Equivale a',
};

export const calculatorUnits = {
  none: '',
  mcg: 'µg',
  mg: 'mg',
  g: 'g',
  kg: 'kg',
  lb: 'lb',
  ml: 'ml',
  hours: 'h',
  percent: '%',
  iu: 'UI',
  celsius: '°C',
  fahrenheit: '°F',
  kcal: 'kcal',
  kj: 'kJ',
  mgPerKg: 'mg/kg',
  mgPerMl: 'mg/ml',
  iuPerMl: 'UI/ml',
  mcgPerKgPerMinute: 'µg/kg/min',
  mlPerKgPerDay: 'ml/kg/día',
  mlPerKgPerHour: 'ml/kg/h',
  mlPerDay: 'ml/día',
  mlPerHour: 'ml/h',
  dropsPerMl: 'gotas/ml',
  dropsPerMinute: 'gotas/min',
  kcalPerDay: 'kcal/día',
  kcalPer100g: 'kcal/100 g',
};

export const calculatorErrors = {
  notANumber: 'Escribe solo un número, como 12 o 2,5.',
  ambiguous: (thousands: string, decimal: string) =>
    `El punto puede leerse de dos formas. Escribe ${thousands} o ${decimal}.`,
  notPositive: 'Escribe un número mayor que 0.',
  negative: 'Escribe 0 o un número mayor.',
  tooLarge: (limit: string) => `El número es demasiado grande: el máximo es ${limit}.`,
  tooSmall: (limit: string) => `El número es demasiado pequeño: el mínimo es ${limit}.`,
  weightRange: (least: string, most: string) => `El peso debe estar entre ${least} y ${most} kg.`,
  dehydrationRange: (most: string) => `La deshidratación debe estar entre 0 y ${most} %.`,
  belowAbsoluteZero: 'La temperatura no puede ser inferior al cero absoluto.',
  unknownChoice: 'Elige una de las opciones.',
  overflowsBag: 'El medicamento no cabe en la bolsa con este ritmo. Revisa el ritmo, la dosis y la concentración.',
  concentrates: 'Al diluir, la concentración final no puede superar la inicial.',
};

export const prefillReasons = {
  noSubstance: 'No consta la composición de este medicamento. Busca la concentración en la ficha técnica.',
  severalSubstances:
    'Este medicamento tiene varios principios activos. Escribe la concentración del que vayas a dosificar.',
  diluted: 'Este medicamento se diluye antes de usarlo. Busca la concentración final en la ficha técnica.',
  noStrength: 'El nombre no indica una concentración en masa por ml. Búscala en la ficha técnica.',
  unclearStrength: 'El nombre no indica una única concentración clara. Búscala en la ficha técnica.',
};
