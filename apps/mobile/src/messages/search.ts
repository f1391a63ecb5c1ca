import {
  counted,
  countText,
  MAX_QUERY_LENGTH,
  withdrawalWords,
  recordWords,
  type QueryRefusal,
  type SearchMode,
} from '@vdr/catalogue';

export const medicinesText = (count: number): string => counted(count, 'medicamento', 'medicamentos');

export const searchMessages = {
  field: 'Buscar medicamento',
  modesLabel: 'Buscar por',
  modes: {
    all: 'Todo',
    name: 'Nombre',
    substance: 'Principio activo',
    code: 'Código nacional',
    registration: 'Nº registro',
  } satisfies Record<SearchMode, string>,
  placeholders: {
    all: 'Nombre, principio activo o código',
    name: 'Nombre del medicamento',
    substance: 'Principio activo',
    code: 'Los 6 o 7 dígitos del envase',
    registration: 'Número de registro completo',
  } satisfies Record<SearchMode, string>,
  results: 'Resultados',
  catalogue: 'Catálogo',
  noResults: 'Sin resultados',
  noResultsReason: 'Revisa lo que has escrito o prueba con menos palabras.',
  noResultsInMode: (mode: string) => `Estás buscando solo por «${mode}».`,
  searchEverything: 'Buscar en todo',
  tryWithoutFilters: 'Prueba a quitar los filtros.',
  refusals: {
    tooLong: `La búsqueda no puede tener más de ${MAX_QUERY_LENGTH} caracteres.`,
    notANationalCode: 'Un código nacional tiene 6 dígitos, o 7 con el de control.',
  } satisfies Record<QueryRefusal, string>,
  didYouMean: '¿Quisiste decir…?',
  hidden: (count: number) => `Los filtros ocultan ${medicinesText(count)}.`,
  showHidden: (count: number): string => (count === 1 ? 'Mostrarlo' : 'Mostrarlos'),
  revealed: (count: number) => `La lista incluye ${medicinesText(count)} fuera de los filtros.`,
  hideAgain: 'Ocultar',
  outsideFilters: 'Fuera de los filtros',
  longPressHint: 'Mantén pulsado para añadirlo a la comparación',
};

export const speciesMessages = {
  label: 'Especie',
  all: 'Todas',
  showCategories: 'Categorías',
  showCategoriesLabel: 'Elegir por categorías exactas',
  showGroups: 'Grupos',
  showGroupsLabel: 'Elegir por grupos oficiales',
};

export const filterMessages = {
  title: 'Filtros avanzados',
  clear: 'Quitar filtros',
  remove: (filter: string) => `Quitar el filtro ${filter}`,
  show: (count: number) => `Ver ${medicinesText(count)}`,
  atcvet: 'Código ATCvet',
  atcvetPlaceholder: 'Por ejemplo, QJ01',
  atcvetChip: (prefix: string) => `ATCvet ${prefix}`,
  prescription: 'Receta',
  form: 'Forma farmacéutica',
  route: 'Vía de administración',
  narrowList: 'Escribe para acotar',
  moreOptions: (count: number) => `Mostrar ${countText(count)} más`,
  marketed: 'Comercialización',
  withdrawal: 'Tiempo de espera',
  withdrawalStates: {
    stated: 'Con tiempo de espera',
    notApplicable: withdrawalWords.notApplicable,
    missing: recordWords.missing,
  },
  withdrawalChips: {
    stated: 'Con tiempo de espera',
    notApplicable: 'Espera: no procede',
    missing: 'Espera: no consta',
  },
};

export const indicationMessages = {
  field: 'Buscar indicación',
  placeholder: 'Enfermedad, parásito o síntoma',
  promptTitle: 'Busca por indicación',
  promptReason: 'Escribe una enfermedad, como «mastitis», y elige la especie.',
};

export const atcvetMessages = {
  showAll: (count: number, code: string) => `Ver ${medicinesText(count)} de ${code}`,
  noMedicines: 'Ningún medicamento del catálogo tiene este código.',
};
