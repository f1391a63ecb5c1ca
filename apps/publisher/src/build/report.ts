const PROGRESS_EVERY_MS = 5000;
const EXAMPLES = 5;

export type Log = (line: string) => void;

/** What a build tells its operator. */
export interface Report {
  say: Log;
  /** Something failed, and the build goes on without it. */
  problem(subject: string, reason: string): void;
  /** Something odd, which many medicines may share. Each is told once, at the end. */
  remark(text: string, registration: string): void;
  progress(what: string, done: number, total: number): void;
  /** Tells the remarks, and returns the problems. */
  finish(): string[];
}

export function createReport(log: Log): Report {
  const problems: string[] = [];
  const remarks = new Map<string, Set<string>>();
  let lastProgress = Date.now();
  // The agency's text must not pass for a line of its own, or for a terminal's command.
  const say: Log = (line) => log(line.replace(/\p{Cc}/gu, ' '));
  return {
    say,
    problem(subject, reason) {
      problems.push(`${subject}: ${reason}`);
      say(`Problem: ${subject}: ${reason}`);
    },
    remark(text, registration) {
      remarks.set(text, (remarks.get(text) ?? new Set<string>()).add(registration));
    },
    progress(what, done, total) {
      if (done < total && Date.now() - lastProgress < PROGRESS_EVERY_MS) return;
      lastProgress = Date.now();
      say(`${what}: ${done} of ${total}`);
    },
    finish() {
      for (const [text, registrations] of remarks) {
        const more = registrations.size > EXAMPLES ? ` and ${registrations.size - EXAMPLES} more` : '';
        say(`Note: ${text} (${[...registrations].slice(0, EXAMPLES).join(', ')}${more})`);
      }
      return problems;
    },
  };
}
