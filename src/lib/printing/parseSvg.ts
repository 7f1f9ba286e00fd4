import { type JsxAST, parse, type XmlAST } from 'react-native-svg';

function decodeText(node: XmlAST): XmlAST {
  const children = node.children.map(child =>
    typeof child === 'string'
      ? child.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(Number(code)))
      : decodeText(child)
  );
  return { ...node, children };
}

/** Parses markup from the `html` tag, whose character references react-native-svg would show as is. */
export function parseSvg(markup: string): JsxAST | null {
  return parse(markup, decodeText);
}
