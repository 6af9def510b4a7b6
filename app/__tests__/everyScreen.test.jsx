// The browser tests run on twins, and a browser forgives what crashes a phone. This opens every
// screen over React Native's own components and the real libraries, against a real server.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { timeoutManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import App from '../App';
import { queryClient } from '../src/api';
import { http } from '../src/api/client';
import accountRoutes from '../src/routes/accountRoutes';
import { screens, tabs } from '../src/routes/featureRoutes';
import staffRoutes from '../src/routes/staffRoutes';
import { endSession, startSession } from '../src/store/session';
import TestSocket from './support/TestSocket';
import { VISITS } from './support/visits';

const SCENE = path.join(__dirname, '../../test/support/sceneProcess.js');
const PATIENTLY = { timeout: 45_000 };

jest.setTimeout(180_000);

// A query is kept for a day, and Jest would wait that long for its timer.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, delayMs) => setTimeout(task, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

let server;
let scene;
let complaints;

/** Text that is not inside a Text. */
const strayTextIn = node => {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : (node.children ?? []).flatMap(strayTextIn);
};

const open = (name, params) => {
  const [{ props }] = screen.UNSAFE_root.findAll(
    node => node.props.navigation?.getState().type === 'stack',
  );
  const route = tabs[name]
    ? { name: 'Tabs', params: { screen: name, params } }
    : { name, params };
  return act(async () => props.navigation.reset({ routes: [route] }));
};

beforeAll(async () => {
  server = fork(SCENE, { execArgv: [] });
  [scene] = await once(server, 'message');
  Object.assign(http.defaults, { baseURL: scene.url, adapter: 'fetch' });
  TestSocket.install();

  // Replies arrive when they do, outside act(). Anything else that is logged is a fault.
  const complain = (...words) =>
    /act\(/.test(words[0]) || complaints.push(words.join(' '));
  jest.spyOn(console, 'error').mockImplementation(complain);
  jest.spyOn(console, 'warn').mockImplementation(complain);
});

beforeEach(() => {
  complaints = [];
});

afterEach(() => act(endSession));

afterAll(async () => {
  server.disconnect();
  await once(server, 'exit');
});

test('every registered screen is visited', () => {
  const { signIn, setup } = accountRoutes;
  const all = {
    ...signIn,
    ...setup,
    ...tabs,
    ...screens,
    ...staffRoutes.screens,
  };
  const visited = Object.values(VISITS).flatMap(visits =>
    visits.map(([name]) => name),
  );

  expect(new Set(visited)).toEqual(new Set(Object.keys(all)));
});

test('a stray zero is noticed', () => {
  render(
    <View>
      {0}
      <Text>Words</Text>
    </View>,
  );
  expect(strayTextIn(screen.toJSON())).toEqual(['0']);
});

describe.each(Object.entries(VISITS))('signed in as %s', (who, visits) => {
  test.each(
    visits.map(([name, words, paramsIn]) => ({ name, words, paramsIn })),
  )('$name shows $words', async ({ name, words, paramsIn }) => {
    if (scene.people[who]) await startSession(scene.people[who]);
    render(<App />);
    await screen.findAllByText(/./, {}, PATIENTLY);

    await open(name, paramsIn?.(scene));
    await screen.findAllByText(words, {}, PATIENTLY);
    await waitFor(() => expect(queryClient.isFetching()).toBe(0), PATIENTLY);

    expect([screen.toJSON()].flat().flatMap(strayTextIn)).toEqual([]);
    expect(complaints).toEqual([]);
  });
});
