type Section = [heading: string, text: string];

const page = (title: string, sections: Section[]) => `<!doctype html>
<html lang="es">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
:root { color-scheme: light dark; font: 1.0625rem/1.55 system-ui, sans-serif }
main { max-width: 38rem; margin: 0 auto; padding: 0.5rem 0.75rem 2rem }
h2 { margin: 1.75rem 0 0; font-size: 1.15rem }
p { margin: 0.4rem 0 }
</style>
<main>
<h1>${title}</h1>
${sections.map(([heading, text]) => `<h2>${heading}</h2>\n<p>${text}</p>`).join('\n')}
</main>
</html>
`;

/** The pages that the app's paywall links to, by file name. */
export const LEGAL_PAGES: Record<string, string> = {
  'terminos.html': page('Términos de uso', [
    [
      'Una referencia profesional',
      'Esta aplicación es una referencia para profesionales y estudiantes de veterinaria. No sustituye al criterio clínico. Comprueba siempre los datos y los cálculos con la ficha técnica oficial, sobre todo las dosis y los tiempos de espera. Que un dato no conste no significa que sea cero.',
    ],
    [
      'Independencia y origen de los datos',
      'La aplicación es independiente y no está afiliada a la Agencia Española de Medicamentos y Productos Sanitarios (AEMPS). Fuente de la información: Agencia Española de Medicamentos y Productos Sanitarios www.aemps.gob.es. Cada ficha indica la fecha de sus datos, que pueden haber cambiado desde entonces.',
    ],
    [
      'Suscripción',
      'El catálogo y las calculadoras requieren una suscripción mensual o anual, que se contrata y se cobra en la tienda de aplicaciones de tu dispositivo. Si es tu primera suscripción, tienes 7 días de prueba gratuita con acceso completo. La suscripción se renueva automáticamente hasta que la canceles en la tienda.',
    ],
    [
      'Sin conexión',
      'Puedes usar la aplicación sin conexión hasta 7 días después de la última comprobación de tu suscripción. Después tendrás que conectarte para verificarla.',
    ],
    ['Si tu suscripción termina', 'No se borra nada: tus favoritos, tus notas y tu historial siguen en Mis datos.'],
  ]),
  'privacidad.html': page('Privacidad', [
    ['Sin cuentas', 'No tienes que registrarte. La aplicación no tiene publicidad ni herramientas de analítica.'],
    [
      'Tus datos se quedan en tu dispositivo',
      'Tus favoritos, notas, historial, marcadores, documentos guardados y valores de las calculadoras se guardan solo en tu dispositivo y nunca se envían. Los avisos de cambios también se generan en él. Si desinstalas la aplicación, estos datos se borran y no se pueden recuperar.',
    ],
    [
      'Cuándo se conecta la aplicación',
      'Solo para descargar el catálogo, para obtener de la AEMPS las fichas técnicas y los prospectos que abras o guardes, y para gestionar tu suscripción con la tienda de aplicaciones. «Ver registro oficial» abre la web de la AEMPS. Como en cualquier conexión, esos servidores ven tu dirección IP y el archivo que pides.',
    ],
    [
      'Pagos',
      'Los gestiona la tienda de aplicaciones, con su propia política de privacidad. La aplicación no recibe tus datos de pago.',
    ],
  ]),
};
