declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    DATABASE_URL?: string;
    BENCH_EMAIL?: string;
    CHROMIUM_PATH?: string;
    SHOTS?: string;
    PATH?: string;
  }
}
