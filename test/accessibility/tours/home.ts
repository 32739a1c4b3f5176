export const OFFLINE_TOURS = {
  async Home({ visit }) {
    await visit('/');
  },
};
