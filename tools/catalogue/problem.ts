export interface Problem {
  /** `recipe <id>`, `ingredient <id>`, `photo <file name>` or `catalogue`. */
  subject: string;
  field: string;
  message: string;
}

export type FieldProblem = Omit<Problem, 'subject'>;

export function attachSubject(subject: string, problems: readonly FieldProblem[]): Problem[] {
  return problems.map(problem => ({ subject, ...problem }));
}

export function formatProblem({ subject, field, message }: Problem): string {
  return `${subject}: ${field}: ${message}`;
}

/** Reports each item whose `getValue` result equals that of an earlier item. */
export function checkUniqueness<Item extends { id: string }>(
  kind: 'recipe' | 'ingredient',
  items: readonly Item[],
  field: string,
  getValue: (item: Item) => string | undefined,
): Problem[] {
  const values = items.map(getValue);
  return items.flatMap((item, index) => {
    const firstIndex = values.indexOf(values[index]);
    if (values[index] === undefined || firstIndex === index) return [];
    return [
      {
        subject: `${kind} ${item.id}`,
        field,
        message: `duplicates that of ${items[firstIndex].id}`,
      },
    ];
  });
}
