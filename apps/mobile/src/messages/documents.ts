import { counted } from '@vdr/catalogue';

import type { FailureReason } from '@/data/failure';

import { downloadMessages } from './catalogue';

const causes: Record<FailureReason, string> = {
  ...downloadMessages.causes,
  offline: 'Conéctate para abrirlo y guárdalo para la próxima vez.',
  refused: 'La agencia no ha entregado el documento. Puedes buscarlo en el registro oficial.',
  tooLarge: 'El documento ocupa más de 50 MB.',
  damaged: 'La agencia ha respondido con un archivo que no es un PDF completo.',
};

export const documentMessages = {
  causes,
  unavailableOffline: 'Documento no disponible sin conexión',
  failed: 'No se ha podido abrir el documento',
  page: (page: number) => `Página ${page}`,
  pageOf: (page: number, pages: number) => `Página ${page} de ${pages}`,
  previous: 'Página anterior',
  next: 'Página siguiente',
  addBookmark: 'Guardar marcador',
  removeBookmark: 'Quitar marcador',
  bookmarks: 'Marcadores',
  search: 'Buscar en el documento',
  hits: (count: number) => counted(count, 'coincidencia', 'coincidencias'),
  backToHits: 'Ver coincidencias',
  noText: 'No se puede buscar en este documento: no disponemos de su texto.',
  save: 'Guardar sin conexión',
  noSpace: 'No se puede guardar: quedan menos de 50 MB libres en el dispositivo.',
  outdated: 'La agencia ha actualizado este documento desde que lo guardaste.',
  refresh: 'Actualizar documento',
  refreshFailed: 'No se ha podido actualizar. Conservas la copia anterior.',
  deleted: 'Documento eliminado.',
  emptyTitle: 'No hay documentos guardados',
  emptyReason: 'Abre una ficha técnica o un prospecto y activa «Guardar sin conexión».',
};
