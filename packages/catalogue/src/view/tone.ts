/** What a colour means. `missing` is neither safe nor dangerous. */
export type Tone = 'danger' | 'caution' | 'clear' | 'missing';
