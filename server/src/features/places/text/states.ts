import { states } from 'states-us';

const nameByCode = new Map(states.map(({ abbreviation, name }) => [abbreviation, name]));
const codeByName = new Map(
  states.map(({ abbreviation, name }) => [name.toUpperCase(), abbreviation]),
);

export function getStateName(code: string): string {
  return nameByCode.get(code) ?? code;
}

/** Returns the postal code for "az" or "Arizona", and undefined for any other text. */
export function parseState(text: string): string | undefined {
  const upperCaseText = text.trim().toUpperCase();
  return nameByCode.has(upperCaseText) ? upperCaseText : codeByName.get(upperCaseText);
}
