export interface Choice {
  value: string;
  label: string;
  description?: string;
  /** Other names that people search for. */
  aliases?: string[];
}

function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’]/g, '')
    .replace(/&/g, 'and')
    .replace(/\bsaint\b/g, 'st')
    .replace(/[\s(),-]+/g, ' ')
    .trim();
}

/** Lists exact matches first, then names that start with `query`, then those that contain it. */
export function searchChoices(choices: Choice[], query: string): Choice[] {
  const term = foldText(query);
  if (!term) {
    return choices;
  }
  const entries = choices.map(choice => ({
    choice,
    names: [choice.label, choice.value, ...(choice.aliases ?? [])].map(foldText),
  }));
  const matches = [
    ...entries.filter(({ names }) => names.includes(term)),
    ...entries.filter(({ names }) => names.some(name => name.startsWith(term))),
    ...entries.filter(({ names }) => names.some(name => name.includes(term))),
  ];
  return [...new Set(matches)].map(({ choice }) => choice);
}
