export const commonMessages = {
  back: 'Volver',
  close: 'Cerrar',
  dismiss: 'Ocultar el aviso',
  cancel: 'Cancelar',
  retry: 'Reintentar',
  undo: 'Deshacer',
  delete: 'Eliminar',
  deleteItem: (name: string) => `Eliminar: ${name}`,
  loading: 'Cargando',
  settings: 'Ajustes',
  search: 'Buscar',
  clearField: 'Borrar el texto',
  saveFailed: 'No se ha podido guardar. Libera espacio en el dispositivo y vuelve a intentarlo.',
  linkFailed: 'No se ha podido abrir el enlace. Comprueba tu conexión.',
  withCount: (label: string, count: string) => `${label}, ${count}`,
};

export const tabNames = {
  label: 'Secciones',
  search: 'Buscar',
  indications: 'Indicaciones',
  atcvet: 'ATCvet',
  calculators: 'Calculadoras',
  myData: 'Mis datos',
};

export const problemMessages = {
  crashTitle: 'Algo ha fallado',
  crashReason: 'No se ha podido mostrar esta pantalla. Tus favoritos, notas y documentos siguen guardados.',
  storageTitle: 'No se han podido abrir tus datos',
  storageReason: 'No se ha borrado nada. Vuelve a intentarlo o reinicia el dispositivo.',
  unreadable: (count: number) =>
    count === 1
      ? 'Hay 1 dato guardado que no se ha podido leer. Se conserva intacto: prueba a actualizar la aplicación.'
      : `Hay ${count} datos guardados que no se han podido leer. Se conservan intactos: prueba a actualizar la aplicación.`,
  readTitle: 'No se ha podido leer el catálogo',
  readReason: 'Una parte está dañada. Se descargará de nuevo en cuanto haya conexión.',
  otherTabTitle: 'La aplicación está abierta en otra pestaña',
  otherTabReason: 'Para proteger tus datos, solo funciona en una a la vez.',
  useHere: 'Usarla aquí',
  notFoundTitle: 'Esta página no existe',
  notFoundReason: 'El enlace no lleva a ninguna pantalla de la aplicación.',
  goToSearch: 'Ir a Buscar',
};

/** `1,5 MB`, `320 kB`. */
export const sizeText = (bytes: number): string =>
  bytes < 999_500 ? `${Math.ceil(bytes / 1000)} kB` : `${(bytes / 1e6).toFixed(1).replace('.', ',')} MB`;
