export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** Stored words as the options of a chip group or segmented control. */
export const optionsOf = (values) => values.map((value) => ({value, label: capitalised(value)}));
