import { numberKey } from '@gyd/domain/flights/number';
import { readSign } from '../values';
import { childElements, type Element, elementsIn, parsePage, textOf } from './html';
import { LABELS, SIGN_TEXT } from './site';

export type Signs = Record<keyof typeof LABELS, string | null>;

const LONGEST_LABEL = 80;

/** The texts that the markup ties to a label: its `dd`, or the cells under it when it heads a column. */
function textsTiedTo(label: Element): string[] {
  const parent = label.parentNode as Element;
  const siblings = childElements(parent);
  const position = siblings.indexOf(label);
  if (label.tagName === 'dt') return siblings.slice(position + 1, position + 2).map(textOf);
  if (label.tagName !== 'th' || siblings.some(({ tagName }) => tagName !== 'th')) return [];
  const table = (parent.parentNode as Element).parentNode as Element;
  const rows = elementsIn(table)
    .filter((element) => element.tagName === 'tr' && element !== parent)
    .map(childElements);
  return rows.filter((cells) => cells.length === siblings.length).map((cells) => textOf(cells[position] as Element));
}

/** A value counts when an element holds just it and its label, or the markup ties the two. Mere nearness is a guess. */
function valueFor(label: RegExp, elements: [Element, string][]): string | null {
  const values = elements.flatMap(([element, text]) => {
    if (!label.test(text)) return [];
    const after = text.replace(label, '').replace(/^[\s:№#]+/, '');
    return after ? [after] : textsTiedTo(element);
  });
  const signs = new Set(
    values
      .filter((value) => value.length <= LONGEST_LABEL && SIGN_TEXT.test(value))
      .map((value) => readSign(value, 'sign')),
  );
  // Several values belong to several flights, and nothing says which is ours.
  return signs.size === 1 ? ([...signs][0] ?? null) : null;
}

/** The gate and desk that a flight's own page labels. Throws if the page is not about that flight. */
export function readFlightPage(html: string, number: string): Signs {
  const page = parsePage(html);
  const [airline, digits = ''] = numberKey(number).split(' ');
  const mention = new RegExp(`${airline}[ -]?0*${digits}(?!\\d)`);
  if (!mention.test(textOf(page))) throw new Error(`the page of ${number} does not mention that flight`);
  const elements = elementsIn(page)
    .map((element): [Element, string] => [element, textOf(element)])
    .filter(([, text]) => text.length <= LONGEST_LABEL);
  return { gate: valueFor(LABELS.gate, elements), checkInDesk: valueFor(LABELS.checkInDesk, elements) };
}
