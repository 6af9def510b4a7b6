import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { recordQuery } from '../api';

const CAMPAIGN_LINK = /\/c\/([a-z0-9]+)\/?(?:[?#]|$)/i;

// A link waits here through sign-in and profile setup.
const useWaitingLink = create(() => ({ code: null }));

const hold = url => {
  const [, code] = CAMPAIGN_LINK.exec(url ?? '') ?? [];
  if (code) useWaitingLink.setState({ code: code.toUpperCase() });
};

/** Listens for `bayana://c/CODE`, the link that opened the app included. Returns how to stop. */
export const listenForCampaignLinks = () => {
  Linking.getInitialURL().then(hold);
  const subscription = Linking.addEventListener('url', ({ url }) => hold(url));
  return () => subscription.remove();
};

/** The campaign whose link waits for sign-in, once it has loaded. */
export const useLinkedCampaign = () => {
  const code = useWaitingLink(link => link.code);
  return useQuery({
    ...recordQuery(`/campaigns/by-code/${code}`),
    enabled: Boolean(code),
  }).data;
};

export const useOpenCampaignLink = () => {
  const navigation = useNavigation();
  const code = useWaitingLink(link => link.code);
  useEffect(() => {
    if (!code) return;
    useWaitingLink.setState({ code: null });
    navigation.navigate('CampaignLink', { code });
  }, [code, navigation]);
};
