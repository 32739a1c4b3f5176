const { threadId } = require('node:worker_threads');

/** A pool worker that fails as its task says, and otherwise answers with its thread's id. */
module.exports = ({ fate }) => {
  if (fate === 'die') process.exit(1);
  if (fate === 'hang') for (;;);
  return threadId;
};
