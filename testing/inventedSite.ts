const page = (body: string) =>
  `<!doctype html><html><head><title>INVENTED test page, not the airport's</title></head><body>${body}</body></html>`;

/** A board page laid out as the airport's is said to be. Each flight is its link's cells, with "|" between. */
export const boardPage = (flights: string[], firstId = 1): string =>
  page(
    `<nav><a href="/ru/">Home</a></nav>${flights
      .map(
        (cells, index) =>
          `<a href="?flight=${firstId + index}">${cells
            .split('|')
            .map((cell) => `<div>${cell}</div>`)
            .join('')}</a>`,
      )
      .join('\n')}`,
  );

export const flightPage = (number: string, body: string): string => page(`<h1>${number}</h1>${body}`);
