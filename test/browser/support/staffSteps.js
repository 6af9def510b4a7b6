import { see, tap } from './gestures.js';
import { wordsIn } from './words.js';

/** What a reviewer does, in a language. */
export function staffSteps(page, language = 'en') {
  const { common, profile, staff } = wordsIn(language);
  return {
    async openStaffArea() {
      await tap(page, common.tabs.Profile, 'tab');
      await tap(page, new RegExp(`^${profile.staff}`));
      await see(page, staff.waiting);
    },

    openQueue: type =>
      tap(page, new RegExp(`^${staff.queues[type].title} ?\\d`)),

    async decide(type, decision, reason) {
      await tap(page, staff.queues[type][decision].action);
      if (reason) await page.getByRole('textbox').last().fill(reason);
      const confirm = page.getByRole('button', {
        name: common.confirm,
        exact: true,
      });
      await confirm.click();
      await confirm.waitFor({ state: 'detached' });
    },

    back: () => tap(page, common.back),
  };
}
