import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { OperatorError } from '../OperatorError.js';

/**
 * Loads an operator's module, named by a setting. Its default export takes `{env}` and returns
 * the adapter.
 */
export async function loadAdapter(settingName, env, methods) {
  const file = path.resolve(env[settingName].trim());
  let adapter;
  try {
    const { default: createAdapter } = await import(pathToFileURL(file));
    adapter = await createAdapter({ env });
  } catch (error) {
    throw new OperatorError(
      `${settingName} could not be loaded from ${file}: ${error.message}`,
    );
  }
  const missing = methods.filter(
    method => typeof adapter?.[method] !== 'function',
  );
  if (missing.length > 0)
    throw new OperatorError(
      `${settingName} (${file}) lacks: ${missing.join(', ')}`,
    );
  return adapter;
}
