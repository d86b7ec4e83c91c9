import { type DefaultTreeAdapterTypes, defaultTreeAdapter, parse } from 'parse5';

export type Element = DefaultTreeAdapterTypes.Element;

const UNSEEN = new Set(['script', 'style', 'template', 'noscript', 'svg']);
const DEEPEST = 256;

/** The parser's time grows with the square of the nesting, so a page nested beyond reason is refused as it is read. */
export function parsePage(html: string): DefaultTreeAdapterTypes.Document {
  let depth = 0;
  const onItemPush = () => {
    if (++depth > DEEPEST) throw new Error(`the page is nested more than ${DEEPEST} deep`);
  };
  return parse(html, { treeAdapter: { ...defaultTreeAdapter, onItemPush, onItemPop: () => void depth-- } });
}

export const childElements = (parent: DefaultTreeAdapterTypes.ParentNode): Element[] =>
  parent.childNodes.filter((node): node is Element => 'tagName' in node && !UNSEEN.has(node.tagName));

export function elementsIn(parent: DefaultTreeAdapterTypes.ParentNode, found: Element[] = []): Element[] {
  for (const child of childElements(parent)) {
    found.push(child);
    elementsIn(child, found);
  }
  return found;
}

function piecesOf(parent: DefaultTreeAdapterTypes.ParentNode, pieces: string[] = []): string[] {
  for (const node of parent.childNodes) {
    if ('value' in node) pieces.push(node.value);
    else if ('tagName' in node && !UNSEEN.has(node.tagName)) piecesOf(node, pieces);
  }
  return pieces;
}

/** The visible text, with a space wherever one element meets another. */
export const textOf = (parent: DefaultTreeAdapterTypes.ParentNode): string =>
  piecesOf(parent).join(' ').replace(/\s+/g, ' ').trim();

export const attribute = (element: Element, name: string): string =>
  element.attrs.find((attr) => attr.name === name)?.value ?? '';
