export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;
export const MEDIA_PORT = 8082;
