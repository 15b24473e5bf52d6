/** The date-fns pattern of a picker's value, by mode. */
export const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' } as const;
