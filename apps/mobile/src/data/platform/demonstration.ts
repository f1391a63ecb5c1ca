/** A phone learns that a catalogue is invented only from the catalogue. */
export const SERVED_AS_DEMONSTRATION: boolean = false;
