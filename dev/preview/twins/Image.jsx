import { useEffect, useState } from 'react';
import { Image as WebImage } from 'react-native-web';
import { isOnPhone, readUri } from '../phone/disk.js';

const UNREADABLE = 'data:,';

const PhoneFileImage = ({ source, ...props }) => {
  const [uri, setUri] = useState();

  useEffect(() => {
    const address = readUri(source.uri).then(
      URL.createObjectURL,
      () => UNREADABLE,
    );
    address.then(setUri);
    return () => {
      address.then(URL.revokeObjectURL);
    };
  }, [source.uri]);

  return <WebImage {...props} source={uri && { ...source, uri }} />;
};

/** An Image that can also show the phone's own files. */
export const Image = props =>
  isOnPhone(props.source?.uri) ? (
    <PhoneFileImage key={props.source.uri} {...props} />
  ) : (
    <WebImage {...props} />
  );

Image.getSize = WebImage.getSize;
Image.prefetch = WebImage.prefetch;
