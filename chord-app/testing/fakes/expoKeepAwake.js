// expo-keep-awake. As in a browser, a hold takes a moment, and cannot be let go before it is had.
const GRANT_MS = 5;

const tags = new Set();

export const fakeScreen = {
  refusesHold: false,
  isKeptOn: () => tags.size > 0,
  reset() {
    tags.clear();
    this.refusesHold = false;
  },
};

export async function activateKeepAwakeAsync(tag) {
  await new Promise((resolve) => setTimeout(resolve, GRANT_MS));
  if (fakeScreen.refusesHold) throw new Error('Wake Lock permission request denied');
  tags.add(tag);
}

export async function deactivateKeepAwake(tag) {
  if (!tags.delete(tag)) throw new Error(`The wake lock with tag ${tag} has not activated yet`);
}
