/** Applied in order; a match is replaced by its key in angle brackets. */
const PERSONAL_DATA_PATTERNS = {
  text: /".*"|“.*”/gs,
  url: /\b[a-z]{1,20}:\/\/\S+/gi,
  path: /\B\/\S+\/\S+/g,
  email: /[^\s@]{1,64}@\S+/g,
  id: /(?=[\w.-]*\d)[\w.-]{32,}/g,
  number: /\d(?:[ -]?\d){6,}/g,
};
const MAX_MESSAGE_LENGTH = 2000;
const STACK_FRAME_PATTERN = /^ {4}at .*$/gm;

function redactMessage(message: string): string {
  if (message.length > MAX_MESSAGE_LENGTH) {
    return `<message of ${message.length} characters>`;
  }
  let redactedMessage = message;
  for (const [kind, pattern] of Object.entries(PERSONAL_DATA_PATTERNS)) {
    redactedMessage = redactedMessage.replace(pattern, `<${kind}>`);
  }
  return redactedMessage;
}

/** Returns a copy for a crash report: the name, the stack frames and a redacted message. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const redactedError = new Error(redactMessage(error.message));
  redactedError.name = error.name;
  // The stack starts with the original message.
  const frames = error.stack?.replace(error.message, '').match(STACK_FRAME_PATTERN) ?? [];
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}
