import { errors } from '../http/index.js';

export const routes = [];

export async function authenticate() {
  throw errors.unauthenticated();
}
