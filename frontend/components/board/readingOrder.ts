/** A phone's screen reader goes by where rows are drawn, so there is nothing to put in order. */
export const restoreReadingOrder = (): void => {};
