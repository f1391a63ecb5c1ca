import { countText, dateText, recordWords } from '@vdr/catalogue';

export const recordMessages = {
  title: 'Ficha',
  jumpLinks: 'Apartados de la ficha',
  officialRecord: 'Ver registro oficial',
  calculateDose: 'Calcular dosis',
  missingDocument: (name: string) => `${name}: ${recordWords.missing}`,
  openAtPage: (page: number | null) => (page === null ? 'Abrir la ficha técnica' : `Abrir la página ${page}`),
  narrowedTo: 'Ver datos de',
  sameSubstances: 'Con los mismos principios activos',
  showMore: (count: number) => `Ver ${countText(count)} más`,
  notListedTitle: 'Este medicamento no figura en el catálogo',
  notListedReason: 'Puede que la agencia lo haya retirado de su lista. Tus notas siguen en Mis datos.',
  lastKnown: (date: string) => `Esta es su última ficha conocida, del ${dateText(date)}. Está desactualizada.`,
};

export const compareMessages = {
  title: 'Comparar',
  open: 'Abrir la comparación',
  added: (count: number): string => (count < 2 ? 'Añadido a la comparación. Elige otro.' : 'Añadido a la comparación.'),
  view: 'Ver comparación',
  choose: 'Elegir medicamento',
  replace: 'Cambiar',
  emptyTitle: 'Elige dos medicamentos',
  emptyReason: 'Toca un hueco, o mantén pulsado un medicamento en cualquier lista.',
  differs: 'Difiere',
  column: (position: number) => `Medicamento ${position}`,
  notListed: 'No figura esta especie',
};
