const MAX_REMEMBERED = 2000;

/** Keeps recent answers: a sheet repeats a few dozen units and figures thousands of times. */
export function remembered<Answer>(read: (text: string) => Answer): (text: string) => Answer {
  const answers = new Map<string, Answer>();
  return (text) => {
    const known = answers.get(text);
    if (known !== undefined) return known;
    if (answers.size >= MAX_REMEMBERED) answers.clear();
    const answer = read(text);
    answers.set(text, answer);
    return answer;
  };
}
