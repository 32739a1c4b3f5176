export const OFFLINE_TOURS = {
  async Tools({ visit }) {
    await visit('/tools');
  },
};
