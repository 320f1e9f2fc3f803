/** Dates are ISO strings and amounts are cents. Null is a field that is empty or not asked. */
export type LetterScalar = boolean | number | string | null;
export type LetterItem = Record<string, LetterScalar>;
export type LetterValue = LetterScalar | string[] | LetterItem[];
export type LetterValues = Record<string, LetterValue>;

/** Maps the name of a field or fact to the values that satisfy the condition. */
export type Condition = Record<string, readonly unknown[]>;

type Scope = Record<string, unknown>;

export function isSatisfied(condition: Condition, scope: Scope): boolean {
  return Object.entries(condition).every(([name, accepted]) => accepted.includes(scope[name]));
}

/** Like `isSatisfied`, and counts a question that is still unanswered as a match. */
export function canBeSatisfied(condition: Condition, scope: Scope): boolean {
  return Object.entries(condition).every(
    ([name, accepted]) => scope[name] === undefined || accepted.includes(scope[name]),
  );
}

/** Returns whether a value that is present fails `condition`. */
export function isRuledOut(condition: Condition, scope: Scope): boolean {
  return Object.entries(condition).some(
    ([name, accepted]) => scope[name] != null && !accepted.includes(scope[name]),
  );
}

export function getItems(value: LetterValue | undefined): LetterItem[] {
  return Array.isArray(value) ? value.filter((item) => typeof item === 'object') : [];
}
