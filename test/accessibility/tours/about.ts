export const OFFLINE_TOURS = {
  async 'pages of text'({ visit }) {
    await visit('/sources');
    await visit('/privacy');
    await visit('/credits', /nepalicalendar\.rat32\.com|Unicode|^React,.*License\)/g);
    await visit('/+not-found');
  },
};
