import fs from 'node:fs';
import path from 'node:path';

/** State that `save` keeps in a JSON file. With no file it lives in memory. */
export function openSavedState(file, initial) {
  if (!file) {
    return { state: initial, save() {} };
  }
  const saved = fs.existsSync(file) && JSON.parse(fs.readFileSync(file));
  const state = { ...initial, ...saved };
  return {
    state,
    save() {
      fs.mkdirSync(path.dirname(file), { recursive: true });
      fs.writeFileSync(`${file}.new`, JSON.stringify(state));
      fs.renameSync(`${file}.new`, file);
    },
  };
}
