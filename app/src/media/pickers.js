import { errorCodes, pick, types } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { KINDS, PDF } from './kinds';

/**
 * @typedef {{uri: string, name: ?string, mime: ?string, bytes: ?number}} Picked
 * @typedef {{files: Picked[], obstacle?: 'denied' | 'unavailable'}} Choice
 */

export const wasCancelled = error =>
  error.code === errorCodes.OPERATION_CANCELED;

const imagesIn = ({ assets = [], errorCode }) => ({
  files: assets.map(({ uri, fileName, type, fileSize }) => ({
    uri,
    name: fileName,
    mime: type,
    bytes: fileSize,
  })),
  obstacle:
    errorCode && (errorCode === 'permission' ? 'denied' : 'unavailable'),
});

const pickDocuments = async ({ kind, room }) => {
  try {
    const documents = await pick({
      type: KINDS[kind].mimes.includes(PDF)
        ? [types.pdf, types.images]
        : [types.images],
      allowMultiSelection: room > 1,
    });
    return {
      files: documents.map(({ uri, name, type, size }) => ({
        uri,
        name,
        mime: type,
        bytes: size,
      })),
    };
  } catch (error) {
    return {
      files: [],
      obstacle: wasCancelled(error) ? undefined : 'unavailable',
    };
  }
};

/** @type {Record<string, (wanted: {kind: string, room: number}) => Promise<Choice>>} */
export const PICKERS = {
  camera: () => launchCamera({ mediaType: 'photo' }).then(imagesIn),
  gallery: ({ room }) =>
    launchImageLibrary({ mediaType: 'photo', selectionLimit: room }).then(
      imagesIn,
    ),
  files: pickDocuments,
};
