import type { FailureReason } from '@/data/failure';

import { sizeText } from './common';

export const noticeMessages = {
  tagline: 'Los medicamentos veterinarios autorizados en España, también sin cobertura.',
  professionalTitle: 'Referencia profesional',
  professional:
    'Esta aplicación es una referencia para profesionales. No sustituye el criterio clínico. Consulta siempre la ficha técnica oficial antes de prescribir o administrar un medicamento.',
  independenceTitle: 'Aplicación independiente',
  independence:
    'Esta aplicación es independiente y no está afiliada a la Agencia Española de Medicamentos y Productos Sanitarios (AEMPS), de cuyos datos públicos procede el catálogo.',
  accept: 'Acepto',
};

const causes: Record<FailureReason, string> = {
  offline: 'No hay conexión.',
  timeout: 'El servidor lleva 30 segundos sin responder.',
  refused: 'El servidor ha rechazado la descarga.',
  tooLarge: 'El archivo recibido es más grande de lo esperado.',
  damaged: 'El archivo está dañado.',
  newerFormat: 'El catálogo nuevo necesita una versión más reciente de la aplicación.',
  noSpace: 'No hay espacio suficiente en el dispositivo.',
  storage: 'No se ha podido escribir en el dispositivo.',
};

export const downloadMessages = {
  causes,
  title: 'Descargando el catálogo',
  reason: 'Solo hace falta una vez. Después podrás consultarlo sin conexión.',
  connecting: 'Conectando…',
  fictitiousShort: 'Datos ficticios',
  progress: (received: number, total: number, percent: number) =>
    `${sizeText(received)} de ${sizeText(total)} · ${percent} %`,
  needsConnection: 'Se necesita conexión para la primera descarga',
  failed: 'No se ha podido descargar el catálogo',
  updateFailed: (reason: FailureReason) =>
    `No se ha podido actualizar el catálogo. ${causes[reason]} Sigues con el anterior.`,
};
