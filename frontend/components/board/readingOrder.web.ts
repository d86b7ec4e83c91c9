let timer: ReturnType<typeof setTimeout> | undefined;

function sortCells() {
  const container = document.querySelector('[data-testid=board-cell]')?.parentElement?.parentElement;
  const cells = [...(container?.children ?? [])] as HTMLElement[];
  const sorted = [...cells].sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  if (!sorted[0] || sorted.every((cell, index) => cell === cells[index])) return;
  // Moving a node costs it its focus or its click, so the one in use stays and the others move around it.
  const fixed = sorted.find((cell) => cell.matches(':focus-within, :active')) ?? sorted[0];
  fixed.before(...sorted.slice(0, sorted.indexOf(fixed)));
  fixed.after(...sorted.slice(sorted.indexOf(fixed) + 1));
}

/** The list recycles its rows in any order, and a browser's Tab key and screen reader follow the document's. */
export function restoreReadingOrder(): void {
  clearTimeout(timer);
  timer = setTimeout(sortCells, 100);
}
