export const FREE_SESSION_LIMIT = 10;
