import { excerpt } from './typedText';

/** Says why a typed symbol was refused, given the engine's SymbolProblem. */
export function refusalText(t, text, { reason, parts }) {
  const [first, second] = parts.map(excerpt);
  return t(`refusal.${reason}`, { text: excerpt(text), first, second });
}
