import assert from 'node:assert/strict';
import { createDice } from './dice.js';
import { donationPlanner } from './donationStories.js';
import { upsetPlanner } from './upsetStories.js';
import { checkOutcome } from './verdict.js';
import { windDown } from './windDown.js';
import { withdrawalPlanner } from './withdrawalStories.js';
import { startWorld } from './world.js';

const STORIES_AT_ONCE = 48;
const MOST_EVENTS_BETWEEN_RESTARTS = 4000;
// Withdrawals begin once there is something to withdraw.
const OPENING_DONATIONS = 100;

function storyPlanner(seed) {
  const dice = createDice(seed);
  const planners = {
    donation: donationPlanner(dice),
    withdrawal: withdrawalPlanner(dice),
    upset: upsetPlanner(dice),
  };
  const deal = dice.deck({ donation: 32, withdrawal: 7, upset: 1 });
  let number = 0;
  return () =>
    planners[number < OPENING_DONATIONS ? 'donation' : deal()](number++);
}

/** A story may return its slow ending as a function, which then runs beside the next stories. */
async function playStories(world, seed, events, onProgress) {
  const nextStory = storyPlanner(seed);
  const restartEvery = Math.min(
    MOST_EVENTS_BETWEEN_RESTARTS,
    Math.ceil(events / 3),
  );
  const endings = [];
  const failures = [];
  let restarts = 0;

  async function restart() {
    const signal = ++restarts % 2 === 1 ? 'SIGKILL' : 'SIGTERM';
    world.event(`restart by ${signal}`);
    await world.bayana.restart({ signal });
    onProgress(world.events);
  }

  let restarting = null;
  async function keepPlaying() {
    while (world.events < events && failures.length === 0) {
      if (!restarting && world.events >= (restarts + 1) * restartEvery) {
        await (restarting = restart());
        restarting = null;
      }
      const story = nextStory();
      const ending = await story.play(world, story);
      if (ending) endings.push(ending().catch(error => failures.push(error)));
    }
  }

  const players = Array.from({ length: STORIES_AT_ONCE }, () =>
    keepPlaying().catch(error => failures.push(error)),
  );
  await Promise.all(players);
  await Promise.all(endings);
  if (failures.length > 0) throw failures[0];
}

/**
 * Plays at least `events` events against the real server, and checks its books. The seed fixes
 * every story; how they interleave is up to the machine.
 */
export async function simulate({ seed, events, onProgress = () => {} }) {
  const world = await startWorld();
  try {
    await world.populate();
    await playStories(world, seed, events, onProgress);
    await windDown(world);
    const outcome = await checkOutcome(world);
    const audit = await world.bayana.run('audit');
    assert.equal(
      audit.code,
      0,
      `bayana audit failed:\n${audit.stdout}${audit.stderr}`,
    );
    return { ...outcome, events: world.events, tally: world.tally };
  } catch (cause) {
    throw new Error(
      `The simulation failed. Run it again with: npm run simulate -- --seed ${seed} --events ${events}`,
      { cause },
    );
  } finally {
    await world.close();
  }
}
