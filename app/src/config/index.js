/** The server's address, with no slash at its end. Written in when the app is bundled. */
export const API_URL = process.env.API_URL;
