import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Screens stay mounted behind others, so coming back to one has to ask for its data again. */
const useRefreshOnFocus = ({ isStale, refetch }) => {
  const navigation = useNavigation();
  useEffect(
    () =>
      isStale
        ? navigation.addListener('focus', () =>
            refetch({ cancelRefetch: false }),
          )
        : undefined,
    [navigation, isStale, refetch],
  );
};

export default useRefreshOnFocus;
