/** An input that the render command rejects; its message has one `line N: message` per problem. */

export class InputError extends Error {
  constructor(problems: { line: number; message: string }[]) {
    super(problems.map(({ line, message }) => `line ${line}: ${message}`).join("\n"));
  }
}
