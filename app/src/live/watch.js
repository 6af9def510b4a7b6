import { create } from 'zustand';
import { queryClient } from '../api';
import { API_URL } from '../config';
import { campaignQuery } from '../services/campaignService';
import { keepConnected } from './connection';
import { applyFrame, needsReload } from './frames';

// In a rush the totals follow every frame, and what costs a request follows at this pace.
const FOLLOW_UP_MS = 3_000;

/** `{[campaignId]: true}` while that campaign's socket is delivering. */
export const useLiveSockets = create(() => ({}));

const ROUTINE_FRAMES = ['snapshot', 'heartbeat'];

const watches = new Map();

/** Reloads the ledger, updates, dashboard and whatever else is open under a campaign. */
const refreshParts = campaignId =>
  queryClient.invalidateQueries({
    queryKey: ['campaigns', campaignId],
    predicate: ({ queryKey }) => typeof queryKey[2] === 'string',
  });

/** Lists take the newest totals too, so going back never shows an older one. */
const updateCards = ({ id, seq, raisedTzs, donorCount }) => {
  const isBehind = card => card.id === id && card.seq < seq;
  queryClient.setQueriesData(
    {
      predicate: ({ state }) =>
        Boolean(state.data?.pages?.some(page => page.items?.some(isBehind))),
    },
    list => ({
      ...list,
      pages: list.pages.map(page => ({
        ...page,
        items: page.items.map(card =>
          isBehind(card) ? { ...card, seq, raisedTzs, donorCount } : card,
        ),
      })),
    }),
  );
};

const startWatching = campaignId => {
  const query = campaignQuery(campaignId);
  const cached = () => queryClient.getQueryData(query.queryKey);
  const reload = options =>
    queryClient.invalidateQueries(
      { queryKey: query.queryKey, refetchType: 'all' },
      options,
    );
  let pause = null;
  let isFollowUpDue = false;

  const followUp = () => {
    isFollowUpDue = pause !== null;
    if (isFollowUpDue) return;
    pause = setTimeout(() => {
      pause = null;
      if (isFollowUpDue) followUp();
    }, FOLLOW_UP_MS);
    refreshParts(campaignId);
  };

  const onFrame = async frame => {
    // The first frame can beat the campaign itself, whose reply may then be the older of the two.
    if (!cached()) await reload({ cancelRefetch: false });
    const campaign = cached();
    if (!campaign) return;
    queryClient.setQueryData(query.queryKey, applyFrame(campaign, frame));
    if (needsReload(campaign, frame)) reload();
    if (!ROUTINE_FRAMES.includes(frame.type) || frame.totals.seq > campaign.seq)
      followUp();
  };

  const poll = async () => {
    const before = cached();
    await reload({ cancelRefetch: false });
    const hasNews =
      cached()?.seq !== before?.seq || cached()?.status !== before?.status;
    if (hasNews) followUp();
  };

  const disconnect = keepConnected({
    url: `${API_URL.replace(/^http/, 'ws')}/live/campaigns/${campaignId}`,
    onFrame,
    onLiveChange: isLive => useLiveSockets.setState({ [campaignId]: isLive }),
    poll,
  });

  return () => {
    disconnect();
    clearTimeout(pause);
    if (isFollowUpDue) refreshParts(campaignId);
    if (cached()) updateCards(cached());
  };
};

/** Keeps a campaign's cached record live, over one socket however many watch. Returns how to stop. */
export const watchCampaign = campaignId => {
  const watch = watches.get(campaignId) ?? {
    watchers: 0,
    stop: startWatching(campaignId),
  };
  watches.set(campaignId, watch);
  watch.watchers += 1;

  return () =>
    // One screen lets go just before the next takes hold, and the socket should outlast that.
    setTimeout(() => {
      watch.watchers -= 1;
      if (watch.watchers > 0) return;
      watches.delete(campaignId);
      watch.stop();
    }, 0);
};
