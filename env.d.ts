/** What the app's build and the dev tools read from the environment. */
declare namespace NodeJS {
  interface ProcessEnv {
    API_URL?: string;
    DOWNLOAD_URL?: string;
    SENTRY_DSN?: string;
    DATABASE_URL?: string;
    CHROMIUM_PATH?: string;
    APP_URL?: string;
    INIT_CWD?: string;
  }
}
