// How files cross between the computer and the previewed phone.

/** Opens the browser's file chooser. Resolves to no files when it is cancelled. */
export const chooseFiles = ({ accept, multiple }) =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept,
      multiple,
    });
    const finish = () => {
      resolve([...input.files]);
      input.remove();
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    document.body.append(input);
    input.click();
  });

export const toBase64 = blob =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',').at(-1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

export const fromBase64 = text =>
  new Blob([Uint8Array.from(atob(text), letter => letter.charCodeAt(0))]);

/** Hands a file to the browser's downloads, and describes it for `phone`. */
export const download = async (name, blob) => {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  return { name, type: blob.type, base64: await toBase64(blob) };
};
