/** A uuid that is easy to read in a failed test, and sorts by its number. */
export const numberedId = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
