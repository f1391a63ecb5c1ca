/** A number with its unit, captured, such as `120 días` or `0,5 mg/ml`. */
export const FIGURE = /(\d[\d.,]* (?:días?|horas?|coincidencias?|[mµk]?g|ml|UI)(?:\/(?:ml|k?g|h))?)(?![a-záéíóúñ])/gi;
