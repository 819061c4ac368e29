import { captureException, type ErrorEvent, init } from '@sentry/react-native';
import type { CrashReporter } from '../device';

/** Tokens and ids, and figures in any script. */
const PRIVATE = /[\w-]{20,}|\p{Nd}+/gu;

export function crashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { report: () => undefined };
  init({
    dsn,
    // The native layer stores reports to send later, and its own never pass through `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    // Breadcrumbs hold request addresses and console output.
    maxBreadcrumbs: 0,
    sendClientReports: false,
    beforeSend: withoutPrivateData,
  });
  return { report: (error) => void captureException(error) };
}

/** Strips user data from a crash report, leaving only where and how the app failed. */
function withoutPrivateData(event: ErrorEvent): ErrorEvent {
  const { breadcrumbs, extra, logentry, message, request, user, exception, ...kept } = event;
  const values = exception?.values?.map((each) => ({
    ...each,
    value: each.value?.replace(PRIVATE, '*'),
  }));
  return { ...kept, exception: { values } };
}
