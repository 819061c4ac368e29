// SCAFFOLD
import type { CrashReporter } from '../device';

export function crashReporter(_dsn: string | undefined): CrashReporter {
  return { report: () => undefined };
}
