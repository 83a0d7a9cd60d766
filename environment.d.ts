declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_SERVER_URL?: string;
    DATABASE_URL?: string;
    CHROMIUM_PATH?: string;
    SHOTS?: string;
    PATH?: string;
  }
}
