import { countText } from '@vdr/catalogue';

export const myDataMessages = {
  segments: { favoritos: 'Favoritos', notas: 'Notas', historial: 'Historial', documentos: 'Documentos guardados' },
};

export const noteMessages = {
  title: 'Notas',
  field: 'Nota',
  placeholder: 'Solo se guarda en este dispositivo',
  edit: 'Editar nota',
  save: 'Guardar nota',
  delete: 'Eliminar nota',
  saved: 'Nota guardada.',
  draft: 'Borrador sin guardar',
  deleted: 'Nota eliminada.',
  discarded: 'Texto descartado.',
  empty: 'Escribe algo: las notas vacías no se guardan.',
  tooLong: (limit: number) => `Una nota admite hasta ${countText(limit)} caracteres. Acórtala para guardarla.`,
  length: (length: number, limit: number) => `${countText(length)} de ${countText(limit)}`,
  emptyTitle: 'Aún no tienes notas',
  emptyReason: 'Escríbelas desde la ficha de cada medicamento.',
};

export const historyMessages = {
  clear: 'Borrar todo',
  cleared: 'Historial borrado.',
  deleted: 'Entrada eliminada.',
  search: (query: string) => `«${query}»`,
  emptyTitle: 'El historial está vacío',
  emptyReason: 'Aquí aparecerán tus búsquedas y las fichas que abras.',
};
